import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = 'dist/native/_expo/static/js';
const ROOT_COMPONENT_SOURCE = '/app/AppRoot.tsx';
const TOOLING_SOURCE_PATTERN =
  /^\/(dev|test|benchmarks)\/|\/node_modules\/(rrule|date-holidays|react-native-paper-dates)\//;

function readBundleSources(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMapText = readFileSync(path.join(directory, fileName), 'utf8');
      return (JSON.parse(sourceMapText) as { sources: string[] }).sources;
    });
}

for (const platform of ['ios', 'android']) {
  const sources = readBundleSources(platform);
  // TOOLING_SOURCE_PATTERN only matches if source paths are relative to the repository root.
  if (!sources.includes(ROOT_COMPONENT_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ROOT_COMPONENT_SOURCE}`);
  }
  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  if (toolingSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains tooling modules: ${toolingSources.join(', ')}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or benchmarks/`);
}
