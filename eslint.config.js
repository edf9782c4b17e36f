const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const toolingDirectories = ['dev', 'test', 'benchmarks', 'scripts'];

/** Forbids `files` to import from `directories`, from the tooling and from `packages`. */
function restrictImports(files, directories, packages = []) {
  const forbiddenDirectories = [...directories, ...toolingDirectories].join('|');
  const patterns = [
    {
      regex: `^(@/|\\./|(\\.\\./)+)(${forbiddenDirectories})/`,
      message: 'Imports point one way: app, components, stores, services, domain.',
    },
    ...packages.map((regex) => ({ regex, message: 'domain/ is pure TypeScript.' })),
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'test-results']),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      // The TypeScript compiler and the test runners report these faults.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**', 'benchmarks/**'],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      ...Object.assign(
        {},
        ...typescriptEslint.configs.recommendedTypeChecked.map((config) => config.rules),
      ),
      '@typescript-eslint/no-deprecated': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  restrictImports(['index.ts', 'app/**'], []),
  restrictImports(['components/**'], ['app']),
  restrictImports(['stores/**'], ['app', 'components']),
  restrictImports(['services/**', 'modules/**'], ['app', 'components', 'stores']),
  restrictImports(['constants/**', 'locales/**'], ['app', 'components', 'stores', 'services']),
  restrictImports(
    ['domain/**'],
    ['app', 'components', 'stores', 'services', 'locales'],
    ['^react', '^@?expo'],
  ),
]);
