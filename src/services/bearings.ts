import { v4 as uuid } from 'uuid';

import { trueFromMagnetic } from '../domain/angles';
import { isLinkedBearing, MAX_BEARINGS, type Bearing, type BearingTarget } from '../domain/bearing';
import { addPlottedBearing, createBearingPlot, isPlotExpired } from '../domain/bearingPlot';
import {
  computeSight,
  getRecentSamples,
  type Sight,
  type SightSample,
} from '../domain/bearingSight';
import { boundsAround } from '../domain/chart/bounds';
import { earthField } from '../domain/variation';
import { t } from '../i18n';
import type { Dispose } from '../ports/dispose';
import type { Notice } from '../store/noticeStore';
import { getGoodFix } from '../store/positionSelectors';
import type { Attitude } from './attitude';
import { fitChartToBounds } from './chartFit';
import type { FeatureContext } from './featureContext';

const PUBLISH_INTERVAL_MS = 200;
const FIX_VIEW_RADIUS_M = 200;

export function createBearings(context: FeatureContext, attitude: Attitude) {
  const { stores, ticker, notify, dismissNotice, subscribeToSelector, addCleanup } = context;
  const { clock, haptics } = context.adapters;
  const { getState, setState } = stores.bearings;
  let samples: SightSample[] = [];
  let publishedMs = -Infinity;
  let lastRemoval: { notice: Notice; bearings: Bearing[] } | null = null;

  function publishSight(): void {
    if (clock.monoMs() - publishedMs < PUBLISH_INTERVAL_MS) return;
    publishedMs = clock.monoMs();
    setState({ sight: computeSight(samples, publishedMs) });
  }

  /** A position line must not depend on GPS, so automatic variation is that at the target. */
  function linkTarget(target: BearingTarget, magDeg: number): Bearing['object'] {
    const variationDeg =
      stores.settings.getState().variationDeg ?? earthField(target, clock.nowMs()).variationDeg;
    return { ...target, trueDeg: trueFromMagnetic(magDeg, variationDeg) };
  }

  function createBearing({ magDeg, steadiness }: Sight): Bearing {
    const fix = getGoodFix(stores.position.getState());
    const { variationDeg } = stores.attitude.getState();
    const { target } = getState();
    const isTrueReference =
      stores.settings.getState().headingRef === 'true' && variationDeg !== null;
    return {
      id: uuid(),
      takenAt: new Date(clock.nowMs()).toISOString(),
      bearingDeg: isTrueReference ? trueFromMagnetic(magDeg, variationDeg) : magDeg,
      reference: isTrueReference ? 'true' : 'magnetic',
      lat: fix?.lat ?? null,
      lon: fix?.lon ?? null,
      label: null,
      isDisturbed: steadiness === 'disturbed',
      ...(target && { object: linkTarget(target, magDeg) }),
    };
  }

  function addBearing(bearing: Bearing): void {
    const { taken, plot, plottedIds } = getState();
    setState({
      taken: [bearing, ...taken],
      plottedIds: isLinkedBearing(bearing)
        ? addPlottedBearing(plot?.bearings ?? [], bearing).map(({ id }) => id)
        : plottedIds,
      target: null,
    });
  }

  const clearPlot = (): void => setState({ plottedIds: [] });

  function clearPlotIfExpired(): void {
    const { plot } = getState();
    if (plot && isPlotExpired(plot, clock.nowMs())) clearPlot();
  }

  function updatePlot(): void {
    const { taken, plottedIds } = getState();
    const plotted = plottedIds.flatMap((id) => taken.find((bearing) => bearing.id === id) ?? []);
    setState({ plot: createBearingPlot(plotted.filter(isLinkedBearing)) });
    clearPlotIfExpired();
  }

  function restoreBearings(bearings: Bearing[]): void {
    const byId = new Map(
      [...bearings, ...getState().taken].map((bearing) => [bearing.id, bearing]),
    );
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
      action: { label: t('common.undo'), run: () => restoreBearings(removed) },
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
        samples = [];
        setState({ sight: null });
      };
    },

    /** Links the next bearing, and only that one, to `target`. */
    setTarget: (target: BearingTarget | null): void => setState({ target }),

    /** Saves the sight at once; a label can follow. Returns whether it was saved. */
    take(): boolean {
      const sight = computeSight(samples, clock.monoMs());
      if (!sight) {
        notify({ text: t('compass.bearings.noReading'), tone: 'warning' });
        return false;
      }
      if (getState().taken.length >= MAX_BEARINGS) {
        notify({ text: t('compass.bearings.full', { max: MAX_BEARINGS }), tone: 'warning' });
        return false;
      }
      addBearing(createBearing(sight));
      haptics.tap();
      return true;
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

    /** Takes the position lines off the chart. Their bearings stay in the list. */
    clearPlot,

    fitChartToFix(): void {
      const fix = getState().plot?.fix;
      if (!fix) return;
      const corners = fix.triangle?.corners ?? [];
      fitChartToBounds(stores, boundsAround(fix.position, FIX_VIEW_RADIUS_M, ...corners));
    },

    start(): void {
      subscribeToSelector(stores.bearings, ({ plottedIds }) => plottedIds, updatePlot);
      subscribeToSelector(stores.bearings, ({ taken }) => taken, updatePlot);
      addCleanup(ticker.onTick(clearPlotIfExpired));
    },
  };
}
