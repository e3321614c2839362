import { v4 as uuid } from 'uuid';

import { trueFromMagnetic } from '../domain/angles';
import { MAX_BEARINGS, type Bearing } from '../domain/bearing';
import { recentGlimpses, sightOf, type Glimpse } from '../domain/bearingSight';
import { t } from '../i18n';
import type { Dispose } from '../ports/dispose';
import type { Attitude } from './attitude';
import type { FeatureContext } from './featureContext';

const SHOW_SIGHT_EVERY_MS = 200;

export function createBearings(
  { adapters: { clock, haptics }, stores, ticker, notify }: FeatureContext,
  attitude: Attitude,
) {
  const { getState, setState } = stores.bearings;
  let glimpses: Glimpse[] = [];
  let shownMs = -Infinity;

  function showSight(): void {
    if (clock.monoMs() - shownMs < SHOW_SIGHT_EVERY_MS) return;
    shownMs = clock.monoMs();
    setState({ sight: sightOf(glimpses, shownMs) });
  }

  function bearingOf(magDeg: number): Bearing {
    const { fix, live } = stores.position.getState();
    const { variationDeg } = stores.attitude.getState();
    const asTrue = stores.settings.getState().headingRef === 'true' && variationDeg !== null;
    const at = live ? fix : null;
    return {
      id: uuid(),
      takenAt: new Date(clock.nowMs()).toISOString(),
      bearingDeg: asTrue ? trueFromMagnetic(magDeg, variationDeg) : magDeg,
      reference: asTrue ? 'true' : 'magnetic',
      lat: at?.lat ?? null,
      lon: at?.lon ?? null,
      label: null,
    };
  }

  function restore(bearings: Bearing[]): void {
    const byId = new Map([...bearings, ...getState().taken].map((each) => [each.id, each]));
    setState({
      taken: [...byId.values()].sort((a, b) => Date.parse(b.takenAt) - Date.parse(a.takenAt)),
    });
  }

  function removeWhere(doomed: (bearing: Bearing) => boolean): void {
    const { taken } = getState();
    const removed = taken.filter(doomed);
    if (removed.length === 0) return;
    setState({ taken: taken.filter((bearing) => !doomed(bearing)) });
    notify({
      text: t('compass.bearings.deleted', { count: removed.length }),
      action: { label: t('common.undo'), run: () => restore(removed) },
    });
  }

  return {
    /** Runs the compass and keeps the store's `sight` current until released. */
    aim(): Dispose {
      const stops = [
        attitude.hold('smooth'),
        ticker.onTick(showSight),
        attitude.onAttitude(({ sightMagDeg }) => {
          const monoMs = clock.monoMs();
          glimpses =
            sightMagDeg === null
              ? []
              : [...recentGlimpses(glimpses, monoMs), { monoMs, magDeg: sightMagDeg }];
          showSight();
        }),
      ];
      return () => {
        for (const stop of stops) stop();
        setState({ sight: null });
      };
    },

    /** Saves the sight at once; a label can follow. */
    take(): void {
      const { taken } = getState();
      const sight = sightOf(glimpses, clock.monoMs());
      if (!sight) {
        notify({ text: t('compass.bearings.noReading'), tone: 'warning' });
      } else if (taken.length >= MAX_BEARINGS) {
        notify({ text: t('compass.bearings.full', { max: MAX_BEARINGS }), tone: 'warning' });
      } else {
        setState({ taken: [bearingOf(sight.magDeg), ...taken] });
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
