import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

// The screenshot script is built on the browser tests' support, which is not type-checked.
const testFiles = [
  '**/*.test.{ts,tsx}',
  '**/test/**',
  'scripts/take-screenshots.ts',
  '*.config.ts',
];
const hermesFiles = ['apps/applicant/src/**', 'packages/*/src/**'];
const missingInHermes = { message: 'Hermes does not implement this API.' };

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'test-results', 'playwright-report']),
  js.configs.recommended,
  typescript.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['apps/applicant/**', 'apps/back-office/**', 'dev/applicant/**'],
    ignores: ['**/*.json'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: hermesFiles,
    ignores: [...testFiles, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', ...missingInHermes }],
      'no-restricted-properties': [
        'error',
        ...[
          'PluralRules',
          'DisplayNames',
          'RelativeTimeFormat',
          'ListFormat',
          'Locale',
          'Segmenter',
        ].map((property) => ({ object: 'Intl', property, ...missingInHermes })),
        { object: 'Object', property: 'groupBy', ...missingInHermes },
        { property: 'toSorted', ...missingInHermes },
      ],
    },
  },
  {
    files: [...testFiles, '**/*.{js,cjs,mjs}'],
    extends: [typescript.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  {
    files: ['**/*.cjs'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { module: 'writable', require: 'readonly', __dirname: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
