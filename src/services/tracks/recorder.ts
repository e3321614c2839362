import { v4 as uuid } from 'uuid';
import { shallow } from 'zustand/vanilla/shallow';

import { trueFromMagnetic } from '../../domain/angles';
import { STALE_AFTER_MS, type FeedFix } from '../../domain/fix/fix';
import { createTrackFilter } from '../../domain/track/filter';
import { isPoint, type Entry, type SegmentCause } from '../../domain/track/pointsFile';
import { waypointSchema, type Track } from '../../domain/track/track';
import { lacksLocation } from '../../store/permissionsStore';
import type { FeatureContext } from '../featureContext';
import { coverFor, createLogbook, type Logbook } from './logbook';
import type { PointsFiles } from './pointsFiles';
import type { Shelf } from './shelf';

interface Recording {
  book: Logbook;
  filter: ReturnType<typeof createTrackFilter>;
  sinceMonoMs: number;
  sinceWallMs: number;
  /** The ids of MOB points that were marked before the track began. */
  earlierMobs: string[];
  /** What the filter has passed while the file is read after a restart. */
  backlog: Entry[] | null;
}

export function createRecorder(context: FeatureContext, files: PointsFiles, shelf: Shelf) {
  const { adapters, stores, feed, backgroundTasks, subscribeToSelector, addCleanup } = context;
  const { clock } = adapters;
  const { getState, setState } = stores.tracks;
  let current: Recording | null = null;

  const now = () => new Date(clock.nowMs()).toISOString();

  function open(id: string, cause: SegmentCause, startedAt?: string): Recording {
    const { events } = stores.mob.getState();
    backgroundTasks.setActive('track', true);
    return (current = {
      book: createLogbook(files, id),
      filter: createTrackFilter(cause),
      sinceMonoMs: clock.monoMs(),
      sinceWallMs: clock.nowMs(),
      earlierMobs: events.filter(({ at }) => !startedAt || at < startedAt).map((event) => event.id),
      backlog: cause === 'restart' ? [] : null,
    });
  }

  function close(track: Track): void {
    current = null;
    shelf.put(track);
    setState({ recording: null, line: null, underWay: false });
    backgroundTasks.setActive('track', false);
  }

  const show = ({ book }: Recording) =>
    setState({ recording: book.track(), line: book.digest.line() });

  function trueHeadingAt(fix: FeedFix): number | null {
    const { hdgMagDeg, variationDeg } = stores.attitude.getState();
    const late = clock.monoMs() - fix.monoMs > STALE_AFTER_MS;
    return late || hdgMagDeg === null || variationDeg === null
      ? null
      : trueFromMagnetic(hdgMagDeg, variationDeg);
  }

  function predatesRecording(fix: FeedFix, { sinceMonoMs, sinceWallMs }: Recording): boolean {
    // The monotonic clock stops in deep sleep, and wall time can be set back.
    const elapsedMs = Math.max(clock.monoMs() - sinceMonoMs, clock.nowMs() - sinceWallMs);
    return clock.monoMs() - fix.monoMs > elapsedMs + STALE_AFTER_MS;
  }

  function take(fix: FeedFix): void {
    // A receiver may first repeat where it last was, hours ago, or a batch that is already logged.
    if (!current || predatesRecording(fix, current)) return;
    const { book, filter, backlog } = current;
    const entries = filter.take(fix, trueHeadingAt(fix), stores.settings.getState());
    if (filter.isUnderWay() !== getState().underWay) setState({ underWay: filter.isUnderWay() });
    if (backlog) return void backlog.push(...entries);
    book.write(entries);
    if (entries.some(isPoint)) show(current);
  }

  function noteMobs({ book, earlierMobs }: Recording): void {
    const { waypoints } = book.digest.figures();
    for (const event of stores.mob.getState().events) {
      const { data: mob } = waypointSchema.safeParse(event);
      const noted = waypoints.some((waypoint) => shallow(waypoint, mob));
      if (mob && !noted && !earlierMobs.includes(mob.id)) book.write([{ mob }]);
    }
  }

  /** Does nothing while the file is being read: `resume` catches up afterwards. */
  function amend(change: (recording: Recording) => void): void {
    if (!current || current.backlog) return;
    change(current);
    show(current);
  }

  function begin(): void {
    const recording = open(uuid(), 'start');
    recording.book.cover(coverFor(now()));
    shelf.put(recording.book.track());
    show(recording);
    const { fix, live } = stores.position.getState();
    if (fix && live) take(fix);
  }

  function end(): void {
    const { recording } = getState();
    if (!current || !recording) return;
    if (current.backlog) return close({ ...recording, state: 'done', endedAt: now() });
    current.book.end(now());
    close(current.book.track());
  }

  async function resume(recording: Recording, id: string): Promise<void> {
    const { book } = recording;
    await book.load().catch((error: unknown) => {
      // What follows must not be lost with it, so it goes into a new track.
      if (current === recording) {
        end();
        begin();
      }
      throw error;
    });

    // Meanwhile the track may have been renamed, stopped or deleted.
    const listed = shelf.find(id);
    if (!listed) return;
    book.cover(listed);
    if (!book.digest.notes.endedAt) {
      book.writeHeld();
      book.write(recording.backlog ?? []);
      noteMobs(recording);
    }
    if (listed.endedAt) book.end(listed.endedAt);
    recording.backlog = null;

    if (current !== recording) shelf.put(book.track());
    else if (book.digest.notes.endedAt) close(book.track());
    else show(recording);
  }

  return {
    begin(): void {
      if (!current && !lacksLocation(stores.permissions.getState())) begin();
    },

    end,

    /** The recording as far as it has come, without reading its file. */
    draw: (id: string) =>
      getState().recording?.id === id && current && !current.backlog
        ? current.book.digest.drawing()
        : null,

    rename(track: Track): void {
      setState({ recording: track });
      amend(({ book }) => book.cover(track));
    },

    start(): void {
      const unfinished = getState().tracks.find(({ state }) => state === 'recording');
      if (unfinished) {
        const recording = open(unfinished.id, 'restart', unfinished.startedAt);
        setState({ recording: unfinished });
        void shelf.inTurn('unreadable', () => resume(recording, unfinished.id));
      }
      addCleanup(feed.onFix(take));
      subscribeToSelector(
        stores.mob,
        ({ events }) => events,
        () => amend(noteMobs),
      );
    },
  };
}
