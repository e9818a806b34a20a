const fs = require('node:fs');
const path = require('node:path');
const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** The folders under components/ that any feature may import. Every other folder is a feature. */
const common = [
  'ui',
  'Form',
  'Calculator',
  'Chart',
  'Comparison',
  'EntryList',
  'Feed',
  'Places',
  'Notifications',
  'Backup',
];
const folders = fs.readdirSync(path.join(__dirname, 'components'));

/** Each layer imports only those after it. */
const layers = ['app', 'components', 'shared', 'engine'];
const source = layers.map((layer) => `${layer}/**`);

const zones = [
  ...layers.map((layer, index) => ({
    target: layer,
    from: [...layers.slice(0, index), 'dev', 'test', 'bench', 'scripts'],
    message: 'Imports point one way: app, components, shared, engine.',
  })),
  // Root puts the app together, so it alone may mount a feature's screen.
  ...folders
    .filter((folder) => folder !== 'Root')
    .map((folder) => ({
      target: `components/${folder}`,
      from: 'components',
      except: [...new Set([...common, folder])],
      message: 'A feature imports the common folders, never another feature.',
    })),
];

const barrels = [
  'lucide-react-native',
  'date-fns',
  'date-fns/locale',
  'victory-native',
  '@expo-google-fonts/onest',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the one part you need; the barrel bundles them all.',
}));

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '.expo', 'android', 'ios'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    // TypeScript checks these, without parsing every imported package again.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: source,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-imports': ['error', { paths: barrels }],
      // Logs leave the device in bug reports.
      'no-console': 'error',
    },
  },
  {
    files: ['app/**', 'components/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours live in shared/theme.',
        },
        {
          selector: 'JSXText[value=/[a-z]/i]',
          message: 'Text that a user sees comes from the translations.',
        },
        {
          selector: 'JSXAttribute[name.name=/^(label|title|placeholder|aria-label|message|hint)$/] > Literal',
          message: 'Text that a user sees comes from the translations.',
        },
      ],
    },
  },
  {
    files: ['engine/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^[^.]', message: 'The engine imports only itself and assets/data.' }] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'The engine has no clock: take the day as an input.',
        },
      ],
    },
  },
]);
