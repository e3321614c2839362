import { Platform, Vibration } from 'react-native';

import { ALARM_PATTERNS_MS, isLoopingSound, type Sound } from '../domain/anchor/alarmPatterns';
import type { AlarmPort } from '../ports/alarm';
import type { ClockPort } from '../ports/clock';
import type { LoggerPort } from '../ports/logger';
import { createRestrictionMonitor } from './restrictions';
import { createSiren } from './siren';
import { createVolumeControl } from './volume';

/** Android ends a vibration, with no event, when the screen turns off or another one starts. */
const VIBRATION_RENEWAL_MS = 4000;

/** After an initial delay, Android takes on and off times; iOS, the times between fixed pulses. */
function getVibrationPattern(sound: Sound): number[] {
  const pattern = ALARM_PATTERNS_MS[sound];
  if (Platform.OS === 'android') return [0, ...pattern];
  return [0, ...pattern.flatMap((onMs, i) => (i % 2 === 0 ? onMs + (pattern[i + 1] ?? 0) : []))];
}

export function createNativeAlarm(clock: ClockPort, logger: LoggerPort): AlarmPort {
  let vibration: { sound: Sound; startedAtMs: number } | null = null;

  return {
    ...createVolumeControl(),
    ...createRestrictionMonitor(),
    setSound: createSiren(clock, logger),

    async setVibration(sound) {
      if (vibration?.sound !== sound) Vibration.cancel();
      else if (clock.monoMs() - vibration.startedAtMs < VIBRATION_RENEWAL_MS) return;
      if (sound) Vibration.vibrate(getVibrationPattern(sound), isLoopingSound(sound));
      vibration = sound && { sound, startedAtMs: clock.monoMs() };
    },
  };
}
