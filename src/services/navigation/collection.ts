import { v4 as uuid } from 'uuid';
import * as z from 'zod/mini';
import type { StoreApi } from 'zustand/vanilla';

import {
  NAVIGATION_DIRECTORY,
  type ItemIdentity,
  type SavedItem,
  type SavedItemDraft,
} from '../../domain/navigation/waypoint';
import { t } from '../../i18n';
import { shortenName } from '../../presentation/navigation';
import { formatCount } from '../../presentation/numbers';
import type { CollectionState } from '../../store/collectionStore';
import type { ServiceContext } from '../serviceContext';

interface CollectionFormat<Item, Draft> {
  name: 'waypoints' | 'routes';
  itemSchema: z.ZodMiniType<Item>;
  createItem(draft: Draft, identity: ItemIdentity): Item;
  getContentKey(item: Item): string;
  /** What counts toward `maxSize`. */
  getSize(items: Item[]): number;
  maxSize: number;
}

export type BulkAddResult<Item> =
  | { status: 'added'; added: Item[]; duplicateCount: number }
  | { status: 'limitExceeded' | 'writeFailed' };

/** Saved items of one kind, kept in one file because they can outgrow the key-value storage. */
export function createCollection<Draft extends SavedItemDraft, Item extends SavedItem & Draft>(
  { adapters: { clock, files }, persistence, stores, notify }: ServiceContext,
  store: StoreApi<CollectionState<Item>>,
  format: CollectionFormat<Item, Draft>,
) {
  const key = `${NAVIGATION_DIRECTORY}/${format.name}.json`;
  const getItems = () => store.getState().items;
  let loading: Promise<void> | undefined;

  async function loadItems(): Promise<void> {
    const schema = z.object({ items: z.array(format.itemSchema) });
    const storage = { get: files.read, set: files.write };
    persistence.persistStore(store, { key, version: 1, schema, storage });
    await persistence.waitUntilLoaded();
    store.setState({ isLoaded: true });
  }

  const waitUntilLoaded = (): Promise<void> => (loading ??= loadItems());

  const createItem = (draft: Draft): Item =>
    format.createItem(draft, {
      id: draft.id ?? uuid(),
      createdAt: draft.createdAt ?? new Date(clock.nowMs()).toISOString(),
    });

  /** Returns false, and changes nothing, if the result would exceed `maxSize`. */
  function appendItems(added: Item[]): boolean {
    const items = getItems().concat(added);
    if (format.getSize(items) > format.maxSize) return false;
    store.setState({ items });
    return true;
  }

  function discardItems(discarded: Item[]): void {
    const ids = new Set(discarded.map(({ id }) => id));
    store.setState({ items: getItems().filter(({ id }) => !ids.has(id)) });
  }

  function excludeStoredItems(items: Item[]): Item[] {
    const ids = new Set(getItems().map(({ id }) => id));
    const contentKeys = new Set(getItems().map(format.getContentKey));
    const distinctItems = [...new Map(items.map((item) => [item.id, item])).values()];
    return distinctItems.filter(
      (item) => !ids.has(item.id) && !contentKeys.has(format.getContentKey(item)),
    );
  }

  function restoreItem(item: Item, index: number): void {
    const others = getItems().filter(({ id }) => id !== item.id);
    store.setState({ items: [...others.slice(0, index), item, ...others.slice(index)] });
  }

  function notifyLimitExceeded(): void {
    notify({
      text: t(`${format.name}.full`, { max: formatCount(format.maxSize) }),
      tone: 'warning',
    });
  }

  return {
    /** Await this before reading the store outside a view. */
    waitUntilLoaded,

    /** Writes the items now, and says in a toast whether that succeeded. */
    async confirmSaved(successText: string): Promise<void> {
      const isSaved = await persistence.rewriteRecord(key);
      notify(
        isSaved
          ? { text: successText, tone: 'good' }
          : { text: t('common.storage.saveFailed'), tone: 'warning' },
      );
    },

    /** Completes a draft without saving it. */
    createItem,

    /** Resolves to the saved item, or to null if the limit is reached. A failed write is retried. */
    async addItem(draft: Draft): Promise<Item | null> {
      await waitUntilLoaded();
      const item = createItem(draft);
      if (appendItems([item])) return item;
      notifyLimitExceeded();
      return null;
    },

    /**
     * Adds all of `drafts` in one write, or none. A draft is skipped as a duplicate if a stored item
     * has its `id`, or its name and positions.
     */
    async addItems(drafts: Draft[]): Promise<BulkAddResult<Item>> {
      await waitUntilLoaded();
      const added = excludeStoredItems(drafts.map(createItem));
      if (added.length > 0) {
        if (!appendItems(added)) return { status: 'limitExceeded' };
        if (!(await persistence.rewriteRecord(key))) {
          discardItems(added);
          return { status: 'writeFailed' };
        }
      }
      return { status: 'added', added, duplicateCount: drafts.length - added.length };
    },

    /** Rolls back an `addItems` whose larger operation failed. It shows no toast. */
    discardItems,

    /** Returns the changed item, or null if there is no such item or the limit is reached. */
    updateItem(id: string, changes: Partial<Draft>): Item | null {
      const previous = getItems().find((item) => item.id === id);
      if (!previous) return null;
      const updated = format.createItem({ ...previous, ...changes }, previous);
      const items = getItems().map((item) => (item === previous ? updated : item));
      if (format.getSize(items) > format.maxSize) {
        notifyLimitExceeded();
        return null;
      }
      store.setState({ items });
      return updated;
    },

    /** Offers Undo in a toast. */
    deleteItem(id: string): void {
      const index = getItems().findIndex((item) => item.id === id);
      const item = getItems()[index];
      if (!item) return;
      discardItems([item]);
      const message = t(`${format.name}.deleted`, { name: shortenName(item.name) });
      const { activeRoute } = stores.navigation.getState();
      const isFollowed = activeRoute?.sourceId === id && !activeRoute.finish;
      notify({
        text: isFollowed ? t('navigation.continues', { message }) : message,
        action: { label: t('common.undo'), run: () => restoreItem(item, index) },
      });
    },

    start: (): void => void waitUntilLoaded(),
  };
}
