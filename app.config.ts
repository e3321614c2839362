import type { ExpoConfig } from 'expo/config';
import * as z from 'zod/mini';

import systemTexts from './assets/systemTexts.json';
import { version } from './package.json';

const operatorSchema = z.object({
  MAPBOX_TOKEN: z.stringFormat('token', /^pk\.\S+$/, 'a public Mapbox token, which starts "pk."'),
  SEAMARK_TILESET: z.stringFormat(
    'tileset',
    /^[\w-]+\.[\w-]+$/,
    'the sea-mark tileset, as "account.name"',
  ),
  RELAY_URL: z.url({ protocol: /^https$/, error: 'the HTTPS address of the relay' }),
  IOS_CRITICAL_ALERTS: z.optional(z.stringbool({ error: '"true" or "false"' })),
  APPLE_TEAM_ID: z.optional(
    z.stringFormat('team', /^[A-Z\d]{10}$/, 'the ten characters of your Apple team ID'),
  ),
});

/** A development build may lack any of them, and may reach its relay over plain HTTP. */
const developmentSchema = z.partial(
  z.extend(operatorSchema, {
    RELAY_URL: z.url({ protocol: /^https?$/, error: 'the address of the relay' }),
  }),
);

function readOperatorSettings() {
  const schema =
    process.env.LUBBERLINE_BUILD === 'development' ? developmentSchema : operatorSchema;
  const entries = Object.keys(schema.shape).map((name) => [
    name,
    process.env[name]?.trim() || undefined,
  ]);
  const { data, error } = schema.safeParse(Object.fromEntries(entries));
  if (data) return data;
  const lines = error.issues.map(({ path, message }) => `Set ${String(path[0])} to ${message}.`);
  throw new Error([...lines, 'See docs/release.md.'].join('\n'));
}

const BUILD_EPOCH_MS = Date.UTC(2026, 0, 1);

/**
 * Seconds since `BUILD_EPOCH_MS`, so each prebuild has a higher number than the last, on any machine
 * and branch. Google Play's maximum of 2,100,000,000 is reached in 2092.
 */
function getBuildNumber(): number {
  const buildNumber = Math.floor((Date.now() - BUILD_EPOCH_MS) / 1000);
  if (buildNumber > 1) return buildNumber;
  throw new Error(
    `The clock reads ${new Date().toISOString()}. Set it: it gives the build number.`,
  );
}

const APP_ID = 'app.lubberline';
const DIGIT_FONT =
  './node_modules/@expo-google-fonts/roboto-condensed/700Bold/RobotoCondensed_700Bold.ttf';
const { permissions: PERMISSION_TEXTS, documentTypes: DOCUMENT_TYPE_NAMES } = systemTexts.en;
const NO_MICROPHONE = { microphonePermission: false, recordAudioAndroid: false };

/** Android often labels GPX with one of the last three, and a backup with the last. */
const DOCUMENT_MIME_TYPES = [
  'application/gpx+xml',
  'application/gpx',
  'application/xml',
  'text/xml',
  'application/octet-stream',
];

const GPX_TYPE = {
  UTTypeIdentifier: 'com.topografix.gpx',
  UTTypeDescription: DOCUMENT_TYPE_NAMES.gpx,
  UTTypeConformsTo: ['public.xml'],
  UTTypeTagSpecification: {
    'public.filename-extension': ['gpx'],
    'public.mime-type': ['application/gpx+xml'],
  },
};

const BACKUP_TYPE = {
  UTTypeIdentifier: `${APP_ID}.backup`,
  UTTypeDescription: DOCUMENT_TYPE_NAMES.backup,
  UTTypeConformsTo: ['public.data', 'public.content'],
  UTTypeTagSpecification: { 'public.filename-extension': ['lubberline'] },
};

const declareDocumentType = (type: typeof BACKUP_TYPE, rank: 'Owner' | 'Alternate') => ({
  CFBundleTypeName: type.UTTypeDescription,
  CFBundleTypeRole: 'Viewer',
  LSHandlerRank: rank,
  LSItemContentTypes: [type.UTTypeIdentifier],
});

