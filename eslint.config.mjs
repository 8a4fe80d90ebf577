import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const COLOR_PATTERN = String.raw`/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\()/i`;
const COLOR_MESSAGE = 'Use a token from mobile/src/theme instead of a color literal.';

// Metro does not tree-shake: each of these entry points adds the whole package to the bundle.
const BARREL_IMPORTS = [
  { name: '@expo/vector-icons', message: "Import '@expo/vector-icons/MaterialCommunityIcons'." },
  { name: 'date-fns', message: "Import by path, such as 'date-fns/addDays'." },
  { name: 'date-fns/locale', message: "Import by path, such as 'date-fns/locale/de'." },
].map((path) => ({ ...path, allowTypeImports: true }));

export default defineConfig([
  globalIgnores([
    'server',
    'dev/output',
    '**/.expo',
    '**/dist',
    'mobile/{android,ios}',
    'mobile/src/api/schema.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
      '@typescript-eslint/no-require-imports': ['error', { allow: [String.raw`\.(png|ttf)$`] }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-floating-promises': [
        'error',
        { allowForKnownSafeCalls: [{ from: 'package', package: 'node:test', name: ['describe', 'test'] }] },
      ],
      // React ignores the value that an event handler returns.
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
    },
  },
  {
    // TypeScript resolves imports itself; these rules would parse every dependency a second time.
    rules: {
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['mobile/{index.tsx,src/**,test/**}'],
    ignores: ['mobile/src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${COLOR_PATTERN}]`, message: COLOR_MESSAGE },
        { selector: `TemplateElement[value.raw=${COLOR_PATTERN}]`, message: COLOR_MESSAGE },
      ],
    },
  },
  {
    // Jest's mocks and asymmetric matchers are typed `any`, and mock factories cannot use `import`.
    files: ['mobile/**/*.test.{ts,tsx}', 'mobile/test/**'],
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
]);
