import { daylightAt } from '../domain/daylight';
import type { ThemeName } from '../theme/palettes';
import { useAppStore } from './useAppStore';

const THEME_BY_DAYLIGHT = { sun: 'day', twilight: 'night', dark: 'red' } as const;

/** The chosen theme; Auto follows the sun at the boat's last known position. */
export function useThemeName(): ThemeName {
  const setting = useAppStore('settings', (settings) => settings.theme);
  const position = useAppStore('position', ({ lastKnown }) =>
    setting === 'auto' ? lastKnown : null,
  );
  const daylight = useAppStore('time', ({ nowMs }) =>
    position ? daylightAt(position, nowMs) : 'sun',
  );
  return setting === 'auto' ? THEME_BY_DAYLIGHT[daylight] : setting;
}
