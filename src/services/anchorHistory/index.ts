import type { Anchorage } from '../../domain/anchor/anchorage';
import { prependToTrail, type TrailPoint } from '../../domain/anchor/trail';
import { t } from '../../i18n';
import { getBoatAlarmSubject, getSwingArea, getWatchStateKey } from '../../store/anchorStore';
import { subscribeToCoarseExcursions } from '../anchor/coarseExcursions';
import { createBoatPosition } from '../anchor/positionTracker';
import type { FeatureContext } from '../featureContext';
import { createAnchorageArchiver } from './anchorageArchiver';
import { createAnchorageJournal, listJournalIds } from './anchorageJournal';
import { createAnchorageRecorder, type AnchorageRecorder } from './anchorageRecorder';
import { createAnchorageRepository } from './anchorageRepository';
import { subscribeToGoodPositions } from './goodPositions';

/** Records each watch from Arm to Disarm. It only reads the watch, so it cannot delay its alarm. */
export function createAnchorHistory(context: FeatureContext) {
  const { adapters, stores, ticker, logger, addCleanup } = context;
  const { clock } = adapters;
  const repository = createAnchorageRepository(context);
  const archiver = createAnchorageArchiver(context, repository);
  let recorder: AnchorageRecorder | null = null;

  function createRecorder(): AnchorageRecorder | null {
    const anchor = stores.anchor.getState();
    const area = getSwingArea(anchor);
    if (!area || !anchor.watch?.armedAt) return null;
    const anchorId = anchor.watch.id;
    const startedAtMs = Date.parse(anchor.watch.armedAt);
    const id = `${startedAtMs}-${anchorId}`;
    return createAnchorageRecorder(context, { id, anchorId, startedAtMs, area });
  }

  async function finishRecording({ journal, stopRecording }: AnchorageRecorder): Promise<void> {
    try {
      stopRecording();
      const endedAnchorage = await journal.readParts();
      if (!recorder) stores.anchorHistory.setState({ endedAnchorage });
      await archiver.archiveWatch({ journal, anchorage: endedAnchorage });
    } catch (error) {
      logger.logError('storage', 'read anchor journal', error);
      context.notify({ text: t('anchorHistory.saveFailed'), tone: 'warning' });
    }
  }

  async function archiveLeftoverJournals(): Promise<void> {
    const resumedId = recorder?.id;
    for (const id of await listJournalIds(context)) {
      if (id === resumedId || id === recorder?.id) continue;
      const journal = createAnchorageJournal(context, id);
      await journal
        .readParts()
        .then((anchorage) => archiver.archiveWatch({ journal, anchorage }))
        .catch(logger.createErrorHandler('storage', 'read anchor journal'));
    }
  }

  async function readStoredTrail(anchorId: string): Promise<TrailPoint[]> {
    const { recentTrail, savedPosition, watch } = stores.anchor.getState();
    if (recorder) return recorder.resumeRecording(recentTrail, savedPosition, watch?.maxDistM ?? 0);
    const summaries = await repository.listAnchorages();
    const latest = summaries.find((summary) => summary.anchorId === anchorId);
    return (latest && (await repository.readAnchorage(latest.id))?.samples) ?? [];
  }

  async function resumeStoredAnchor(): Promise<void> {
    const anchorId = stores.anchor.getState().watch?.id;
    if (!anchorId) return;
    const storedPoints = await readStoredTrail(anchorId);
    const { watch, trail } = stores.anchor.getState();
    if (watch?.id !== anchorId) return;
    stores.anchor.setState({ trail: prependToTrail(trail, storedPoints, clock.nowMs()) });
  }

  function recordArea(): void {
    const area = getSwingArea(stores.anchor.getState());
    if (area) recorder?.recordArea(area);
  }

  function handleArmedChange(): void {
    const previousRecorder = recorder;
    recorder = createRecorder();
    if (previousRecorder) void finishRecording(previousRecorder);
    if (recorder) dismissSummary();
    recordArea();
  }

  function recordWatchState(): void {
    const anchor = stores.anchor.getState();
    const state = anchor.watch?.state;
    const cause = getBoatAlarmSubject(anchor);
    const wallMs = clock.nowMs();
    if (state === 'acknowledged') recorder?.recordEvent({ type: 'acknowledged', wallMs });
    if (state === 'alarm' && cause) recorder?.recordEvent({ type: 'alarm', wallMs, cause });
  }

  /** An exception in `listener` is logged, so that it cannot reach the watch that set the store. */
  function onAnchorChange(
    selector: (anchor: ReturnType<typeof stores.anchor.getState>) => unknown,
    listener: () => void,
  ): void {
    let isInitialCall = true;
    context.subscribeToSelector(stores.anchor, selector, () => {
      try {
        if (!isInitialCall) listener();
      } catch (error) {
        logger.logError('storage', 'record anchor event', error);
      }
      isInitialCall = false;
    });
  }

  const dismissSummary = (): void => stores.anchorHistory.setState({ endedAnchorage: null });

  return {
    ...repository,
    dismissSummary,

    /** The running watch so far. Null unless armed. */
    readCurrentAnchorage: async (): Promise<Anchorage | null> => recorder?.readAnchorage() ?? null,

    /** Start it before the anchor watch, which may ring as it resumes. It waits for no file. */
    start(): void {
      recorder = createRecorder();
      resumeStoredAnchor().catch(logger.createErrorHandler('storage', 'resume anchor journal'));
      archiveLeftoverJournals().catch(logger.createErrorHandler('storage', 'list anchor journals'));
      onAnchorChange(({ watch }) => watch?.armedAt ?? null, handleArmedChange);
      onAnchorChange((anchor) => JSON.stringify(getSwingArea(anchor)), recordArea);
      onAnchorChange(getWatchStateKey, recordWatchState);
      addCleanup(subscribeToGoodPositions(context, (position) => recorder?.recordFix(position)));
      addCleanup(
        subscribeToCoarseExcursions(context, (fix) =>
          recorder?.recordCoarseFix(createBoatPosition(fix, clock)),
        ),
      );
      addCleanup(ticker.onTick(() => recorder?.handleTick()));
      addCleanup(ticker.onTick(archiver.handleTick));
    },
  };
}
