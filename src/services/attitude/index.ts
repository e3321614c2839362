import { trueFromMagnetic } from '../../domain/angles';
import { compareWithCog, type CogComparison } from '../../domain/attitude/cogComparison';
import { levelMount, type Mount } from '../../domain/attitude/frame';
import type { HeadingQuality } from '../../domain/attitude/headingQuality';
import type { AttitudeReading } from '../../domain/attitude/reading';
import type { RotationState } from '../../domain/attitude/rotation';
import {
  extendRun,
  getDigits,
  getHeadingQuality,
  type AttitudeRun,
} from '../../domain/attitude/run';
import { hasGravity, type MotionSample } from '../../domain/attitude/sample';
import { unit } from '../../domain/attitude/vector';
import { t } from '../../i18n';
import type { Dispose } from '../../ports/dispose';
import { NOTHING_SENSED, type SensedState } from '../../store/attitudeStore';
import { getGoodFix } from '../../store/positionSelectors';
import { createEmitter } from '../emitter';
import type { FeatureContext } from '../featureContext';
import { watchVariation } from './variationWatch';

/** How often the sensors are read, and how often the digits may change. */
const RATES = {
  digits: { sampleIntervalMs: 200, publishIntervalMs: 500 },
  smooth: { sampleIntervalMs: 50, publishIntervalMs: 250 },
};
const SENSOR_TIMEOUT_MS = 2000;

type Rate = keyof typeof RATES;

