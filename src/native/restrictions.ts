import notifee from '@notifee/react-native';
import { Linking } from 'react-native';
import { RINGER_MODE, VolumeManager } from 'react-native-volume-manager';

import type { AlarmPort, Restriction } from '../ports/alarm';
import { canScheduleExactly, canSendCriticalAlerts } from './notificationSettings';

/** Each library call here reports "no restriction" on the platform that lacks the setting. */
export function createRestrictionMonitor(): Pick<AlarmPort, 'getRestrictions' | 'openSettings'> {
  // iOS has no getter for the switch: the library sends its position once, then each change.
  let isSilentSwitchOn = false;
  VolumeManager.addSilentListener(({ isMuted }) => (isSilentSwitchOn = isMuted));

  return {
    async getRestrictions() {
      const restrictions: Restriction[] = [];
      if (isSilentSwitchOn && !(await canSendCriticalAlerts())) restrictions.push('silentSwitch');
      // No library reads Do Not Disturb itself. Android reports the ringer as silent while it is on.
      const ringerMode = await VolumeManager.getRingerMode();
      if (ringerMode === RINGER_MODE.silent) restrictions.push('doNotDisturb');
      if (!(await canScheduleExactly())) restrictions.push('exactAlarms');
      if (await notifee.isBatteryOptimizationEnabled()) restrictions.push('batteryOptimisation');
      return restrictions;
    },

    openSettings(restriction) {
      switch (restriction) {
        case 'doNotDisturb':
          return Linking.sendIntent('android.settings.SOUND_SETTINGS');
        case 'exactAlarms':
          return notifee.openAlarmPermissionSettings();
        case 'batteryOptimisation':
          return notifee.openBatteryOptimizationSettings();
      }
    },
  };
}
