import licenseNotices from '@/assets/data/licenses.json';

import { BUNDLE_PLATFORMS, findPackageNames, readBundleSources } from './bundleSources';

const ROOT_COMPONENT_SOURCE = '/app/AppRoot.tsx';
const TOOLING_SOURCE_PATTERN =
  /^\/(dev|test|benchmarks)\/|\/node_modules\/(rrule|date-holidays|react-native-paper-dates)\//;

const creditedPackageNames = licenseNotices.flatMap(({ packageNames }) => packageNames);

for (const platform of BUNDLE_PLATFORMS) {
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
  const uncreditedPackageNames = [...findPackageNames(sources).values()].filter(
    (name) => !creditedPackageNames.includes(name),
  );
  if (uncreditedPackageNames.length > 0) {
    throw new Error(
      `licenses.json lacks ${uncreditedPackageNames.join(', ')}: run npm run generate:licenses`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or benchmarks/`);
}
