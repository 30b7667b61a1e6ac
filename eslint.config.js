import { configs, plugins } from 'eslint-config-airbnb-extended';
import prettier from 'eslint-config-prettier';
import globals from 'globals';
import tseslint from 'typescript-eslint';

// A folder may import those on later lines, and no other.
const serverLayers = [
  ['cli'],
  ['demo'],
  ['app'],
  ['privacy'],
  ['counter', 'topups', 'support'],
  ['history', 'schools'],
  ['accounts'],
  ['ledger'],
  ['access'],
  ['notifications'],
  ['db'],
  ['platform'],
];
const mobileLayers = [
  ['screens'],
  ['components'],
  ['context'],
  ['clients'],
  ['storage'],
  ['data'],
  ['utils'],
  ['models'],
  ['styles', 'locales'],
];

function downwardOnly(root, layers) {
  return layers.flatMap((layer, depth) =>
    layer.flatMap(folder =>
      layers
        .slice(0, depth + 1)
        .flat()
        .filter(other => other !== folder)
        .map(other => ({
          target: `${root}/${folder}`,
          from: `${root}/${other}`,
        })),
    ),
  );
}

const inMobile = config => ({ ...config, files: ['mobile/**/*.{ts,tsx}'] });
const tests = ['**/tests/**', 'e2e/**'];

export default [
  { ignores: ['**/dist', '**/.expo', '.cache', 'mobile/{android,ios}'] },
  plugins.stylistic,
  plugins.importX,
  plugins.typescriptEslint,
  ...configs.base.recommended,
  ...configs.base.typescript,
  ...[
    plugins.react,
    plugins.reactHooks,
    plugins.reactA11y,
    ...configs.react.recommended,
    ...configs.react.typescript,
  ].map(inMobile),
  prettier,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: {
      // These date from before for-of, await and named exports were cheap.
      'no-restricted-syntax': 'off',
      'no-await-in-loop': 'off',
      'import-x/prefer-default-export': 'off',
      'no-void': ['error', { allowAsStatement: true }],
      'no-console': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-rename-default': 'off',
      'import-x/no-extraneous-dependencies': [
        'error',
        { packageDir: ['.', 'contract', 'server', 'mobile'] },
      ],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...downwardOnly('server/src', serverLayers),
            ...downwardOnly('mobile', mobileLayers),
            { target: 'contract', from: ['server', 'mobile'] },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['server/src/**', 'bench/**'],
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  inMobile({
    rules: {
      'react/react-in-jsx-scope': 'off',
      'react/jsx-uses-react': 'off',
      'react/jsx-no-bind': 'off',
      'react/require-default-props': 'off',
      'react/jsx-props-no-spreading': 'off',
    },
  }),
  {
    files: ['**/*.{js,cjs}', 'scripts/**'],
    rules: { 'import-x/extensions': 'off' },
  },
  {
    files: ['server/src/cli/**', 'scripts/**', 'bench/**'],
    rules: { 'no-console': 'off' },
  },
  { files: ['bench/**'], rules: { 'import-x/no-relative-packages': 'off' } },
  { ...tseslint.configs.disableTypeChecked, files: [...tests, '*.config.ts'] },
  {
    files: tests,
    languageOptions: { globals: { ...globals.jest, ...globals.browser } },
    rules: {
      'import-x/no-relative-packages': 'off',
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/explicit-module-boundary-types': 'off',
    },
  },
];
