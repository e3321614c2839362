import type { Cell } from '../../domain/chartCache/cells';
import { evict } from '../../domain/chartCache/eviction';
import {
  BYTES_PER_MB,
  ledgerSchema,
  markViewed,
  MAX_CELLS,
  reconcile,
  type Ledger,
} from '../../domain/chartCache/ledger';
import { pinnedBytes, pinnedCells } from '../../domain/chartCache/pins';
import { t } from '../../i18n';
import { createSerialQueue } from '../serialQueue';
import type { ServiceContext } from '../serviceContext';

const getRequiredCells = ({ viewed, pins }: Ledger) => new Set([...viewed, ...pinnedCells(pins)]);

/** The chart locker: keeps the ledger within the limit, and the packs in step with the ledger. */
export function createLocker({
  adapters: { clock, files, packs },
  stores,
  persistence,
  logger,
  notify,
  isStopped,
}: ServiceContext) {
  const { getState, setState } = persistence.persistStore(stores.chartCache, {
    key: 'charts/ledger.json',
    version: 1,
    schema: ledgerSchema,
    storage: { get: files.read, set: files.write },
  });
  let inView: Cell[] = [];
  let inStep = false;
  /** Cells with an interrupted download. Their packs use disk space but are not in the ledger. */
  let partialCells: Cell[] = [];
  const packQueue = createSerialQueue();

  const limitBytes = () => stores.settings.getState().cacheLimitMb * BYTES_PER_MB;

  function enqueueRemoval(operation: string, removeData: () => Promise<void>): void {
    void packQueue.add(async () => {
      // An idle queue starts a task synchronously, before the caller has updated the store.
      await Promise.resolve();
      try {
        await removeData();
      } catch (error) {
        logger.logError('chart', operation, error);
        inStep = false;
        notify({ text: t('offline.removeFailed'), tone: 'warning' });
      }
    });
  }

  function remove(cells: Cell[]): void {
    if (cells.length === 0) return;
    enqueueRemoval('remove packs', () =>
      packs.remove(cells.filter((cell) => !getState().packs[cell])),
    );
  }

  function removeUnusedPartialPacks(): void {
    if (partialCells.length === 0) return;
    const requiredCells = getRequiredCells(getState());
    remove(partialCells.filter((cell) => !requiredCells.has(cell)));
    partialCells = partialCells.filter((cell) => requiredCells.has(cell));
  }

  /** Applies a change, then the limit. A pack that a kill leaves behind is simply found again. */
  function change(changes: Partial<Ledger>): void {
    const asked = { ...getState(), ...changes };
    const { kept, evicted } = evict(asked, limitBytes());
    const lost = inView.filter(
      (cell) => asked.viewed.includes(cell) && !kept.viewed.includes(cell),
    );
    remove(evicted);
    setState({ ...changes, ...kept, crowdedOut: asked.crowdedOut.concat(lost) });
    removeUnusedPartialPacks();
  }

  /** Makes cells the most recently viewed, and asks for those that have no pack. */
  function view(cells: Cell[]): void {
    const { packs: saved, viewed, crowdedOut } = getState();
    const { connected } = stores.device.getState();
    inView = cells;
    if (!crowdedOut.every((cell) => cells.includes(cell)))
      setState({ crowdedOut: crowdedOut.filter((cell) => cells.includes(cell)) });
    // With no network, an area without a pack was blank: nobody has seen it.
    const seen = cells.filter((cell) => saved[cell] || (connected && !crowdedOut.includes(cell)));
    const reordered = markViewed(viewed, seen);
    if (reordered === viewed) return;
    // Viewing takes no room by itself, so the limit can wait for the next pack to arrive.
    const hasRoom = pinnedBytes(getState()) < limitBytes() && reordered.length <= 2 * MAX_CELLS;
    if (hasRoom) setState({ viewed: reordered });
    else change({ viewed: reordered });
  }

  async function takeInventory(): Promise<void> {
    if (inStep) return;
    const stored = await packs.list().catch(logger.createErrorHandler('chart', 'list packs'));
    if (!stored || isStopped()) return;
    const ledger = getState();
    inStep = true;
    partialCells = stored.filter((pack) => !pack.complete).map((pack) => pack.cell);
    change(reconcile(ledger, getRequiredCells(ledger), stored, clock.nowMs()));
  }

  /** Resolves once the ledger has been checked against the packs, and all removals are done. */
  async function tidy(): Promise<void> {
    await packQueue.add(takeInventory);
    await packQueue.onIdle();
  }

  return {
    limitBytes,
    change,
    view,
    tidy,
    async clear(): Promise<void> {
      await tidy();
      change({ viewed: [] });
      enqueueRemoval('clear ambient cache', packs.clearAmbient);
      await tidy();
    },
  };
}

export type Locker = ReturnType<typeof createLocker>;
