module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'build/', 'generated/', '.cache/'],
  rules: { 'no-void': 'off', curly: ['error', 'all'] },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['**/__tests__/**', 'test/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      },
    },
    {
      files: ['src/**/*.tsx'],
      excludedFiles: ['**/__tests__/**'],
      plugins: ['i18next'],
      rules: {
        'react-native/no-color-literals': 'error',
        'react-native/no-unused-styles': 'error',
        'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'JSXAttribute[name.name=/^(title|subtitle|label|message|placeholder|hint|aria-label)$/] > Literal',
            message: 'Text that users see must come from src/i18n.',
          },
        ],
      },
    },
    { files: ['backend/**', 'bench/**', 'dev/**', 'scripts/**', 'test/**'], env: { node: true } },
    { files: ['dev/**', 'test/e2e/**'], env: { browser: true } },
    { files: ['test/**'], env: { jest: true } },
  ],
};
