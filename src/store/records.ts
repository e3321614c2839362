import type * as z from 'zod/mini';
import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { StoragePort } from '../ports/storage';

/** How some of a store's fields are kept: as the JSON `{version, data}` under one key. */
interface RecordFormat<Saved> {
  key: string;
  version: number;
  /** Its keys choose the fields to keep. */
  schema: z.ZodMiniType<Saved> & { shape: object };
  /** By version: turns that version's data into the next one's. */
  migrations?: Record<number, (data: unknown) => unknown>;
  /** For a record too large for the app's key-value storage. */
  storage?: StoragePort;
}

export interface Records {
  /** Fills the store from its record, and from then on saves every change to those fields. */
  keep<State extends Saved, Saved extends object>(
    store: StoreApi<State>,
    format: RecordFormat<Saved>,
  ): StoreApi<State>;
  loaded(): Promise<void>;
  /** Writes whatever is unsaved, failed writes included, and tells whether all of it is stored. */
  flush(): Promise<boolean>;
}

export type RecordTrouble = 'setAside' | 'saveFailed';

function decode<Saved>(text: string, format: RecordFormat<Saved>): Saved {
  let { version, data } = JSON.parse(text) as { version: number; data: unknown };
  for (; version !== format.version; version += 1) {
    const migrate = format.migrations?.[version];
    if (!migrate) throw new Error(`${format.key} has the unknown version ${version}`);
    data = migrate(data);
  }
  return format.schema.parse(data);
}

/** Copies a record to the first free key of `<key>.unreadable.1`, `.2` and so on. */
async function setAside(storage: StoragePort, key: string): Promise<void> {
  const text = await storage.get(key);
  for (let copy = 1; text !== null; copy += 1) {
    const asideKey = `${key}.unreadable.${copy}`;
    const taken = await storage.get(asideKey);
    if (taken === null || taken === text) return storage.set(asideKey, text);
  }
}

export function createRecords(
  appStorage: StoragePort,
  onTrouble: (trouble: RecordTrouble, key: string) => void,
): Records {
  const loads: Promise<void>[] = [];
  const savers: (() => Promise<boolean>)[] = [];

  const keep: Records['keep'] = (store, format) => {
    const { key, version, schema, storage = appStorage } = format;
    const fields = Object.keys(schema.shape);
    const pick = (state: object = store.getState()) =>
      Object.fromEntries(fields.map((field) => [field, Reflect.get(state, field) as unknown]));
    let saved = pick();
    let unreadable = false;
    let readSucceeded = false;
    let failing = false;

    async function load() {
      try {
        const readText = () => storage.get(key);
        const text = await readText().catch(readText);
        readSucceeded = true;
        if (text === null) return;
        const data = decode(text, format);
        store.setState((state) => ({ ...state, ...data }));
        saved = pick();
      } catch {
        unreadable = true;
        onTrouble('setAside', key);
      }
    }

    async function write() {
      const data = pick();
      // After an I/O error the record may be valid, so only a change to the store replaces it.
      const isUndecodable = unreadable && readSucceeded;
      if (!isUndecodable && shallow(data, saved)) return true;
      try {
        if (unreadable) await setAside(storage, key);
        await storage.set(key, JSON.stringify({ version, data }));
        saved = data;
        unreadable = failing = false;
      } catch {
        if (!failing) onTrouble('saveFailed', key);
        failing = true;
      }
      return !failing;
    }

    const loading = load();
    let queue = loading.then(() => true);
    const save = () => (queue = queue.then(write));
    store.subscribe((state, before) => {
      if (fields.some((field) => Reflect.get(state, field) !== Reflect.get(before, field)))
        void save();
    });
    loads.push(loading);
    savers.push(save);
    return store;
  };

  return {
    keep,
    loaded: async () => void (await Promise.all(loads)),
    flush: async () => (await Promise.all(savers.map((save) => save()))).every(Boolean),
  };
}
