import type { Cell } from '../../domain/chartCache/cells';
import { evict } from '../../domain/chartCache/eviction';
import { BYTES_PER_MB, ledgerSchema, reconcile, type Ledger } from '../../domain/chartCache/ledger';
import { pinnedCells } from '../../domain/chartCache/pins';
import { t } from '../../i18n';
import type { Base } from '../base';

/** The chart locker: keeps the ledger within the limit, and the packs in step with the ledger. */
export function createLocker({
  adapters: { clock, files, packs },
  stores,
  records,
  notify,
  isStopped,
}: Base) {
  const { getState, setState } = records.keep(stores.chartCache, {
    key: 'charts/ledger.json',
    version: 1,
    schema: ledgerSchema,
    storage: { get: files.read, set: files.write },
  });
  let inStep = false;
  let chores = Promise.resolve();

  const limitBytes = () => stores.settings.getState().cacheLimitMb * BYTES_PER_MB;

  function reportFailedRemoval(): void {
    inStep = false;
    notify({ text: t('offline.removeFailed'), tone: 'warning' });
  }

  function remove(cells: Cell[]): void {
    if (cells.length === 0) return;
    chores = chores
      .then(() => packs.remove(cells.filter((cell) => !getState().packs[cell])))
      .catch(reportFailedRemoval);
  }

  /** Gives the cells that had to go. A pack that a kill leaves behind is simply found again. */
  function change(changes: Partial<Ledger> = {}): Cell[] {
    const before = getState();
    const { kept, evicted } = evict({ ...before, ...changes }, limitBytes());
    const same =
      kept.viewed.length === before.viewed.length &&
      kept.viewed.every((cell, i) => cell === before.viewed[i]);
    remove(evicted);
    setState({ ...changes, ...kept, viewed: same ? before.viewed : kept.viewed });
    return evicted;
  }

  async function takeInventory(): Promise<void> {
    if (inStep) return;
    const stored = await packs.list().catch(() => null);
    if (!stored || isStopped()) return;
    const ledger = getState();
    const wanted = new Set([...ledger.viewed, ...pinnedCells(ledger.pins)]);
    inStep = true;
    remove(stored.flatMap(({ cell, complete }) => (complete || wanted.has(cell) ? [] : [cell])));
    change(reconcile(ledger, wanted, stored, clock.nowMs()));
  }

  /** Resolves once the ledger has been checked against the packs, and all removals are done. */
  const tidy = () => (chores = chores.then(takeInventory)).then(() => chores);

  return {
    limitBytes,
    change,
    tidy,
    async clear(): Promise<void> {
      await tidy();
      change({ viewed: [] });
      await (chores = chores.then(packs.clearAmbient).catch(reportFailedRemoval));
    },
  };
}

export type Locker = ReturnType<typeof createLocker>;