const createLocale = ({ permissions, documentTypes, channels }: typeof systemTexts.en) => ({
  ios: {
    NSCameraUsageDescription: permissions.camera,
    NSLocationAlwaysAndWhenInUseUsageDescription: permissions.backgroundLocation,
    NSLocationAlwaysUsageDescription: permissions.backgroundLocation,
    NSLocationWhenInUseUsageDescription: permissions.location,
    NSMotionUsageDescription: permissions.motion,
    NSPhotoLibraryAddUsageDescription: permissions.photos,
    // iOS looks a type's name up by its English text, and Expo writes keys without quotes.
    [`"${DOCUMENT_TYPE_NAMES.gpx}"`]: documentTypes.gpx,
    [`"${DOCUMENT_TYPE_NAMES.backup}"`]: documentTypes.backup,
  },
  android: channels,
});

const LOCALES = Object.fromEntries(
  Object.entries(systemTexts).map(([language, texts]) => [language, createLocale(texts)]),
);

type OperatorSettings = ReturnType<typeof readOperatorSettings>;

const createConfig = (settings: OperatorSettings, buildNumber: number): ExpoConfig => ({
  name: 'Lubberline',
  slug: 'lubberline',
  scheme: 'lubberline',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: '#000000',
  locales: LOCALES,
  extra: {
    mapboxToken: settings.MAPBOX_TOKEN,
    seamarkTileset: settings.SEAMARK_TILESET,
    relayUrl: settings.RELAY_URL,
    usesCriticalAlerts: settings.IOS_CRITICAL_ALERTS,
  },

  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber),
    appleTeamId: settings.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      UIBackgroundModes: ['audio'],
      // Required by the share sheet's "Save Image" action.
      NSPhotoLibraryAddUsageDescription: PERMISSION_TEXTS.photos,
      UTImportedTypeDeclarations: [GPX_TYPE],
      UTExportedTypeDeclarations: [BACKUP_TYPE],
      CFBundleDocumentTypes: [
        declareDocumentType(GPX_TYPE, 'Alternate'),
        declareDocumentType(BACKUP_TYPE, 'Owner'),
      ],
      // "Open with" then gives the app a copy, which needs no security-scoped access.
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },

  android: {
    package: APP_ID,
    versionCode: buildNumber,
    // Tracks would otherwise be copied to the user's cloud account.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: '#0F172A',
    },
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: DOCUMENT_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
    // The location task's jobs are persisted, which crashes without this.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
    ],
  },

  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 160, backgroundColor: '#000000' },
    ],
    [
      'expo-font',
      {
        ios: { fonts: [DIGIT_FONT] },
        android: {
          fonts: [
            {
              fontFamily: 'RobotoCondensed-Bold',
              fontDefinitions: [{ path: DIGIT_FONT, weight: 400 }],
            },
          ],
        },
      },
    ],
    '@react-native-vector-icons/material-design-icons',
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.location,
        locationAlwaysAndWhenInUsePermission: PERMISSION_TEXTS.backgroundLocation,
        locationAlwaysPermission: PERMISSION_TEXTS.backgroundLocation,
        motionUsagePermission: PERMISSION_TEXTS.motion,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-sensors', { motionPermission: PERMISSION_TEXTS.motion }],
    // On Android, `enableBackgroundPlayback` only declares a mediaPlayback service for lock-screen
    // controls, which the app never starts. `ios.infoPlist` sets the audio background mode instead.
    ['expo-audio', { ...NO_MICROPHONE, enableBackgroundPlayback: false }],
    [
      'expo-camera',
      {
        ...NO_MICROPHONE,
        cameraPermission: PERMISSION_TEXTS.camera,
      },
    ],
    [
      'expo-build-properties',
      {
        android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] },
        // An app built with the iOS 27 SDK aborts at launch without the UIScene life cycle.
        ios: { enableSceneSupport: true },
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(LOCALES) }],
    '@rnmapbox/maps',
    './plugins/withKeepAlive.ts',
    './plugins/withoutBackgroundFetch.ts',
    './plugins/withAlarmNotifications.ts',
    './plugins/withAlarmChannels.ts',
    './plugins/withoutMlKitMetrics.ts',
    './plugins/withCurrentLaunchIntent.ts',
    './plugins/withUploadKey.ts',
  ],
});

export default (): ExpoConfig => createConfig(readOperatorSettings(), getBuildNumber());
