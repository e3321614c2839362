import { backlog } from '../../domain/chartCache/backlog';
import type { Cell } from '../../domain/chartCache/cells';
import type { Packs } from '../../domain/chartCache/ledger';
import { pinProgress } from '../../domain/chartCache/pins';
import { t } from '../../i18n';
import type { Downloaded } from '../../ports/packs';
import type { Dispose } from '../../ports/dispose';
import type { ServiceContext } from '../serviceContext';
import type { Locker } from './locker';
import type { Reach } from './reach';

/** Mapbox reports progress by whole bundles, so on a slow link a healthy download is long silent. */
const SILENCE_MS = { askServer: 20_000, giveUp: 300_000 };
const REST_MS = { first: 2000, longest: 300_000 };
const FAILURES_BEFORE_WARNING = 3;

/** Works through the backlog, one pack at a time. */
export function createDownloads(
  { adapters: { clock, packs }, stores, logger, notify, isStopped }: ServiceContext,
  locker: Locker,
  reach: Reach,
) {
  const { getState, setState } = stores.chartCache;
  /** Oldest failure first. They wait behind all others, so one bad cell holds nothing up. */
  const failed = new Set<Cell>();
  let failuresInARow = 0;
  let current: { cell: Cell; abort: AbortController; dropped: boolean } | null = null;
  let cancelRest: Dispose | null = null;

  const waiting = () => backlog(getState(), locker.limitBytes(), clock.nowMs());

  async function fetchPack(cell: Cell, abort: AbortController): Promise<Downloaded | null> {
    let heardAtMonoMs = clock.monoMs();
    const stopListening = clock.every(SILENCE_MS.askServer, () => {
      const silentMs = clock.monoMs() - heardAtMonoMs;
      if (silentMs >= SILENCE_MS.giveUp) abort.abort();
      else if (silentMs >= SILENCE_MS.askServer) void reach.check();
    });
    const onProgress = () => void (heardAtMonoMs = clock.monoMs());

    await locker.tidy();
    const downloaded = await packs
      .download(cell, { signal: abort.signal, onProgress })
      .catch((error: unknown) => {
        logger.logError('chart', 'download pack', error);
        return null;
      });
    stopListening();
    return downloaded;
  }

  function enter(cell: Cell, { sizeBytes, fetched }: Downloaded): void {
    const { packs: saved } = getState();
    const old = saved[cell];
    const checkedAtMs = clock.nowMs();
    const fetchedAtMs = old && !fetched ? old.fetchedAtMs : checkedAtMs;
    failed.delete(cell);
    failuresInARow = 0;
    locker.change({ packs: { ...saved, [cell]: { sizeBytes, fetchedAtMs, checkedAtMs } } });
    announceFinishedPins(saved);
  }

  function announceFinishedPins(before: Packs): void {
    const { packs: saved, pins, offered } = getState();
    // While an area is on offer, the list of kept areas is on screen and shows it.
    for (const pin of offered ? [] : pins) {
      if (pinProgress(before, pin).share < 1 && pinProgress(saved, pin).share === 1)
        notify({ text: t('offline.pins.done', { name: pin.name }), tone: 'good' });
    }
  }

  async function noteFailure(cell: Cell): Promise<void> {
    await reach.check();
    if (isStopped() || getState().reach !== 'online') return;
    failed.delete(cell);
    failed.add(cell);
    cancelRest = clock.after(Math.min(REST_MS.longest, REST_MS.first * 2 ** failuresInARow), hurry);
    failuresInARow += 1;
    if (failuresInARow === FAILURES_BEFORE_WARNING)
      notify({ text: t('offline.saveFailed'), tone: 'warning' });
  }

  async function run(cell: Cell): Promise<void> {
    const job = (current = { cell, abort: new AbortController(), dropped: false });
    const downloaded = await fetchPack(cell, job.abort);
    if (isStopped()) return;
    if (downloaded) enter(cell, downloaded);
    else if (!job.dropped) await noteFailure(cell);
    current = null;
    proceed();
  }

  /** Starts the next download, or drops the present one if it is no longer wanted or possible. */
  function proceed(): void {
    const cells = getState().reach === 'online' && !isStopped() ? waiting() : [];
    if (current) {
      current.dropped ||= !cells.includes(current.cell);
      if (current.dropped) current.abort.abort();
      return;
    }
    const next =
      cells.find((cell) => !failed.has(cell)) ?? [...failed].find((cell) => cells.includes(cell));
    const failing = next !== undefined && failuresInARow >= FAILURES_BEFORE_WARNING;
    if (failing !== getState().failing) setState({ failing });
    if (next && !cancelRest) void run(next);
  }

  /** Proceeds without waiting out the rest that follows a failure. */
  function hurry(): void {
    cancelRest?.();
    cancelRest = null;
    proceed();
  }

  return {
    proceed,
    hurry,
    hasBacklog: () => waiting().length > 0,
    stop(): void {
      cancelRest?.();
      current?.abort.abort();
    },
  };
}
