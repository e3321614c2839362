import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import type { ClockPort } from '../ports/clock';
import type { LocalePort } from '../ports/locale';

/**
 * Android changes its languages under a running app, and expo-localization reports that only to a
 * React hook. Polling reaches the notifications of an app that stays in the background.
 */
const POLL_PERIOD_MS = 60_000;

export const createNativeLocale = (clock: ClockPort): LocalePort => ({
  watchLanguages(onChange) {
    const reportLanguages = () =>
      onChange(getLocales().flatMap(({ languageCode }) => languageCode ?? []));
    reportLanguages();
    const stopPolling = clock.every(POLL_PERIOD_MS, reportLanguages);
    const subscription = AppState.addEventListener('change', reportLanguages);
    return () => {
      stopPolling();
      subscription.remove();
    };
  },
});
