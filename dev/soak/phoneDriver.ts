import { setImmediate } from 'node:timers/promises';

import type { Phone } from './phone';
import type { SeededRandom } from './random';

const DAY_MS = 86_400_000;
/** Two jumps ahead with no input between them are how repeated deep sleep looks, and must ring. */
const MIN_CLOCK_CHANGE_INTERVAL_MS = 20_000;
const WATCHDOG_NOTIFICATION_ID = 'watch-stopped';

/** What can be seen and heard of a phone in one second, without reading the app's state. */
export interface PhoneObservation {
  sound: string | null;
  isWatchdogSounding: boolean;
  isKilled: boolean;
  isAsleep: boolean;
  /** The sound that the user acknowledged in this second. */
  acknowledgedSound: string | null;
  /** How far the wall clock was set forward in this second. Negative if it was set back. */
  clockChangeMs: number;
}

/** Applies kills, restarts, deep sleep, clock changes and acknowledgements to a phone. */
export function createPhoneDriver(phone: Phone, random: SeededRandom) {
  const { appClock, conditions, outputs } = phone.fakeDevice;
  let acknowledgedSound: string | null = null;
  /** A sound that stops can end a wake-up before it is observed. */
  let wasAwake = true;
  let clockChangeMs = 0;
  let clockChangedAtMs = -Infinity;

  function setDeepSleep(canSleep: boolean): void {
    if (canSleep === (conditions.getState().deepSleep !== null)) return;
    const pattern = { awakeS: random.getInteger(1, 3), periodS: random.getInteger(7, 150) };
    conditions.setState({ deepSleep: canSleep ? pattern : null });
  }

  function changeClock(changeMs: number): void {
    if (phone.clock.monoMs() - clockChangedAtMs < MIN_CLOCK_CHANGE_INTERVAL_MS) return;
    clockChangedAtMs = phone.clock.monoMs();
    clockChangeMs = changeMs;
    phone.clock.setWall(phone.clock.nowMs() + changeMs);
  }

  return {
    async advanceSecond({ isKilled, canSleep }: { isKilled: boolean; canSleep: boolean }) {
      if (isKilled) phone.killApp();
      setDeepSleep(canSleep);
      acknowledgedSound = phone.getSound() && random.isOneIn(15) ? phone.getSound() : null;
      if (acknowledgedSound) phone.getApp()?.services.alarm.acknowledge();

      // Only wall time can measure a restart or deep sleep, so it is not changed during either.
      const isRunning = phone.getApp() !== null && !appClock.isAsleep();
      clockChangeMs = 0;
      if (isRunning && random.isOneIn(900)) changeClock(random.getInteger(-DAY_MS, DAY_MS));

      phone.clock.advance(1000);
      wasAwake = !appClock.isAsleep();
      if (isKilled || phone.getApp()) return;
      setDeepSleep(false);
      await phone.launchApp();
      await setImmediate();
    },

    getObservation: (): PhoneObservation => ({
      sound: phone.getSound(),
      isWatchdogSounding: outputs
        .getState()
        .notifications.some(({ id }) => id === WATCHDOG_NOTIFICATION_ID),
      isKilled: phone.getApp() === null,
      isAsleep: !wasAwake && appClock.isAsleep(),
      acknowledgedSound,
      clockChangeMs,
    }),
  };
}
