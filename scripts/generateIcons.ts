import { Resvg } from '@resvg/resvg-js';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PALETTES, type Palette } from '@/constants/palettes';

const IMAGE_DIRECTORY = 'assets/images';
/** A 100 × 100 drawing whose classes `outline`, `page` and `ribbon` take a palette's colours. */
const LOGO_SVG = readFileSync(path.join(IMAGE_DIRECTORY, 'logo.svg'), 'utf8');
/** Keeps the logo inside the adaptive icon's safe zone, a circle of 66 in a layer of 108 dp. */
const ADAPTIVE_SCALE = 0.54;

const { light, dark } = PALETTES.lavender;

function drawLogo(colors: Pick<Palette, 'text' | 'surface' | 'accent'>, scale: number): string {
  const offset = 50 * (1 - scale);
  return `
    <style>
      .outline { stroke: ${colors.text} }
      .page { fill: ${colors.surface} }
      .ribbon { fill: ${colors.accent}; stroke: ${colors.accent} }
    </style>
    <g transform="translate(${offset} ${offset}) scale(${scale})">${LOGO_SVG}</g>`;
}

function drawBackground(cornerRadius = 0): string {
  const [startColor, endColor] = light.backgroundGradient;
  return `
    <linearGradient id="gradient" x2="1" y2="1">
      <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
    </linearGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#gradient)"/>`;
}

/** Android tints the alpha channel of a themed icon, so the pages must be transparent. */
function drawMonochromeLogo(): string {
  const maskColors = { text: 'white', surface: 'black', accent: 'white' };
  return `
    <mask id="logo">${drawLogo(maskColors, ADAPTIVE_SCALE)}</mask>
    <rect width="100" height="100" mask="url(#logo)"/>`;
}

function writeImage(fileName: string, pixelSize: number, content: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${content}</svg>`;
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: pixelSize },
    font: { loadSystemFonts: false },
  });
  writeFileSync(path.join(IMAGE_DIRECTORY, fileName), renderer.render().asPng());
}

writeImage('icon.png', 1024, drawBackground() + drawLogo(light, 0.76));
writeImage('adaptive-icon-background.png', 1024, drawBackground());
writeImage('adaptive-icon-foreground.png', 1024, drawLogo(light, ADAPTIVE_SCALE));
writeImage('adaptive-icon-monochrome.png', 1024, drawMonochromeLogo());
writeImage('splash-light.png', 1024, drawLogo(light, 1));
writeImage('splash-dark.png', 1024, drawLogo(dark, 1));
writeImage('favicon.png', 96, drawBackground(20) + drawLogo(light, 0.9));
