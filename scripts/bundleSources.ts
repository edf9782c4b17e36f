import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = 'dist/native/_expo/static/js';
const PACKAGE_PATTERN = /^\/(.*node_modules\/((?:@[^/]+\/)?[^/]+))\//;

export const BUNDLE_PLATFORMS = ['ios', 'android'];

/** The module paths of the bundle that `npm run export:native` wrote for `platform`. */
export function readBundleSources(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMapText = readFileSync(path.join(directory, fileName), 'utf8');
      return (JSON.parse(sourceMapText) as { sources: string[] }).sources;
    });
}

/** Maps each package directory in `sources` to its name. Two versions can share a name. */
export function findPackageNames(sources: string[]): Map<string, string> {
  const namesByDirectory = new Map<string, string>();
  for (const source of sources) {
    const [, directory, name] = PACKAGE_PATTERN.exec(source) ?? [];
    if (directory && name) namesByDirectory.set(directory, name);
  }
  return namesByDirectory;
}
