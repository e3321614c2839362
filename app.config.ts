import type { ExpoConfig } from 'expo/config';
import * as z from 'zod/mini';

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
  const given = Object.keys(schema.shape).map((name) => [
    name,
    process.env[name]?.trim() || undefined,
  ]);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (data)
    return {
      mapboxToken: data.MAPBOX_TOKEN,
      seamarkTileset: data.SEAMARK_TILESET,
      relayUrl: data.RELAY_URL,
      usesCriticalAlerts: data.IOS_CRITICAL_ALERTS,
    };
  const wants = error.issues.map(({ path, message }) => `Set ${String(path[0])} to ${message}.`);
  throw new Error([...wants, 'See docs/release.md.'].join('\n'));
}

const APP_ID = 'app.lubberline';
const DIGIT_FONT =
  './node_modules/@expo-google-fonts/roboto-condensed/700Bold/RobotoCondensed_700Bold.ttf';
const ALWAYS =
  'Lubberline keeps the anchor watch, man overboard and your track running with the screen off.';
const MOTION = 'Lubberline reads the motion sensors for the compass and the angle of heel.';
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
  UTTypeDescription: 'GPX file',
  UTTypeConformsTo: ['public.xml'],
  UTTypeTagSpecification: {
    'public.filename-extension': ['gpx'],
    'public.mime-type': ['application/gpx+xml'],
  },
};

const BACKUP_TYPE = {
  UTTypeIdentifier: `${APP_ID}.backup`,
  UTTypeDescription: 'Lubberline backup',
  UTTypeConformsTo: ['public.data', 'public.content'],
  UTTypeTagSpecification: { 'public.filename-extension': ['lubberline'] },
};

const declareDocumentType = (type: typeof BACKUP_TYPE, rank: 'Owner' | 'Alternate') => ({
  CFBundleTypeName: type.UTTypeDescription,
  CFBundleTypeRole: 'Viewer',
  LSHandlerRank: rank,
  LSItemContentTypes: [type.UTTypeIdentifier],
});

export default (): ExpoConfig => ({
  name: 'Lubberline',
  slug: 'lubberline',
  scheme: 'lubberline',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: '#000000',
  extra: readOperatorSettings(),

  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      UIBackgroundModes: ['audio'],
      // Required by the share sheet's "Save Image" action.
      NSPhotoLibraryAddUsageDescription:
        'Lubberline saves the picture of your track to your photos.',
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
        locationWhenInUsePermission:
          'Lubberline uses your position for the instruments, man overboard, tracks and the anchor watch.',
        locationAlwaysAndWhenInUsePermission: ALWAYS,
        locationAlwaysPermission: ALWAYS,
        motionUsagePermission: MOTION,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-sensors', { motionPermission: MOTION }],
    // On Android, `enableBackgroundPlayback` only declares a mediaPlayback service for lock-screen
    // controls, which the app never starts. `ios.infoPlist` sets the audio background mode instead.
    ['expo-audio', { ...NO_MICROPHONE, enableBackgroundPlayback: false }],
    [
      'expo-camera',
      {
        ...NO_MICROPHONE,
        cameraPermission:
          'Lubberline uses the camera to scan the pairing code on the boat’s phone.',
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
    '@rnmapbox/maps',
    './plugins/withKeepAlive.ts',
    './plugins/withoutBackgroundFetch.ts',
    './plugins/withAlarmNotifications.ts',
    './plugins/withAlarmChannels.ts',
    './plugins/withoutMlKitMetrics.ts',
  ],
});
