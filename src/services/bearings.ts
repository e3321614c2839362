import { v4 as uuid } from 'uuid';

import { trueFromMagnetic } from '../domain/angles';
import { MAX_BEARINGS, type Bearing } from '../domain/bearing';
import {
  computeSight,
  getRecentSamples,
  type Sight,
  type SightSample,
} from '../domain/bearingSight';
import { t } from '../i18n';
import type { Dispose } from '../ports/dispose';
import type { Notice } from '../store/noticeStore';
import { getGoodFix } from '../store/positionSelectors';
import type { Attitude } from './attitude';
import type { FeatureContext } from './featureContext';

const PUBLISH_INTERVAL_MS = 200;

export function createBearings(
  { adapters: { clock, haptics }, stores, ticker, notify, dismissNotice }: FeatureContext,
  attitude: Attitude,
) {
  const { getState, setState } = stores.bearings;
  let samples: SightSample[] = [];
  let publishedMs = -Infinity;
  let lastRemoval: { notice: Notice; bearings: Bearing[] } | null = null;

  function publishSight(): void {
    if (clock.monoMs() - publishedMs < PUBLISH_INTERVAL_MS) return;
    publishedMs = clock.monoMs();
    setState({ sight: computeSight(samples, publishedMs) });
  }

  function createBearing({ magDeg, steadiness }: Sight): Bearing {
    const fix = getGoodFix(stores.position.getState());
    const { variationDeg } = stores.attitude.getState();
    const asTrue = stores.settings.getState().headingRef === 'true' && variationDeg !== null;
    return {
      id: uuid(),
      takenAt: new Date(clock.nowMs()).toISOString(),
      bearingDeg: asTrue ? trueFromMagnetic(magDeg, variationDeg) : magDeg,
      reference: asTrue ? 'true' : 'magnetic',
      lat: fix?.lat ?? null,
      lon: fix?.lon ?? null,
      label: null,
      isDisturbed: steadiness === 'disturbed',
    };
  }

  function restore(bearings: Bearing[]): void {
    const byId = new Map([...bearings, ...getState().taken].map((each) => [each.id, each]));
    setState({
      taken: [...byId.values()].sort((a, b) => Date.parse(b.takenAt) - Date.parse(a.takenAt)),
    });
  }

  /** While the previous removal's Undo is still offered, the new Undo includes it. */
  function removeWhere(predicate: (bearing: Bearing) => boolean): void {
    const { taken } = getState();
    const removed = taken.filter(predicate);
    if (removed.length === 0) return;
    setState({ taken: taken.filter((bearing) => !predicate(bearing)) });
    if (lastRemoval && stores.notice.getState().waiting.includes(lastRemoval.notice)) {
      removed.push(...lastRemoval.bearings);
      dismissNotice(lastRemoval.notice);
    }
    const notice = {
      text: t('compass.bearings.deleted', { count: removed.length }),
      action: { label: t('common.undo'), run: () => restore(removed) },
    };
    lastRemoval = { notice, bearings: removed };
    notify(notice);
  }

  return {
    /** Runs the compass and keeps the store's `sight` current until released. */
    aim(): Dispose {
      const cleanups = [
        attitude.hold('smooth'),
        ticker.onTick(publishSight),
        attitude.onAttitude(({ sightMagDeg, headingQuality }) => {
          const isDisturbed = headingQuality === 'interference';
          const monoMs = clock.monoMs();
          samples =
            sightMagDeg === null
              ? []
              : [
                  ...getRecentSamples(samples, monoMs),
                  { monoMs, magDeg: sightMagDeg, isDisturbed },
                ];
          publishSight();
        }),
      ];
      return () => {
        for (const cleanup of cleanups) cleanup();
        setState({ sight: null });
      };
    },

    /** Saves the sight at once; a label can follow. */
    take(): void {
      const { taken } = getState();
      const sight = computeSight(samples, clock.monoMs());
      if (!sight) {
        notify({ text: t('compass.bearings.noReading'), tone: 'warning' });
      } else if (taken.length >= MAX_BEARINGS) {
        notify({ text: t('compass.bearings.full', { max: MAX_BEARINGS }), tone: 'warning' });
      } else {
        setState({ taken: [createBearing(sight), ...taken] });
        haptics.tap();
      }
    },

    /** A blank label removes it. */
    setLabel(id: string, text: string): void {
      const label = text.trim() || null;
      setState(({ taken }) => ({
        taken: taken.map((bearing) => (bearing.id === id ? { ...bearing, label } : bearing)),
      }));
    },

    remove: (id: string) => removeWhere((bearing) => bearing.id === id),
    removeAll: () => removeWhere(() => true),

    start(): void {},
  };
}
