const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

module.exports = defineConfig([
  globalIgnores(['src/i18n/locales']),
  expo,
  {
    rules: {
      // The compiler already checks these, and reads package exports correctly.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', 'heroui-native'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import by subpath: the root bundles the whole library.',
          })),
        },
      ],
    },
  },
  // A jest.mock factory can only require.
  { files: ['src/testing/**', '**/*.test.*'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
