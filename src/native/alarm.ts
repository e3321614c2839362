import notifee from '@notifee/react-native';
import { Platform, Vibration } from 'react-native';
import { VolumeManager } from 'react-native-volume-manager';

import { ALARM_PATTERNS_MS, type Sound } from '../domain/anchor/alarmPatterns';
import type { AlarmPort, Restriction } from '../ports/alarm';
import type { ClockPort } from '../ports/clock';
import { mayScheduleExactly } from './notifications';
import { createSiren } from './siren';

/** Android ends a vibration when the screen goes off or another one starts, and does not say so. */
const RENEW_VIBRATION_MS = 4000;

/** After a first wait, Android takes times on and off; iOS, the times between its fixed buzzes. */
function vibrationPattern(sound: Sound): number[] {
  const rhythm = ALARM_PATTERNS_MS[sound];
  if (Platform.OS === 'android') return [0, ...rhythm];
  return [0, ...rhythm.flatMap((onMs, i) => (i % 2 === 0 ? onMs + (rhythm[i + 1] ?? 0) : []))];
}

export function createNativeAlarm(clock: ClockPort): AlarmPort {
  let vibrating: { sound: Sound; sinceMs: number } | null = null;

  return {
    setSound: createSiren(clock),

    async setVibration(sound) {
      if (vibrating?.sound !== sound) Vibration.cancel();
      else if (clock.monoMs() - vibrating.sinceMs < RENEW_VIBRATION_MS) return;
      if (sound) Vibration.vibrate(vibrationPattern(sound), true);
      vibrating = sound && { sound, sinceMs: clock.monoMs() };
    },

    getVolume: async (stream) =>
      stream === 'media' ? (await VolumeManager.getVolume()).volume : null,

    // On iOS, `showUI: false` would hide the system's volume display from then on.
    async setVolume(stream, level) {
      if (stream !== 'media') return;
      await VolumeManager.setVolume(level, { type: 'music', showUI: Platform.OS === 'ios' });
    },

    async getRestrictions() {
      const inForce: Restriction[] = [];
      if (!(await mayScheduleExactly())) inForce.push('exactAlarms');
      if (await notifee.isBatteryOptimizationEnabled()) inForce.push('batteryOptimisation');
      return inForce;
    },

    openSettings: (restriction) =>
      restriction === 'exactAlarms'
        ? notifee.openAlarmPermissionSettings()
        : notifee.openBatteryOptimizationSettings(),
  };
}
