import { settingsSchema, type Settings } from '../domain/settings';
import type { ServiceContext } from './serviceContext';

export function createSettings({ adapters, stores, subscribeToSelector }: ServiceContext) {
  return {
    /** Throws on a value that could not be read back, and changes nothing then. */
    change(changes: Partial<Settings>): void {
      stores.settings.setState((settings) => settingsSchema.parse({ ...settings, ...changes }));
    },

    start(): void {
      subscribeToSelector(
        stores.settings,
        (settings) => settings.brightness,
        adapters.display.setBrightness,
      );
    },
  };
}
