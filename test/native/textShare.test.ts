import { Share } from 'react-native';

import { createNativeTextShare } from '../../src/native/textShare';
import { setStringAsync } from './libraries/expoClipboard';

jest.mock('expo-clipboard', () => jest.requireActual('./libraries/expoClipboard'));

const TEXT = '37° 49.800′ N  122° 26.400′ W';

test('copyText writes the text to the clipboard', async () => {
  await createNativeTextShare().copyText(TEXT);
  expect(setStringAsync).toHaveBeenLastCalledWith(TEXT);
});

test('copyText rejects if the clipboard does not accept the text', async () => {
  setStringAsync.mockResolvedValueOnce(false);
  await expect(createNativeTextShare().copyText(TEXT)).rejects.toThrow('returned false');
});

test('shareText opens the share sheet, and resolves if that is dismissed', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await createNativeTextShare().shareText(TEXT);
  expect(shareSpy).toHaveBeenLastCalledWith({ message: TEXT });
});
