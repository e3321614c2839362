import { createStore } from 'zustand/vanilla';

interface StorageState {
  /** Keys of the records whose last write failed. */
  unsavedKeys: string[];
}

export const createStorageStore = () => createStore<StorageState>(() => ({ unsavedKeys: [] }));
