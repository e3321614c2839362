import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const PACKAGE = 'com.google.android.datatransport.runtime';
const SERVICE_NAMES = [
  `${PACKAGE}.backends.TransportBackendDiscovery`,
  `${PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
];
const RECEIVER_NAMES = [
  `${PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
];

/** Returns `components` with an entry for each of `names` that makes the manifest merger drop it. */
function addRemovalEntries<Component extends { $: { 'android:name': string } }>(
  names: string[],
  components: Component[] = [],
) {
  return [
    ...components.filter((component) => !names.includes(component.$['android:name'])),
    ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
  ];
}

/** ML Kit, which reads QR codes on Android, has no switch for its metrics. This removes the uploader. */
const withoutMlKitMetrics: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = addRemovalEntries(SERVICE_NAMES, application.service);
    application.receiver = addRemovalEntries(RECEIVER_NAMES, application.receiver);
    return mod;
  });

export default withoutMlKitMetrics;
