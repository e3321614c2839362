/** The library's own mock, which here also refuses a write to a full disk. */
import { disk } from './reactNativeFs';

const storage = jest.requireActual(
  '@react-native-async-storage/async-storage/jest/async-storage-mock',
);

module.exports = {
  ...storage,
  async setItem(key, text) {
    if (typeof text !== 'string') throw new Error(`The value of ${key} is not a string`);
    if (text.length > disk.freeBytes) throw new Error('database or disk is full (code 13)');
    await storage.setItem(key, text);
  },
};
