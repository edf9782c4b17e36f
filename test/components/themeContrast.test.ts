import { createTheme } from '@/components/theme/theme';
import { PALETTE_NAMES } from '@/constants/palettes';

/** Parses `#RRGGBB` or `#RRGGBBAA` into channels from 0 to 1. */
function parseColor(color) {
  return color.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);
}

function blendColors(overlay, base) {
  const channels = parseColor(overlay);
  const alpha = channels[3];
  return parseColor(base).map((channel, index) => channels[index] * alpha + channel * (1 - alpha));
}

/** The relative luminance that WCAG 2 defines. */
function getLuminance(channels) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

// axe cannot determine the contrast of text on a gradient.
describe.each(PALETTE_NAMES)('%s', (paletteName) => {
  test.each(['light', 'dark'])(
    '%s text has a contrast of 4.5 on each background',
    (colorScheme) => {
      const theme = createTheme(paletteName, colorScheme === 'dark', 1);
      const backgrounds = [
        ...[...theme.backgroundGradient, theme.surface].map(parseColor),
        blendColors(theme.strongTint, theme.surface),
      ];
      for (const textColor of [theme.text, theme.textSecondary, theme.accent]) {
        for (const background of backgrounds) {
          expect(getContrastRatio(parseColor(textColor), background)).toBeGreaterThanOrEqual(4.5);
        }
      }
    },
  );
});
