const TOOLING_IMPORTS = ['**/dev/**', '**/scripts/**', '**/platform/native/**'];
const UI_IMPORTS = ['**/components/**', '**/navigation/**'];

/** Returns an override that forbids `patterns`, and all tooling, in `files`. */
function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [...TOOLING_IMPORTS, ...patterns],
          paths: [
            {
              name: 'lucide-react-native',
              message:
                'Import lucide-react-native/icons/<name>; the package root adds 2.3 MB of bytecode.',
            },
          ],
        },
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react-native-a11y/basic'],
  ignorePatterns: ['build/', 'src/catalog/generated/'],
  env: { es2022: true },
  rules: {
    'no-nested-ternary': 'error',
    // A hint is only useful where the label does not already name the result.
    'react-native-a11y/has-accessibility-hint': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    { files: ['__tests__/**'], env: { jest: true } },
    restrictImports(['App.tsx', 'src/**'], []),
    restrictImports(['src/hooks/**'], ['**/components/**']),
    restrictImports(['src/store/**'], [...UI_IMPORTS, '**/hooks/**']),
    restrictImports(
      ['src/storage/**', 'src/catalog/**'],
      [...UI_IMPORTS, '**/hooks/**', '**/store/**'],
    ),
    restrictImports(
      ['src/domain/**'],
      [
        ...UI_IMPORTS,
        '**/hooks/**',
        '**/store/**',
        '**/storage/**',
        '**/catalog/**',
        '**/platform/**',
        'react',
        'react-native*',
      ],
    ),
  ],
};
