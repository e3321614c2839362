import { createStore } from 'zustand/vanilla';

/** The saved waypoints, or the saved routes. `createCollection` keeps them in a file. */
export interface CollectionState<Item> {
  /** Oldest first. */
  items: Item[];
  /** False until the file has been read, which does not delay the app's start. */
  isLoaded: boolean;
}

export const createCollectionStore = <Item>() =>
  createStore<CollectionState<Item>>(() => ({ items: [], isLoaded: false }));
