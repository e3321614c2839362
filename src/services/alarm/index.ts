import { shallow } from 'zustand/vanilla/shallow';

import { batteryWorry } from '../../domain/anchor/battery';
import type { Role } from '../../domain/anchor/watch';
import { t } from '../../i18n';
import type { Stop } from '../../ports/stop';
import type { Ringing } from '../../store/alarmStore';
import { hasWatchDuty } from '../../store/dutiesStore';
import type { Core } from '../core';
import { createEmitter } from '../emitter';
import { createDeadMan } from './deadMan';
import { createForegroundGuard, type Warning } from './foregroundOnly';
import { createRemedies } from './hindrances';
import { createSounder, type Noise } from './sounder';
import { alarmWords } from './words';

const TEST_MS = 4000;
const WARNING_MS = 5000;

/** Everything that has to be heard, for the boat and the watcher alike. */
export function createAlarm(core: Core) {
  const { adapters, stores, ticker, follow, notify, onStop } = core;
  const { clock, notifications } = adapters;
  const { getState, setState } = stores.alarm;
  const sound = createSounder(core);
  const updateWatchdog = createDeadMan(core);
  const remedies = createRemedies(core);
  const acknowledgements = createEmitter<Role>();
  const onWatch = new Set<Role>();
  let testUntilMs = -Infinity;
  let warnUntilMs = -Infinity;
  let worryWarnedOf = 0;

  function noise(): Noise | null {
    const { ringing, testing } = getState();
    if (ringing[0]) {
      const { cause } = ringing[0];
      const { title, detail, distance } = alarmWords(ringing[0]);
      const body = distance ? `${detail} ${distance}.` : detail;
      return { sound: cause, notification: { title, body, siren: cause } };
    }
    if (testing) {
      const notification = { title: t('alarm.test.title'), body: t('alarm.test.body') };
      return { sound: 'dragging', notification };
    }
    return clock.monoMs() < warnUntilMs ? { sound: 'warning' } : null;
  }

  function tend(): void {
    const testing = clock.monoMs() < testUntilMs;
    if (testing !== getState().testing) setState({ testing });
    sound(noise());
    updateWatchdog({
      onWatch: onWatch.size > 0,
      canDismiss: stores.device.getState().foreground || getState().ringing.length > 0,
    });
  }

  /** Without a watch duty, Android stops timers in the background and a timed sound never ends. */
  function stopTimedSoundsInBackground(foreground: boolean): void {
    if (foreground || hasWatchDuty(stores.duties.getState().held)) return;
    testUntilMs = warnUntilMs = -Infinity;
    tend();
  }

  /** A few seconds of chime and vibration, with a notification and a toast. */
  function warn(warning: Warning): void {
    warnUntilMs = clock.monoMs() + WARNING_MS;
    tend();
    notify({ text: warning.title, tone: 'warning' });
    notifications.show({ ...warning, kind: 'news' }).catch(console.error);
  }

  function mindBattery(): void {
    const { battery } = stores.device.getState();
    const worry = onWatch.size > 0 ? batteryWorry(battery) : 0;
    if (battery && worry > worryWarnedOf) {
      const title = t('alarm.battery.title', { pct: Math.floor(battery.pct) });
      warn({ id: 'battery', title, body: t('alarm.battery.body') });
    }
    worryWarnedOf = worry;
  }

  function clear(source: Role): void {
    const { ringing } = getState();
    const others = ringing.filter((each) => each.source !== source);
    if (others.length === ringing.length) return;
    setState({ ringing: others });
    tend();
  }

  return {
    ...remedies,
    warn,
    clear,

    /** Rings until the source clears it. Raising it again brings its cause and distance up to date. */
    raise(source: Role, details: Omit<Ringing, 'source'>): void {
      const { ringing } = getState();
      const raised = { ...details, source };
      const before = ringing.find((each) => each.source === source);
      if (shallow(before, raised)) return;
      testUntilMs = warnUntilMs = -Infinity;
      setState({
        ringing: before
          ? ringing.map((each) => (each === before ? raised : each))
          : [...ringing, raised],
      });
      tend();
    },

    /** Tells the source of the alarm that is heard, which clears it and decides when it returns. */
    acknowledge(): void {
      const [heard] = getState().ringing;
      if (heard) acknowledgements.emit(heard.source);
    },

    onAcknowledge: (source: Role, run: () => void): Stop =>
      acknowledgements.on((acknowledged) => acknowledged === source && run()),

    /** While any source is on watch, this phone's death or low battery makes a noise. */
    setOnWatch(source: Role, on: boolean): void {
      if (on) onWatch.add(source);
      else onWatch.delete(source);
      tend();
      mindBattery();
    },

    /** Call on each new fix or boat message: it proves that the watch is running. */
    reportInput(): void {
      updateWatchdog({ onWatch: onWatch.size > 0, canDismiss: true });
    },

    /** Starts or stops a few seconds of the real siren, vibration and notification. */
    setTesting(on: boolean): void {
      testUntilMs = on ? clock.monoMs() + TEST_MS : -Infinity;
      tend();
    },

    start(): void {
      onStop(ticker.onTick(tend));
      follow(stores.device, (device) => device.battery, mindBattery);
      follow(stores.device, (device) => device.foreground, stopTimedSoundsInBackground);

      const setGuardEnabled = createForegroundGuard(core, {
        keepAwakeTag: 'foreground-only',
        warningBody: t('anchor.hindrance.screenOnOnly.body'),
        warn,
      });
      follow(
        stores.duties,
        ({ held, screenOnOnly }) => screenOnOnly && hasWatchDuty(held),
        setGuardEnabled,
      );
    },
  };
}

export type Alarm = ReturnType<typeof createAlarm>;
