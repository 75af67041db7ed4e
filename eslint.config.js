const { defineConfig } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')
const globals = require('globals')
const { buildSiblingGraph, readSources } = require('./dev/lint/importGraph')
const { createNoCycleRule, useAliasRule } = require('./dev/lint/layoutRules')

const TEST_FILES = ['test/**', 'benchmarks/**', '**/*.test.{ts,tsx}']
const ACYCLIC_FILES = ['{domain,functions/src,functions/chatPage}/**/*.ts']

const DEV = { regex: '(^@|/)(dev|test|benchmarks)/', message: 'Product code never imports dev/.' }
const APP = { regex: '^@/', message: 'Share code through domain/.' }
const SERVER = { regex: '^@functions/', message: 'Share code through domain/.' }
const AREAS = {
  regex: '^@(domain|functions)/(?!core/)',
  message: 'Core imports no area and no registry.',
}
const REGISTRY = {
  regex: '^@domain/registry/',
  message: '`createFunctions` hands the registry in.',
}
const FIREBASE = { regex: '^@?firebase', message: 'Only src/services/ talks to Firebase.' }
const PLATFORM = { regex: '^(react|expo|node:)', message: 'domain/ is plain TypeScript.' }
const ICON_FONTS = {
  regex: '^@expo/vector-icons$',
  message: 'The package root bundles every font.',
}

function restrictImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } }
}

module.exports = defineConfig([
  { ignores: ['dist/', '**/.expo/', '.dev-data/', 'functions/lib/', 'dev/functions/lib/'] },
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    plugins: {
      layout: {
        rules: {
          'use-alias': useAliasRule,
          'no-cycle': createNoCycleRule(buildSiblingGraph(readSources(ACYCLIC_FILES))),
        },
      },
    },
    rules: {
      'layout/use-alias': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling', 'index'],
          pathGroups: ['@dev', '@domain', '@functions', '@', '@test'].map((alias) => ({
            pattern: `${alias}/**`,
            group: 'internal',
            position: 'before',
          })),
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // These parse every imported package, and report only what tsc and Jest report too.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  restrictImports(['index.ts', 'App.tsx', 'src/**'], [DEV, SERVER, ICON_FONTS]),
  restrictImports(
    ['src/{components,navigation,screens,store}/**'],
    [DEV, SERVER, ICON_FONTS, FIREBASE],
  ),
  restrictImports(['domain/**'], [DEV, APP, SERVER, FIREBASE, PLATFORM]),
  restrictImports(['domain/core/**'], [DEV, APP, SERVER, FIREBASE, PLATFORM, AREAS]),
  restrictImports(['functions/src/*.ts'], [DEV, APP]),
  restrictImports(['functions/src/*/**'], [DEV, APP, REGISTRY]),
  restrictImports(['functions/src/core/**'], [DEV, APP, AREAS]),
  restrictImports(['functions/chatPage/**/*.ts'], [DEV, APP, SERVER, FIREBASE, PLATFORM]),
  { files: ACYCLIC_FILES, ignores: TEST_FILES, rules: { 'layout/no-cycle': 'error' } },
  {
    files: ['{src,domain,functions/src}/**'],
    ignores: [...TEST_FILES, '{domain,functions/src}/**/queries.ts', 'domain/core/query/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.name=/^define(Global)?Query$/]',
          message: 'Export queries from a queries.ts file, from which their indexes are derived.',
        },
        {
          selector: 'Program > VariableDeclaration CallExpression[callee.name="defineCollection"]',
          message: 'Export the collection, and list it in the registry or in its server area.',
        },
        {
          selector: 'Property[key.name="notation"][value.value="compact"]',
          message: 'Hermes has no compact notation.',
        },
      ],
    },
  },
  {
    // Node has all of these, so no test would notice that Hermes does not.
    files: ['src/**', 'domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          'RelativeTimeFormat',
          'PluralRules',
          'ListFormat',
          'DisplayNames',
          'Segmenter',
          'supportedValuesOf',
        ].map((property) => ({ object: 'Intl', property, message: 'Hermes lacks it.' })),
        { property: 'formatToParts', message: 'On iOS, Hermes has it for DateTimeFormat only.' },
        { property: 'formatRange', message: 'Hermes lacks it.' },
        { property: 'toSorted', message: 'Hermes lacks it.' },
      ],
    },
  },
  {
    files: [...TEST_FILES, '**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
])
