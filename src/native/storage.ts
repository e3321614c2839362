import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StoragePort } from '../ports/storage';

export const createNativeStorage = (): StoragePort => ({
  get: (key) => AsyncStorage.getItem(key),
  set: (key, text) => AsyncStorage.setItem(key, text),
});
