const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const banImport = (regex, message, allowTypeImports = false) => ({
  regex,
  message,
  allowTypeImports,
});
const matchDirectories = (...names) => `^(\\.\\.?/)+(src/)?(${names.join('|')})(/|$)`;

const STAND_INS = banImport(
  matchDirectories('dev', 'test'),
  'Shipped code never imports dev/ or test/.',
);
const NATIVE = banImport(matchDirectories('native'), 'Only an entry point imports native/.');
const DEVICE = banImport(
  '^(expo-(?!router)|@notifee/|@rnmapbox/|@dr\\.pogodin/|@react-native-async-storage/' +
    '|@react-native-community/(geolocation|netinfo)|react-native-(background-actions|view-shot|volume-manager))',
  'Only native/ imports a library that touches the device.',
);
const DEVICE_APIS = {
  ...banImport('^react-native$', 'Only native/ touches the device.'),
  importNames: ['AppState', 'Linking', 'PermissionsAndroid', 'Share', 'Vibration'],
};
const COVERS_ALARM = {
  ...banImport('^react-native$', 'It would cover the alarm and the MOB button: use Sheet.'),
  importNames: ['Alert', 'Modal'],
};
const UNLOGGED_BOUNDARY = {
  ...banImport('^react-error-boundary$', 'It would discard the error: use LoggingErrorBoundary.'),
  importNames: ['ErrorBoundary', 'withErrorBoundary'],
};
const REACT = banImport('^(@?react|@?expo|zustand$)', 'This directory runs in plain Node.', true);
const VIEWS = banImport(
  matchDirectories('screens', 'widgets', 'components', 'hooks'),
  'This directory has no views.',
);
const NOT_DOMAIN = banImport(
  matchDirectories('ports', 'store', 'services', 'presentation', 'theme', 'i18n', 'createApp'),
  'domain/ imports no other src directory.',
);
const BEYOND_DOMAIN = banImport('/src/(?!domain/)', 'The relay imports only domain/ from src.');
const HEAVY = banImport(
  '^(zod|date-fns)$',
  'Import zod/mini, or one date-fns function by its path.',
);

const banSyntax = (selector, message) => ({ selector, message });

const RESTRICTED_SYNTAX = [
  banSyntax("Identifier[name='NODE_ENV']", 'Hand in an adapter instead.'),
  banSyntax(
    'CallExpression[callee.name=/^(t|getUnitSymbol|format[A-Z].*)$/]:not(:function *)',
    'A module-level text ignores a change of language: call this inside a function.',
  ),
  banSyntax(
    'MemberExpression[property.name=/^toLocale(Date|Time)?String$/]',
    'Use presentation/numbers or presentation/dates.',
  ),
];

const TEXT_PROP =
  'JSXAttribute[name.name=/^(title|label|body|hint|text|note|placeholder|aria-label|accessibilityHint|.+Label)$/]';

const RESTRICTED_VIEW_SYNTAX = [
  banSyntax(
    'ImportDeclaration[source.value=/i18n$/] > ImportSpecifier[imported.name="t"]',
    'A view gets t from useTranslation, and passes it to its helper functions.',
  ),
  banSyntax(
    `JSXText[value=/[A-Za-z]/], ${TEXT_PROP} > Literal[value=/[A-Za-z]/]`,
    'Put this text in src/i18n.',
  ),
  banSyntax(
    'JSXAttribute[name.name="unit"] Literal[value=/^(m|ft|kn|°C|°F)$/]',
    'Take the unit from useUnits.',
  ),
  banSyntax(
    'ImportDeclaration[source.value=/^date-fns.(format|lightFormat|intlFormat)/]',
    'Use presentation/dates or presentation/time.',
  ),
];

const restrictImports = (files, ...patterns) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': ['error', { patterns: [STAND_INS, ...patterns] }],
    'no-restricted-globals': ['error', { name: '__DEV__', message: 'Hand in an adapter instead.' }],
    'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
  },
});

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'build/', 'test-results/', 'android/', 'ios/'] },
  { ignores: ['src/generated/'] },
  expo,
  {
    // tsc already checks these, several times faster.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // Without this setting, the rule parses every library that the project imports.
    settings: { 'import/ignore': ['node_modules'] },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  restrictImports(
    ['{app,src}/**/*.{ts,tsx}'],
    HEAVY,
    NATIVE,
    DEVICE,
    DEVICE_APIS,
    COVERS_ALARM,
    UNLOGGED_BOUNDARY,
  ),
  restrictImports(
    ['src/{services,store,ports,presentation,i18n}/**/*.ts', 'src/createApp.ts'],
    ...[HEAVY, NATIVE, DEVICE, REACT, VIEWS],
  ),
  restrictImports(['src/domain/**/*.ts'], HEAVY, NATIVE, DEVICE, REACT, VIEWS, NOT_DOMAIN),
  restrictImports(['index.ts', 'src/native/**/*.{ts,tsx}'], HEAVY),
  restrictImports(['server/**/*.ts'], BEYOND_DOMAIN),
  {
    files: ['app/**/*.tsx', 'src/{screens,widgets,components,hooks}/**/*.{ts,tsx}'],
    rules: { 'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX, ...RESTRICTED_VIEW_SYNTAX] },
  },
]);
