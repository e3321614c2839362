import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, AppState, Platform, StatusBar } from 'react-native';

import type { DisplayPort } from '../ports/display';
import type { LoggerPort } from '../ports/logger';
import { createSerialQueue } from '../services/serialQueue';

/** Returns a function that undoes later changes. Android dims the app's window, and iOS the whole phone. */
async function saveBrightness(): Promise<() => Promise<void>> {
  // `getBrightnessAsync` rejects on Android where adaptive brightness has no stored adjustment.
  if (Platform.OS === 'android') return Brightness.restoreSystemBrightnessAsync;
  const systemLevel = await Brightness.getBrightnessAsync();
  return () => Brightness.setBrightnessAsync(systemLevel);
}

/** Applies the level only while the app is active. */
function createDimmer(logger: LoggerPort): DisplayPort['setBrightness'] {
  let targetLevel: number | null = null;
  /** Null unless the app has set the brightness. */
  let restoreBrightness: (() => Promise<void>) | null = null;
  const queue = createSerialQueue();

  async function applyBrightness(): Promise<void> {
    const level = AppState.currentState === 'active' ? targetLevel : null;
    if (level !== null) {
      restoreBrightness ??= await saveBrightness();
      await Brightness.setBrightnessAsync(level);
    } else if (restoreBrightness) {
      await restoreBrightness();
      restoreBrightness = null;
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

/**
 * On Android the process outlives its activities. expo-keep-awake rejects every call while there is
 * none, and sets the window's flag only for the first tag, so a new activity would never get it.
 */
function createKeepAwake(logger: LoggerPort): DisplayPort['keepAwake'] {
  const isHeldByTag = new Map<string, boolean>();

  function activateTag(tag: string): void {
    activateKeepAwakeAsync(tag).catch(logger.createErrorHandler('screen', 'keep screen awake'));
  }

  function deactivateTag(tag: string): void {
    deactivateKeepAwake(tag).catch(logger.createErrorHandler('screen', 'release screen'));
  }

  AppState.addEventListener('change', (state) => {
    if (Platform.OS !== 'android' || state !== 'active') return;
    for (const tag of isHeldByTag.keys()) deactivateTag(tag);
    for (const [tag, isHeld] of isHeldByTag) if (isHeld) activateTag(tag);
  });

  return (tag) => {
    isHeldByTag.set(tag, true);
    activateTag(tag);
    return () => {
      isHeldByTag.set(tag, false);
      deactivateTag(tag);
    };
  };
}

export const createNativeDisplay = (logger: LoggerPort): DisplayPort => ({
  keepAwake: createKeepAwake(logger),
  setBrightness: createDimmer(logger),

  setSystemBars(bars, background) {
    Appearance.setColorScheme(bars === 'dark' ? 'light' : 'dark');
    StatusBar.setBarStyle(bars === 'dark' ? 'dark-content' : 'light-content');
    StatusBar.setHidden(bars === 'hidden');
    if (Platform.OS === 'android') {
      NavigationBar.setStyle(bars === 'dark' ? 'dark' : 'light');
      // The library skips a repeated value, although a new activity starts with its bar showing.
      NavigationBar.setHidden(false);
      NavigationBar.setHidden(bars === 'hidden');
    }
    setBackgroundColorAsync(background).catch(
      logger.createErrorHandler('screen', 'set background colour'),
    );
  },
});