/** Heading with its quality, heel and variation. */
export function createAttitude(context: FeatureContext) {
  const { adapters, stores, ticker, subscribeToSelector, notify, addCleanup, isStopped } = context;
  const { clock } = adapters;
  const { getState, setState } = stores.attitude;
  const readings = createEmitter<AttitudeReading & { headingQuality: HeadingQuality }>(
    context.logger.createErrorHandler('device', 'handle attitude reading'),
  );
  const holds = new Set<{ rate: Rate }>();
  let subscription: { rate: Rate; startMs: number; stop: Dispose } | null = null;
  let run: AttitudeRun | null = null;
  /** Outlives `run`, since a flat phone's display stays rotated while the sensors are off. */
  let rotation: RotationState | null = null;
  let cogComparison: CogComparison | null = null;
  let hasCogMismatch = false;
  let publishedMs = -Infinity;

  function publishState(sensed: SensedState): void {
    const state = getState();
    const fields = Object.keys(sensed) as (keyof SensedState)[];
    if (fields.every((field) => state[field] === sensed[field])) return;
    publishedMs = clock.monoMs();
    setState(sensed);
  }

  function handleSample(sample: MotionSample, rate: Rate): void {
    if (!hasGravity(sample)) return;
    const monoMs = clock.monoMs();
    const { mount, earth, headingQuality: publishedQuality } = getState();
    const isDue = !run || monoMs - publishedMs >= RATES[rate].publishIntervalMs;
    run = extendRun(run, sample, monoMs, { mount, earth, rotation });
    rotation = run.rotation;
    const { latest } = run;
    const headingQuality = getHeadingQuality(run, hasCogMismatch);
    if (isDue || headingQuality !== publishedQuality) {
      publishState({ ...getDigits(run), headingQuality });
    }
    readings.emit({ ...latest, headingQuality });
  }

  function resetCogComparison(): void {
    cogComparison = null;
    hasCogMismatch = false;
  }

  function confirmHeading(): void {
    resetCogComparison();
    if (rotation?.mountTurn === 'suspected') rotation = { ...rotation, mountTurn: 'none' };
  }

  function checkHeadingAgainstCog(): void {
    const { hdgMagDeg, variationDeg, headingQuality } = getState();
    const fix = getGoodFix(stores.position.getState());
    if (!fix || hdgMagDeg === null || variationDeg === null || headingQuality === 'interference') {
      cogComparison = null;
      return;
    }
    const hdgTrueDeg = trueFromMagnetic(hdgMagDeg, variationDeg);
    cogComparison = compareWithCog(cogComparison, hdgTrueDeg, fix, clock.monoMs());
    if (!cogComparison?.isConclusive) return;
    if (cogComparison.result === 'match') confirmHeading();
    else hasCogMismatch = true;
  }

  function clearReadings(headingQuality: 'waiting' | 'noCompass'): void {
    run = null;
    resetCogComparison();
    publishState({ ...NOTHING_SENSED, headingQuality });
  }

  /** Waits for `SENSOR_TIMEOUT_MS`, so that a screen change does not blank the readings. */
  function clearReadingsOnTimeout(): void {
    const hasTimedOut = (sinceMs: number) => clock.monoMs() - sinceMs >= SENSOR_TIMEOUT_MS;
    if (run && !hasTimedOut(run.monoMs)) return;
    // `noCompass` survives a sensor restart, or the MOB arrow would stop following COG meanwhile.
    const isCompassMissing =
      getState().headingQuality === 'noCompass' ||
      (subscription !== null && hasTimedOut(subscription.startMs));
    clearReadings(isCompassMissing ? 'noCompass' : 'waiting');
  }

  function getRequiredRate(): Rate | undefined {
    if (isStopped() || !stores.device.getState().foreground || holds.size === 0) return undefined;
    return [...holds].some(({ rate }) => rate === 'smooth') ? 'smooth' : 'digits';
  }

  function updateSubscription(): void {
    const rate = getRequiredRate();
    if (rate === subscription?.rate) return;
    const startMs = subscription?.startMs ?? clock.monoMs();
    subscription?.stop();
    subscription = null;
    if (!rate) return;
    const stop = adapters.motion.watch(RATES[rate].sampleIntervalMs, (sample) =>
      handleSample(sample, rate),
    );
    subscription = { rate, startMs, stop };
  }

  function setMount(mount: Mount | null): void {
    rotation = null;
    resetCogComparison();
    setState({ mount });
  }

  /**
   * With Undo, since a good level cannot be set again until the boat is upright. A repeat while
   * that Undo is still offered keeps it, so that it restores the level from before the first change.
   */
  function changeMount(mount: Mount | null, text: string): void {
    const previousMount = getState().mount;
    const pendingNotice = stores.notice.getState().waiting.find((notice) => notice.text === text);
    setMount(mount);
    notify({
      text,
      tone: 'good',
      action: pendingNotice?.action ?? {
        label: t('common.undo'),
        run: () => setMount(previousMount),
      },
    });
  }

  return {
    /** Runs the motion sensors until released: slowly for `digits`, quickly for `smooth` motion. */
    hold(rate: Rate): Dispose {
      const hold = { rate };
      holds.add(hold);
      updateSubscription();
      return () => {
        holds.delete(hold);
        updateSubscription();
      };
    },

    /** Every sample's reading and its quality, undamped, while something holds the sensors. */
    onAttitude: readings.on,

    /** Ends a `turned` or `cogMismatch` warning: the user has checked the heading. */
    confirmHeading,

    /** Records the way the phone lies now as level. */
    setLevel(): void {
      if (!run) return notify({ text: t('compass.level.failed'), tone: 'warning' });
      const mount = levelMount(unit(run.damped.gravity), run.rotation.screenDeg, clock.nowMs());
      changeMount(mount, t('compass.level.wasSet'));
    },

    resetLevel: () => changeMount(null, t('compass.level.wasReset')),

    start(): void {
      watchVariation(context);
      subscribeToSelector(
        stores.device,
        (device) => device.foreground,
        (foreground) => {
          updateSubscription();
          if (!foreground) clearReadings('waiting');
        },
      );
      addCleanup(ticker.onTick(clearReadingsOnTimeout));
      addCleanup(ticker.onTick(checkHeadingAgainstCog));
      addCleanup(updateSubscription);
    },
  };
}

export type Attitude = ReturnType<typeof createAttitude>;
