import { v4 as uuid } from 'uuid';

import type { FeedFix } from '../../domain/fix/fix';
import { isBeforeLongGap, LONG_GAP_MS } from '../../domain/track/gaps';
import { getDurationS, type Track } from '../../domain/track/track';
import { lacksLocation } from '../../store/permissionsStore';
import type { FeatureContext } from '../featureContext';
import type { PointsFiles } from './pointsFiles';
import { createRecordingSession, type RecordingSession } from './recordingSession';
import { createTrackFile, getDefaultName } from './trackFile';
import type { TrackRepository } from './trackRepository';

interface ResumeOptions {
  /** The user undid Stop. */
  isUndo?: boolean;
  /** The previous run stopped the track, but could not save that. */
  wasStopped?: boolean;
  /** The previous run ended with points in memory. */
  hasLostPoints?: boolean;
}

/** Starts, stops and resumes the recording, and publishes its state. */
export function createRecorder(
  context: FeatureContext,
  pointsFiles: PointsFiles,
  repository: TrackRepository,
) {
  const { stores, feed, ticker, backgroundTasks, subscribeToSelector, addCleanup } = context;
  const { clock } = context.adapters;
  const { getState, setState } = stores.tracks;
  let current: RecordingSession | null = null;

  const getIsoTime = () => new Date(clock.nowMs()).toISOString();

  function openSession(id: string, startedAt?: string): RecordingSession {
    backgroundTasks.setActive('track', true);
    current = createRecordingSession(context, createTrackFile(pointsFiles, id), startedAt);
    return current;
  }

  function closeSession(track: Track): void {
    current = null;
    repository.putEntries([track]);
    setState({ recording: null, line: null, underWay: false, longGap: null });
    backgroundTasks.setActive('track', false);
  }

  function publishState(): void {
    if (!current?.isWriting()) return;
    const { getLine, getLongGap } = current.file.getAggregator();
    setState({ recording: current.file.getIndexEntry(), line: getLine(), longGap: getLongGap() });
  }

  function handleFix(fix: FeedFix): void {
    if (!current) return;
    if (current.addFix(fix)) publishState();
    const underWay = current.isUnderWay();
    if (underWay !== getState().underWay) setState({ underWay });
  }

  function startNewTrack(): void {
    const session = openSession(uuid());
    const startedAt = getIsoTime();
    session.file.writeHeader({ startedAt, name: getDefaultName(startedAt) });
    session.startWriting(null);
    repository.putEntries([session.file.getIndexEntry()]);
    publishState();
    const { fix, live } = stores.position.getState();
    if (live && fix?.quality === 'good') handleFix(fix);
  }

  function stopRecording(): void {
    const { recording } = getState();
    const endedAt = getIsoTime();
    if (!current || !recording) return;
    // While the file is being read, `loadSession` writes the end afterwards.
    if (!current.isWriting()) return closeSession({ ...recording, state: 'done', endedAt });
    current.writeEnd(endedAt);
    closeSession(current.file.getIndexEntry());
  }

  function continueFile(session: RecordingSession, listed: Track, options: ResumeOptions): void {
    const { file } = session;
    const segmentEnd = file.closeSegment();
    const lastSeenAt = segmentEnd?.lastSeen.t;
    if (options.hasLostPoints && segmentEnd) file.appendEntries([{ hasLostPoints: true }]);
    if (options.wasStopped)
      return file.appendEntries([{ endedAt: lastSeenAt ?? listed.startedAt }]);
    if (!options.isUndo && lastSeenAt && clock.nowMs() - Date.parse(lastSeenAt) >= LONG_GAP_MS) {
      file.appendEntries([{ longGapAt: lastSeenAt }]);
    }
    session.startWriting(segmentEnd);
    if (listed.endedAt) session.writeEnd(listed.endedAt);
  }

  async function loadSession(session: RecordingSession, track: Track, options: ResumeOptions) {
    const { file } = session;
    await file.loadFile(track.trim).catch((error: unknown) => {
      // What follows must not be lost with the unreadable file, so it goes into a new track.
      if (current === session) {
        stopRecording();
        startNewTrack();
      }
      throw error;
    });

    // Meanwhile the track may have been renamed, stopped or deleted.
    const listed = repository.findEntry(track.id);
    if (!listed) return;
    if (options.wasStopped && file.getIndexEntry().sizeBytes === 0) {
      if (current === session) stopRecording();
      return;
    }
    const { metadata } = file.getAggregator();
    file.writeHeader(listed);
    if (options.isUndo) file.appendEntries([{ endedAt: null }]);
    if (!metadata.endedAt) continueFile(session, listed, options);

    if (current === session && metadata.endedAt) return closeSession(file.getIndexEntry());
    if (metadata.endedAt || metadata.hasLostPoints) repository.putEntries([file.getIndexEntry()]);
    publishState();
  }

  /** Fixes are buffered from now on, while `options` and the file are read. */
  function resumeTrack(track: Track, options: ResumeOptions | Promise<ResumeOptions>): void {
    const session = openSession(track.id, track.startedAt);
    setState({ recording: track });
    void repository.enqueueTask('unreadable', async () =>
      loadSession(session, track, await options),
    );
  }

  return {
    startRecording(): void {
      if (!current && !lacksLocation(stores.permissions.getState())) startNewTrack();
    },

    stopRecording,

    undoStop(id: string): void {
      const listed = repository.findEntry(id);
      // Points appended after a trimmed end would not be part of the track.
      if (current || !listed || typeof listed.trim?.toIndex === 'number') return;
      const track: Track = { ...listed, state: 'recording', endedAt: null };
      repository.putEntries([track]);
      resumeTrack(track, { isUndo: true });
    },

    continueAfterGap(): void {
      if (!current || !getState().longGap) return;
      current.file.appendEntries([{ longGapAt: null }]);
      publishState();
    },

    /** Ends the track where the long gap began, and trims whatever was recorded since. */
    finishBeforeGap(): void {
      const { longGap, line, recording } = getState();
      if (!current || !longGap || !recording) return;
      const { file } = current;
      const trim = { ...file.getAggregator().getTrim(), toIndex: longGap.lastIndex };
      const hasLaterPoints = line?.recent.at(-1)?.index !== longGap.lastIndex;
      // The trim can be removed, so the file's own end must follow the points that it hides.
      const end = hasLaterPoints
        ? { endedAt: getIsoTime(), trim }
        : { endedAt: longGap.lastSeenAt };
      file.appendEntries([{ longGapAt: null, ...end }]);
      // A size of 0 makes the next start rebuild the entry, should the app be killed first.
      const track = { ...file.getIndexEntry(), sizeBytes: 0 };
      // The rebuild takes time and can fail, so what an export reads is trimmed at once.
      const trimmedFields = {
        trim,
        endedAt: longGap.lastSeenAt,
        durationS: getDurationS(recording, Date.parse(longGap.lastSeenAt)),
        points: Math.max(0, trim.toIndex + 1 - trim.fromIndex),
        waypoints: track.waypoints.filter(({ at }) => isBeforeLongGap(at, longGap.lastSeenAt)),
      };
      closeSession({ ...track, ...(hasLaterPoints && trimmedFields) });
      void repository.refreshEntry(track.id);
    },

    /** The recording so far, without reading its file. */
    getDrawing: (id: string) =>
      getState().recording?.id === id && current?.isWriting()
        ? current.file.getAggregator().getDrawing()
        : null,

    renameRecording(track: Track): void {
      setState({ recording: track });
      if (current?.isWriting()) current.file.writeHeader(track);
      publishState();
    },

    start(options: Promise<ResumeOptions>): void {
      const unfinished = getState().tracks.find(({ state }) => state === 'recording');
      if (unfinished) resumeTrack(unfinished, options);
      addCleanup(feed.onGoodFix(handleFix));
      addCleanup(
        ticker.onTick(() => {
          if (current?.writeClockStep()) publishState();
        }),
      );
      subscribeToSelector(
        stores.mob,
        ({ events }) => events,
        () => {
          current?.writeMobMarks();
          publishState();
        },
      );
    },
  };
}
