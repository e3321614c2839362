import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import type { TextSharePort } from '../ports/textShare';

export const createNativeTextShare = (): TextSharePort => ({
  async copyText(text) {
    const isCopied = await setStringAsync(text);
    if (!isCopied) throw new Error('setStringAsync returned false');
  },

  // expo-sharing takes only files.
  async shareText(text) {
    await Share.share({ message: text });
  },
});
