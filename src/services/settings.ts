import { daylightAt } from '../domain/daylight';
import { isActive } from '../domain/mob';
import { settingsSchema, type Settings } from '../domain/settings';
import type { FeatureContext } from './featureContext';

/** The lowest brightness during a MOB emergency. In the dark, night vision matters most. */
const MIN_MOB_BRIGHTNESS = { sun: 1, twilight: 0.3, dark: 0 };

export function createSettings(context: FeatureContext) {
  const { adapters, stores, ticker, subscribeToSelector, addCleanup } = context;
  /** From a MOB press until the emergency ends or the user moves the dimmer. */
  let isDimmerOverridden = false;
  let appliedBrightness: number | null | undefined;

  function getBrightness(): number | null {
    const { brightness } = stores.settings.getState();
    if (!isDimmerOverridden || brightness === null) return brightness;
    const { lastKnown } = stores.position.getState();
    // Without a position the sun's height is unknown, so the phone sets the brightness.
    if (!lastKnown) return null;
    return Math.max(brightness, MIN_MOB_BRIGHTNESS[daylightAt(lastKnown, adapters.clock.nowMs())]);
  }

  function applyBrightness(): void {
    const brightness = getBrightness();
    if (brightness !== appliedBrightness) adapters.display.setBrightness(brightness);
    appliedBrightness = brightness;
  }

  function setDimmerOverridden(isOverridden: boolean): void {
    isDimmerOverridden = isOverridden;
    applyBrightness();
  }

  return {
    /** Throws on a value that could not be read back, and changes nothing then. */
    change(changes: Partial<Settings>): void {
      stores.settings.setState((settings) => settingsSchema.parse({ ...settings, ...changes }));
    },

    start(): void {
      subscribeToSelector(
        stores.settings,
        (settings) => settings.brightness,
        () => setDimmerOverridden(false),
      );
      subscribeToSelector(
        stores.mob,
        ({ showing }) => showing !== 'nothing',
        (isMobShown) => isMobShown && setDimmerOverridden(true),
      );
      subscribeToSelector(
        stores.mob,
        ({ showing, events }) => showing !== 'nothing' || events.some(isActive),
        setDimmerOverridden,
      );
      addCleanup(ticker.onTick(applyBrightness));
    },
  };
}
