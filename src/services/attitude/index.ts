import { shallow } from 'zustand/vanilla/shallow';

import { levelMount, type Mount } from '../../domain/attitude/frame';
import type { AttitudeReading } from '../../domain/attitude/reading';
import { digitsOf, extendRun, type AttitudeRun } from '../../domain/attitude/run';
import { hasGravity, type MotionSample } from '../../domain/attitude/sample';
import { unit } from '../../domain/attitude/vector';
import { t } from '../../i18n';
import type { Dispose } from '../../ports/dispose';
import { NOTHING_SENSED, type SensedState } from '../../store/attitudeStore';
import type { FeatureContext } from '../featureContext';
import { createEmitter } from '../emitter';
import { watchVariation } from './variationWatch';

/** How often the sensors are read, and how often the digits may change. */
const PACES = {
  digits: { sampleMs: 200, showMs: 500 },
  smooth: { sampleMs: 50, showMs: 250 },
};
const SILENT_AFTER_MS = 2000;

type Pace = keyof typeof PACES;

/** Heading, heel and variation. */
export function createAttitude(context: FeatureContext) {
  const { adapters, stores, ticker, subscribeToSelector, notify, addCleanup, isStopped } = context;
  const { clock } = adapters;
  const { getState, setState } = stores.attitude;
  const readings = createEmitter<AttitudeReading>(
    context.logger.createErrorHandler('device', 'handle attitude reading'),
  );
  const holds = new Set<{ pace: Pace }>();
  let sensing: { pace: Pace; sinceMs: number; stop: Dispose } | null = null;
  let run: AttitudeRun | null = null;
  let shownMs = -Infinity;

  function show(sensed: SensedState): void {
    if (shallow(getState(), { ...getState(), ...sensed })) return;
    shownMs = clock.monoMs();
    setState(sensed);
  }

  function take(sample: MotionSample, pace: Pace): void {
    if (!hasGravity(sample)) return;
    const monoMs = clock.monoMs();
    const due = !run || monoMs - shownMs >= PACES[pace].showMs;
    run = extendRun(run, sample, monoMs, getState());
    const { latest } = run;
    if (due) show(digitsOf(run));
    readings.emit(latest);
  }

  function forget(noCompass: boolean): void {
    run = null;
    show({ ...NOTHING_SENSED, noCompass });
  }

  /** Clears the readings only after `SILENT_AFTER_MS`, so that a screen change does not blank them. */
  function forgetIfSilent(): void {
    const hasTimedOut = (sinceMs: number) => clock.monoMs() - sinceMs >= SILENT_AFTER_MS;
    if (run && !hasTimedOut(run.monoMs)) return;
    // `noCompass` survives a sensor restart, or the MOB arrow would stop following COG meanwhile.
    forget(getState().noCompass || (sensing !== null && hasTimedOut(sensing.sinceMs)));
  }

  function wantedPace(): Pace | undefined {
    if (isStopped() || !stores.device.getState().foreground || holds.size === 0) return undefined;
    return [...holds].some(({ pace }) => pace === 'smooth') ? 'smooth' : 'digits';
  }

  function runSensorsAsHeld(): void {
    const pace = wantedPace();
    if (pace === sensing?.pace) return;
    const sinceMs = sensing?.sinceMs ?? clock.monoMs();
    sensing?.stop();
    sensing = null;
    if (!pace) return;
    const stop = adapters.motion.watch(PACES[pace].sampleMs, (sample) => take(sample, pace));
    sensing = { pace, sinceMs, stop };
  }

  /** With Undo, since a good level cannot be set again until the boat is upright. */
  function changeMount(mount: Mount | null, text: string): void {
    const before = getState().mount;
    setState({ mount });
    notify({
      text,
      tone: 'good',
      action: { label: t('common.undo'), run: () => setState({ mount: before }) },
    });
  }

  return {
    /** Runs the motion sensors until released: slowly for `digits`, quickly for `smooth` motion. */
    hold(pace: Pace): Dispose {
      const hold = { pace };
      holds.add(hold);
      runSensorsAsHeld();
      return () => {
        holds.delete(hold);
        runSensorsAsHeld();
      };
    },

    /** Every sample's reading, undamped, while something holds the sensors. */
    onAttitude: readings.on,

    /** Records the way the phone lies now as level. */
    setLevel(): void {
      if (!run) return notify({ text: t('compass.level.failed'), tone: 'warning' });
      const mount = levelMount(unit(run.damped.gravity), run.screenDeg, clock.nowMs());
      changeMount(mount, t('compass.level.wasSet'));
    },

    resetLevel: () => changeMount(null, t('compass.level.wasReset')),

    start(): void {
      watchVariation(context);
      subscribeToSelector(
        stores.device,
        (device) => device.foreground,
        (foreground) => {
          runSensorsAsHeld();
          if (!foreground) forget(false);
        },
      );
      addCleanup(ticker.onTick(forgetIfSilent));
      addCleanup(runSensorsAsHeld);
    },
  };
}

export type Attitude = ReturnType<typeof createAttitude>;
