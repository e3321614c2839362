import * as z from 'zod/mini';
import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { StoragePort } from '../ports/storage';
import { createSerialQueue } from '../services/serialQueue';

/** How some of a store's fields are persisted: as the JSON `{version, data}` under one key. */
interface RecordFormat<Saved> {
  key: string;
  version: number;
  /** Its keys select the fields. A field that a record lacks takes the store's initial value. */
  schema: z.ZodMiniType<Saved> & { shape: object };
  /** By version: converts that version's data to the next one's. */
  migrations?: Record<number, (data: unknown) => unknown>;
  /** Whether `current` is so close to `saved` that the difference can wait for a later write. */
  canDeferWrite?: (saved: Saved, current: Saved) => boolean;
  /** The data can be rebuilt, so a record that cannot even be read is overwritten without a copy. */
  isRebuildable?: boolean;
  /** For a record too large for the app's key-value storage. */
  storage?: StoragePort;
}

export interface Persistence {
  /** Loads the store from its record, and from then on saves every change to those fields. */
  persistStore<State extends Saved, Saved extends object>(
    store: StoreApi<State>,
    format: RecordFormat<Saved>,
  ): StoreApi<State>;
  waitUntilLoaded(): Promise<void>;
  /** Writes whatever is unsaved, failed writes included. Resolves to whether all of it is stored. */
  flush(): Promise<boolean>;
  /** Writes the record even if it is unchanged. Resolves to whether that succeeded. */
  rewriteRecord(key: string): Promise<boolean>;
}

interface PersistenceListener {
  /** Called when a first read fails, before the second. */
  onReadRetry?(key: string, error: unknown): void;
  onReadFailure(key: string, error: unknown): void;
  /** Called for the first of consecutive failures. */
  onWriteFailure(key: string, error: unknown): void;
  onWriteRecovery(key: string): void;
}

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });
const fieldsSchema = z.record(z.string(), z.unknown());

function decodeRecord<Saved>(text: string, format: RecordFormat<Saved>, defaults: Saved): Saved {
  let { version, data } = envelopeSchema.parse(JSON.parse(text));
  for (; version !== format.version; version += 1) {
    const migrate = format.migrations?.[version];
    if (!migrate) throw new Error(`Record key=${format.key} has unknown version=${version}`);
    data = migrate(data);
  }
  return format.schema.parse({ ...defaults, ...fieldsSchema.parse(data) });
}

/** Copies a record to the first free key of `<key>.unreadable.1`, `.2` and so on. */
async function quarantineRecord(storage: StoragePort, key: string): Promise<void> {
  const text = await storage.get(key);
  for (let copyNumber = 1; text !== null; copyNumber += 1) {
    const quarantineKey = `${key}.unreadable.${copyNumber}`;
    const existingText = await storage.get(quarantineKey);
    if (existingText === null || existingText === text) return storage.set(quarantineKey, text);
  }
}

function createPersistedRecord<State extends Saved, Saved extends object>(
  store: StoreApi<State>,
  format: RecordFormat<Saved>,
  storage: StoragePort,
  listener: PersistenceListener,
) {
  const { key, version, schema, canDeferWrite } = format;
  const fields = Object.keys(schema.shape) as (keyof Saved)[];
  const pickFields = (state: Saved) =>
    Object.fromEntries(fields.map((field) => [field, state[field]])) as Saved;
  const queue = createSerialQueue();
  let saved = pickFields(store.getState());
  let needsQuarantine = false;
  /** Whether the record must be written even if the store equals `saved`. */
  let needsWrite = false;
  let isFailing = false;

  async function loadRecord(): Promise<void> {
    const readText = () => storage.get(key);
    let text: string | null = null;
    try {
      text = await readText().catch((error: unknown) => {
        listener.onReadRetry?.(key, error);
        return readText();
      });
      if (text === null) return;
      const data = decodeRecord(text, format, saved);
      store.setState((state) => ({ ...state, ...data }));
      saved = pickFields(store.getState());
    } catch (error) {
      needsQuarantine = text !== null || !format.isRebuildable;
      // After an I/O error the record may be valid, so only a change to the store replaces it.
      needsWrite = text !== null;
      listener.onReadFailure(key, error);
    }
  }

  async function writeRecord(): Promise<boolean> {
    // Lets the caller's other synchronous changes join this write.
    await Promise.resolve();
    const data = pickFields(store.getState());
    if (!needsWrite && (shallow(data, saved) || canDeferWrite?.(saved, data))) return true;
    try {
      if (needsQuarantine) await quarantineRecord(storage, key);
      await storage.set(key, JSON.stringify({ version, data }));
    } catch (error) {
      needsWrite = true;
      if (!isFailing) listener.onWriteFailure(key, error);
      isFailing = true;
      return false;
    }
    saved = data;
    needsQuarantine = false;
    needsWrite = false;
    if (isFailing) listener.onWriteRecovery(key);
    isFailing = false;
    return true;
  }

  const saveRecord = () => queue.add(writeRecord);
  store.subscribe((state, previous) => {
    if (fields.some((field) => state[field] !== previous[field])) void saveRecord();
  });

  return {
    loading: queue.add(loadRecord),
    saveRecord,
    rewriteRecord(): Promise<boolean> {
      needsWrite = true;
      return saveRecord();
    },
  };
}

export function createPersistence(
  storage: StoragePort,
  listener: PersistenceListener,
): Persistence {
  const recordsByKey = new Map<string, ReturnType<typeof createPersistedRecord>>();
  const listRecords = () => [...recordsByKey.values()];

  return {
    persistStore(store, format) {
      const record = createPersistedRecord(store, format, format.storage ?? storage, listener);
      recordsByKey.set(format.key, record);
      return store;
    },
    async waitUntilLoaded() {
      await Promise.all(listRecords().map(({ loading }) => loading));
    },
    async flush() {
      const results = await Promise.all(listRecords().map(({ saveRecord }) => saveRecord()));
      return results.every(Boolean);
    },
    rewriteRecord: async (key) => (await recordsByKey.get(key)?.rewriteRecord()) ?? false,
  };
}
