import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { LicenseNotice } from '@/domain/LicenseNotice';
import packageManifest from '@/package.json';

import { BUNDLE_PLATFORMS, findPackageNames, readBundleSources } from './bundleSources';

const OUTPUT_PATH = 'assets/data/licenses.json';

/** Removes horizontal rules and line breaks within paragraphs, so that the text fits any width. */
function unwrapParagraphs(text: string): string {
  return text
    .replace(/^[-=]{4,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function readLicense(directory: string): Omit<LicenseNotice, 'packageNames'> {
  const readText = (fileName: string) => readFileSync(path.join(directory, fileName), 'utf8');
  const { license } = JSON.parse(readText('package.json')) as { license?: string };
  if (!license) throw new Error(`${directory}/package.json has no license field`);
  const texts = readdirSync(directory)
    .filter((fileName) => /^(licen[cs]e|notice)/i.test(fileName))
    .sort()
    .map((fileName) => unwrapParagraphs(readText(fileName)));
  // Some packages are published without their licence file.
  const reference = `https://spdx.org/licenses/${license}.html`;
  return { license, text: texts.join('\n\n') || reference };
}

// A direct dependency can consist of native code alone, which no source map lists.
const directSources = Object.keys(packageManifest.dependencies).map(
  (name) => `/node_modules/${name}/`,
);
const namesByDirectory = findPackageNames([
  ...BUNDLE_PLATFORMS.flatMap(readBundleSources),
  ...directSources,
]);

const noticesByText = new Map<string, LicenseNotice>();
for (const [directory, name] of [...namesByDirectory].sort()) {
  const { license, text } = readLicense(directory);
  const packageNames = [...(noticesByText.get(text)?.packageNames ?? []), name];
  noticesByText.set(text, { packageNames, license, text });
}
writeFileSync(OUTPUT_PATH, `${JSON.stringify([...noticesByText.values()], null, 2)}\n`);
console.log(`${OUTPUT_PATH}: ${namesByDirectory.size} packages`);
