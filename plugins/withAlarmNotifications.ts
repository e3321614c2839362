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

/** Copies the sounds into a folder, and returns their file names. */
function copySounds(projectRoot: string, folder: string): string[] {
  const source = join(projectRoot, 'assets/sounds');
  const names = readdirSync(source).filter((name) => name.endsWith('.wav'));
  for (const name of names) cpSync(join(source, name), join(folder, name));
  return names;
}

const withAndroidResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot } = mod.modRequest;
      const res = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      cpSync(join(projectRoot, 'plugins/res'), res, { recursive: true });
      // expo-location's foreground service also uses the drawable named `notification_icon`.
      cpSync(
        join(projectRoot, 'assets/images/notification-icon.png'),
        join(res, 'drawable-xxxhdpi/notification_icon.png'),
      );
      copySounds(projectRoot, join(res, 'raw'));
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

/** Lets a notification through a Focus, such as Sleep. */
const withTimeSensitive: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    mod.modResults['com.apple.developer.usernotifications.time-sensitive'] = true;
    return mod;
  });

/** What the alarm's notifications need from the native projects; Notifee has no plugin of its own. */
const withAlarmNotifications: ConfigPlugin = (config) =>
  withPlugins(config, [
    withAndroidResources,
    withAndroidPermissions,
    withIosSounds,
    withTimeSensitive,
  ]);

export default withAlarmNotifications;
