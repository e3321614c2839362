import { Buffer } from 'node:buffer';

import { Platform } from 'react-native';

import { disk, DocumentDirectoryPath } from './reactNativeFs';

/** The system's side of React Native's `Linking`. */
export const linking = { launchUrl: null, listeners: new Set() };

export const linkingMethods = {
  getInitialURL: async () => linking.launchUrl,
  addEventListener(_event, listener) {
    linking.listeners.add(listener);
    return { remove: () => linking.listeners.delete(listener) };
  },
};

export const sendUrl = (url) => linking.listeners.forEach((listener) => listener({ url }));

/** Stores a file as "Open with" does on this platform, and returns its URL. */
export function createIncomingFile(content) {
  const isIos = Platform.OS === 'ios';
  const path = isIos ? `${DocumentDirectoryPath}/Inbox/Île #2.gpx` : 'content://mail/part%3A2';
  disk.files.set(path, Buffer.from(content));
  return isIos ? `file:///private${DocumentDirectoryPath}/Inbox/%C3%8Ele%20%232.gpx` : path;
}
