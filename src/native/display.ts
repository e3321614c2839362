import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, AppState, Platform, StatusBar } from 'react-native';

import type { DisplayPort } from '../ports/display';
import type { LoggerPort } from '../ports/logger';
import { createSerialQueue } from '../services/serialQueue';

/** Android dims the app's window. iOS dims the whole phone, so its level is put back on leaving. */
function createDimmer(logger: LoggerPort): DisplayPort['setBrightness'] {
  let targetLevel: number | null = null;
  let systemLevel: number | null = null;
  const queue = createSerialQueue();

  async function applyBrightness(): Promise<void> {
    const level = AppState.currentState === 'active' ? targetLevel : null;
    if (level !== null) {
      systemLevel ??= await Brightness.getBrightnessAsync();
      await Brightness.setBrightnessAsync(level);
    } else if (systemLevel !== null) {
      if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
      else await Brightness.setBrightnessAsync(systemLevel);
      systemLevel = null;
    }
  }

  function enqueueUpdate(): void {
    queue.add(applyBrightness).catch(logger.createErrorHandler('screen', 'set brightness'));
  }

  AppState.addEventListener('change', enqueueUpdate);
  return (level) => {
    targetLevel = level;
    enqueueUpdate();
  };
}

/** These calls reject while Android has no activity, when there is no screen to change either. */
export const createNativeDisplay = (logger: LoggerPort): DisplayPort => ({
  keepAwake(tag) {
    activateKeepAwakeAsync(tag).catch(logger.createErrorHandler('screen', 'keep screen awake'));
    return () =>
      void deactivateKeepAwake(tag).catch(logger.createErrorHandler('screen', 'release screen'));
  },

  setBrightness: createDimmer(logger),

  setSystemBars(bars, background) {
    Appearance.setColorScheme(bars === 'dark' ? 'light' : 'dark');
    StatusBar.setBarStyle(bars === 'dark' ? 'dark-content' : 'light-content');
    StatusBar.setHidden(bars === 'hidden');
    if (Platform.OS === 'android') {
      NavigationBar.setStyle(bars === 'dark' ? 'dark' : 'light');
      NavigationBar.setHidden(bars === 'hidden');
    }
    setBackgroundColorAsync(background).catch(
      logger.createErrorHandler('screen', 'set background colour'),
    );
  },
});
