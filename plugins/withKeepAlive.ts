import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const SERVICE = {
  $: {
    'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
    'android:exported': 'false' as const,
    // The only type with no time limit that a watcher, who may refuse location, can start.
    'android:foregroundServiceType': 'specialUse',
  },
  property: [
    {
      $: {
        'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
        'android:value':
          'Anchor alarm for a boat: while the user has a watch set, it sounds a siren within a ' +
          'minute of losing GPS or the link to the boat, with the screen off.',
      },
    },
  ],
};

/** Gives react-native-background-actions the service type and wake lock that its manifest lacks. */
const withKeepAlive: ConfigPlugin = (config) =>
  withAndroidManifest(
    AndroidConfig.Permissions.withPermissions(config, [
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
      'android.permission.WAKE_LOCK',
    ]),
    (mod) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
      const others = (application.service ?? []).filter(
        (service) => service.$['android:name'] !== SERVICE.$['android:name'],
      );
      application.service = [...others, SERVICE];
      return mod;
    },
  );

export default withKeepAlive;
