import { boundsOf } from '../../domain/chart/bounds';
import { fromMercator, toMercator } from '../../domain/chart/mercator';
import { createDetailedLineBuilder, type DetailedLine } from '../../domain/track/detailedLine';
import { selectPolylines } from '../../domain/track/lineWindow';
import { getPointsFilePath } from '../../domain/track/pointsFile';
import { isSameTrim, type Track } from '../../domain/track/track';
import { t } from '../../i18n';
import { followedMob } from '../../store/mobStore';
import { CLEAR_SIDE_PX, fitChartToBounds } from '../chartFit';
import type { ServiceContext } from '../serviceContext';
import type { PointsFiles } from './pointsFiles';

const hasSamePoints = (first: Track | null, second: Track | null): boolean =>
  first?.id === second?.id &&
  first?.points === second?.points &&
  isSameTrim(first?.trim, second?.trim);

/** The one finished track that is drawn on the live chart. */
export function createShownTrack(context: ServiceContext, pointsFiles: PointsFiles) {
  const { stores, logger, notify, subscribeToSelector, isStopped } = context;
  const { getState, setState } = stores.shownTrack;
  let loading = Promise.resolve();

  const hideFromChart = (): void => stores.chart.setState({ shownTrackId: undefined });

  async function loadLine(track: Track): Promise<void> {
    const isCurrent = () => !isStopped() && hasSamePoints(track, getState().track);
    const builder = createDetailedLineBuilder(track.trim);
    try {
      await pointsFiles.readEntries(getPointsFilePath(track.id), builder.addEntries);
    } catch (error) {
      logger.logError('tracks', 'read shown track', error);
      if (isCurrent()) reportFailure('unreadable');
      return;
    }
    if (!isCurrent()) return;
    const line = builder.finishLine();
    if (line.length === 0) reportFailure('noLine');
    else setState({ line });
  }

  function reportFailure(errorCode: 'unreadable' | 'noLine'): void {
    hideFromChart();
    notify({ text: t(`plots.track.${errorCode}`), tone: 'warning' });
  }

  function updateTrack(): void {
    const { shownTrackId } = stores.chart.getState();
    const { tracks } = stores.tracks.getState();
    const track = tracks.find(({ id, state }) => id === shownTrackId && state === 'done') ?? null;
    if (hasSamePoints(track, getState().track)) return setState({ track });
    setState({ track, line: null });
    if (track) loading = loadLine(track);
    else hideFromChart();
  }

  function isLineInView(line: DetailedLine): boolean {
    const { pannedTo, zoom } = stores.chart.getState();
    const { fix, lastKnown } = stores.position.getState();
    const center = pannedTo ?? fix ?? lastKnown;
    if (!center) return false;
    const window = { ...toMercator(center), zoom, halfSidePx: CLEAR_SIDE_PX / 2 };
    return selectPolylines(line, window).length > 0;
  }

  return {
    /** Replaces any other shown track. The chart moves only if the track would be out of view. */
    async showOnChart(id: string): Promise<void> {
      stores.chart.setState({ shownTrackId: id, pick: null });
      await loading;
      const { track, line } = getState();
      if (track?.id !== id || !line || followedMob(stores.mob.getState())) return;
      const bounds = boundsOf(line.flatMap(({ box }) => [box.min, box.max].map(fromMercator)));
      if (bounds && !isLineInView(line)) fitChartToBounds(stores, bounds);
    },

    hideFromChart,
    waitUntilLoaded: () => loading,

    start(): void {
      subscribeToSelector(stores.chart, ({ shownTrackId }) => shownTrackId, updateTrack);
      subscribeToSelector(stores.tracks, ({ tracks }) => tracks, updateTrack);
    },
  };
}
