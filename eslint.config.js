import js from '@eslint/js';
import stylistic from '@stylistic/eslint-plugin';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

const DEV_ONLY = ['**/dev/**', '**/test/**'];
const PLATFORM = ['**/platform/**', '**/recogniser/**'];
const UI_LAYERS = ['**/screens/**', '**/components/**', '**/hooks/**'];

const forbidImports = (files, group) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group: [...DEV_ONLY, ...group] }] }] },
});

export default [
  { ignores: ['build/', 'android/', 'ios/', 'test-results/', 'vendor/'] },
  js.configs.recommended,
  stylistic.configs.customize({ semi: true, braceStyle: '1tbs', arrowParens: true, quoteProps: 'as-needed' }),
  {
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals['shared-node-browser'],
        __DEV__: 'readonly',
        cancelAnimationFrame: 'readonly',
        requestAnimationFrame: 'readonly',
      },
    },
    plugins: { react, 'react-hooks': reactHooks, 'react-native': reactNative },
    settings: { react: { version: 'detect' } },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
      '@stylistic/jsx-one-expression-per-line': 'off',
      '@stylistic/max-len': [
        'error',
        { code: 120, ignoreStrings: true, ignoreTemplateLiterals: true, ignoreRegExpLiterals: true },
      ],
      '@stylistic/multiline-ternary': 'off',
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  forbidImports(['index.js', 'App.js', 'src/**', 'server/**', 'recogniser/**'], []),
  forbidImports(['src/{screens,components,hooks,navigation}/**'], PLATFORM),
  forbidImports(['src/stores/**'], [...PLATFORM, ...UI_LAYERS]),
  forbidImports(['src/services/**'], [...PLATFORM, ...UI_LAYERS, '**/stores/**', 'react', 'react-native']),
  forbidImports(
    ['src/{rules,ink,copperplate,api}/**'],
    [...PLATFORM, ...UI_LAYERS, '**/stores/**', '**/services/**', 'react', 'react-native'],
  ),
  {
    files: ['server/**', 'scripts/**', 'bench/**', 'test/**', 'dev/**', '*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['dev/browser/**', 'test/e2e/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['scripts/**', 'bench/**', 'dev/*.js', 'server/main.js', 'test/support/checkPrerequisites.js'],
    rules: { 'no-console': 'off' },
  },
];
