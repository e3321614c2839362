import { Platform } from 'react-native';

export async function getBrightnessAsync() {
  if (Platform.OS === 'android') throw new Error('Setting not found: screen_auto_brightness_adj');
  return 0.7;
}

export const setBrightnessAsync = jest.fn(async () => {});
export const restoreSystemBrightnessAsync = jest.fn(async () => {});
