import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-task-manager declares this background mode for every app, and Lubberline does not use it. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes?.filter(
      (mode) => mode !== 'fetch',
    );
    return mod;
  });

export default withoutBackgroundFetch;
