import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, AppState, Platform, StatusBar } from 'react-native';

import type { DisplayPort } from '../ports/display';

/** These calls reject while Android has no activity, when there is no screen to change either. */
const noScreen = () => {};

/** Android dims the app's window. iOS dims the whole phone, so its level is put back on leaving. */
function createDimmer(): DisplayPort['setBrightness'] {
  let wanted: number | null = null;
  let phoneLevel: number | null = null;
  let queue = Promise.resolve();

  async function apply() {
    const level = AppState.currentState === 'active' ? wanted : null;
    if (level !== null) {
      phoneLevel ??= await Brightness.getBrightnessAsync();
      await Brightness.setBrightnessAsync(level);
    } else if (phoneLevel !== null) {
      if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
      else await Brightness.setBrightnessAsync(phoneLevel);
      phoneLevel = null;
    }
  }

  const applyInTurn = () => void (queue = queue.then(apply).catch(noScreen));
  AppState.addEventListener('change', applyInTurn);
  return (level) => {
    wanted = level;
    applyInTurn();
  };
}

export const createNativeDisplay = (): DisplayPort => ({
  keepAwake(tag) {
    activateKeepAwakeAsync(tag).catch(noScreen);
    return () => void deactivateKeepAwake(tag).catch(noScreen);
  },

  setBrightness: createDimmer(),

  setSystemBars(bars, background) {
    Appearance.setColorScheme(bars === 'dark' ? 'light' : 'dark');
    StatusBar.setBarStyle(bars === 'dark' ? 'dark-content' : 'light-content');
    StatusBar.setHidden(bars === 'hidden');
    if (Platform.OS === 'android') {
      NavigationBar.setStyle(bars === 'dark' ? 'dark' : 'light');
      NavigationBar.setHidden(bars === 'hidden');
    }
    setBackgroundColorAsync(background).catch(noScreen);
  },
});
