import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const MOBILE = 'apps/mobile';

const DEV_CODE = {
  regex: '(^|/)(dev|test|testing)(/|$)|^@test/',
  message: 'Production code imports nothing from dev/ or test/.',
};
const EAGER_BARRELS = {
  regex: '^(@psolace/core|@expo/vector-icons|@expo-google-fonts/work-sans)$',
  message: 'Import by subpath: the root module loads or ships everything.',
};
const RAW_PRIMITIVES = {
  regex: '^react-native$',
  importNames: ['Text', 'TextInput', 'Pressable', 'TouchableOpacity', 'Alert'],
  allowTypeImports: true,
  message: 'Use the design system in components/ui.',
};
const DEVICE_PACKAGES = {
  regex:
    '^(expo-(camera|clipboard|file-system|haptics|image-(picker|manipulator)|linking|local-authentication|notifications|print|screen-capture|secure-store|sharing|sqlite)|@react-native-community/)',
  allowTypeImports: true,
  message: 'Reach the device through an adapter.',
};

/** Forbids `files` to import the `layers` of the app's src/, and anything in `patterns`. */
function restrictLayer(files, layers, patterns = [DEVICE_PACKAGES, RAW_PRIMITIVES]) {
  const layerPattern = {
    regex: `^(@|(\\.\\./)*\\.\\.)/(${layers.join('|')})(/|$)`,
    allowTypeImports: true,
    message: 'Data flows route → hook → service → repository, adapter or API client.',
  };
  return {
    files: [`${MOBILE}/${files}`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_CODE, EAGER_BARRELS, layerPattern, ...patterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    `${MOBILE}/{android,ios}/`,
    `${MOBILE}/src/api/schema.d.ts`,
  ]),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': 'error',
      // TypeScript checks these, and faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/array-type': 'off',
      // The type of a style sheet is its list of keys, which an annotation would only repeat.
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowedNames: ['createStyles'] },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // Adapters give synchronous calls an asynchronous interface.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: TEST_FILES,
    rules: Object.fromEntries(
      [
        'explicit-function-return-type',
        'no-non-null-assertion',
        'no-require-imports',
        'no-unsafe-argument',
        'no-unsafe-assignment',
        'no-unsafe-call',
        'no-unsafe-member-access',
        'no-unsafe-return',
        'unbound-method',
      ].map((rule) => [`@typescript-eslint/${rule}`, 'off']),
    ),
  },
  {
    name: 'Code that runs on Hermes',
    files: [`${MOBILE}/{app,src}/**`, 'packages/core/src/**', 'dev/sample-diaries/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        'crypto',
        'Buffer',
        'document',
        'window',
        'localStorage',
        'FinalizationRegistry',
        'Iterator',
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it. Use [...items].sort().' },
        ...[
          'Object.groupBy',
          'Map.groupBy',
          'Array.fromAsync',
          'Intl.PluralRules',
          'Intl.RelativeTimeFormat',
          'Intl.ListFormat',
          'Intl.Locale',
          'Intl.Segmenter',
        ].map((name) => {
          const [object, property] = name.split('.');
          return { object, property, message: 'Hermes lacks it.' };
        }),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|reduce|forEach|some|every|find|flatMap|take|drop|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: 'Hermes lacks iterator helpers. Spread the iterator into an array first.',
        },
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'Browser code belongs in dev/browser.',
        },
      ],
    },
  },
  {
    files: ['packages/core/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            DEV_CODE,
            {
              regex: '^(react|expo|@expo|drizzle|node:|@/)|/apps/',
              message: 'Core is pure TypeScript.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['apps/api/src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_CODE] }] },
  },
  // Errors can contain diary values, so the app logs nothing.
  { files: [`${MOBILE}/{app,src}/**`], rules: { 'no-console': 'error' } },
  restrictLayer('{index.tsx,src/*,app/**,src/components/**}', ['db']),
  restrictLayer('src/components/ui/**', ['db'], [DEVICE_PACKAGES]),
  restrictLayer('src/hooks/**', ['components']),
  restrictLayer('src/services/**', ['components', 'hooks']),
  restrictLayer('src/{api,constants,db,i18n,store}/**', ['components', 'hooks', 'services']),
  restrictLayer('src/adapters/**', ['components', 'hooks', 'services', 'db'], []),
);
