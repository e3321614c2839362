import { cpSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import {
  AndroidConfig,
  IOSConfig,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** Copies the sounds into a directory, and returns their file names. */
function copySounds(projectRoot: string, directory: string): string[] {
  const sourceDirectory = join(projectRoot, 'assets/sounds');
  const names = readdirSync(sourceDirectory).filter((name) => name.endsWith('.wav'));
  for (const name of names) cpSync(join(sourceDirectory, name), join(directory, name));
  return names;
}

const withAndroidResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot } = mod.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      cpSync(join(projectRoot, 'plugins/res'), resourceDirectory, { recursive: true });
      // expo-location's foreground service also uses the drawable named `notification_icon`.
      cpSync(
        join(projectRoot, 'assets/images/notification-icon.png'),
        join(resourceDirectory, 'drawable-xxxhdpi/notification_icon.png'),
      );
      copySounds(projectRoot, join(resourceDirectory, 'raw'));
      return mod;
    },
  ]);

const withAndroidPermissions: ConfigPlugin = (config) =>
  AndroidConfig.Permissions.withPermissions(config, [
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
  ]);

const withIosSounds: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const { projectRoot, platformProjectRoot } = mod.modRequest;
    const groupName = IOSConfig.XcodeUtils.getProjectName(projectRoot);
    for (const name of copySounds(projectRoot, join(platformProjectRoot, groupName))) {
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath: `${groupName}/${name}`,
        groupName,
        isBuildFile: true,
        project: mod.modResults,
      });
    }
    return mod;
  });

/** Time-sensitive alerts pass a Focus. Critical ones, which Apple must grant, pass the silent switch. */
const withIosEntitlements: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    mod.modResults['com.apple.developer.usernotifications.time-sensitive'] = true;
    if (config.extra?.usesCriticalAlerts) {
      mod.modResults['com.apple.developer.usernotifications.critical-alerts'] = true;
    }
    return mod;
  });

/** What the alarm's notifications need from the native projects; Notifee has no plugin of its own. */
const withAlarmNotifications: ConfigPlugin = (config) =>
  withPlugins(config, [
    withAndroidResources,
    withAndroidPermissions,
    withIosSounds,
    withIosEntitlements,
  ]);

export default withAlarmNotifications;
