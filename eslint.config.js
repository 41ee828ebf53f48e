import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TOOLING = ['dev', 'test', 'bench'];
const SPOKEN_PROPS = ['aria-label', 'accessibility(Label|Hint)', 'alt', 'placeholder'];
const SHOWN_PROPS = ['label', 'title', 'subtitle', 'message', 'caption'];

/** Imports run one way, so each layer names the folders and workspaces it must not know. */
function layer(folder, above) {
  const group = above.flatMap((name) => [`../**/${name}/**`, `@laurel/${name}`]);
  const message = `${folder}/ must not import from ${above.join(', ')}.`;
  return {
    files: [`${folder}/**/*.{js,jsx}`],
    ignores: [`${folder}/test/**`],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

const OUTSIDE_APP = [...TOOLING, 'server', 'native'];

export default defineConfig([
  globalIgnores(['**/{dist,.expo,.cache,test-results}/', '{mobile,dev}/{ios,android}/']),
  js.configs.recommended,
  { files: ['{mobile,dev}/**/*.{js,jsx}'], extends: [expo] },
  {
    files: ['**/*.{js,jsx,cjs}'],
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  { ignores: ['rules/src/**', 'mobile/src/**'], languageOptions: { globals: globals.node } },
  { files: ['{test,bench}/**'], languageOptions: { globals: globals.browser } },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['mobile/{src,native}/**/*.jsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        { mode: 'jsx-only', 'jsx-attributes': { include: [...SPOKEN_PROPS, ...SHOWN_PROPS] } },
      ],
    },
  },
  {
    files: ['rules/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'Take randomness as an argument.' },
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
      ],
    },
  },
  layer('rules', [...TOOLING, 'server', 'mobile']),
  layer('server', [...TOOLING, 'mobile']),
  layer('mobile', [...TOOLING, 'server']),
  layer('mobile/src', OUTSIDE_APP),
  layer('mobile/src/components', [...OUTSIDE_APP, 'screens']),
  layer('mobile/src/store', [...OUTSIDE_APP, 'screens', 'components']),
  layer('mobile/src/services', [...OUTSIDE_APP, 'screens', 'components', 'store']),
]);
