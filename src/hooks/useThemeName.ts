import { daylightAt } from '../domain/daylight';
import type { ThemeName } from '../theme/palettes';
import { useAppStore } from './useAppStore';

const BY_DAYLIGHT = { sun: 'day', twilight: 'night', dark: 'red' } as const;

/** The chosen theme; Auto follows the sun at the boat's last known position. */
export function useThemeName(): ThemeName {
  const choice = useAppStore('settings', (settings) => settings.theme);
  const place = useAppStore('position', ({ lastKnown }) => (choice === 'auto' ? lastKnown : null));
  const daylight = useAppStore('time', ({ nowMs }) => (place ? daylightAt(place, nowMs) : 'sun'));
  return choice === 'auto' ? BY_DAYLIGHT[daylight] : choice;
}
