import { settingsSchema, type Settings } from '../domain/settings';
import type { Base } from './base';

export function createSettings({ adapters, stores, follow }: Base) {
  return {
    /** Throws on a value that could not be read back, and changes nothing then. */
    change(changes: Partial<Settings>): void {
      stores.settings.setState((settings) => settingsSchema.parse({ ...settings, ...changes }));
    },

    start(): void {
      follow(stores.settings, (settings) => settings.brightness, adapters.display.setBrightness);
    },
  };
}
