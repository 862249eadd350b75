module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    'src/types/generated/',
    'test-results/',
    'playwright-report/',
  ],
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: [
        'src/**/*.ts',
        'src/**/*.tsx',
        'dev/**/*.ts',
        'dev/**/*.tsx',
        'scripts/**/*.ts',
        'benchmarks/**/*.ts',
      ],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['src/**'],
      rules: {
        'no-console': ['error', { allow: ['error'] }],
        'no-restricted-globals': [
          'error',
          'window',
          'document',
          'localStorage',
          'navigator',
        ],
      },
    },
    {
      files: ['dev/**', 'e2e/**', 'scripts/**', 'benchmarks/**'],
      env: { node: true, browser: true },
    },
    {
      files: ['server/**/*.js'],
      env: { browser: true },
    },
  ],
};
