import { distanceM, type LatLon } from '../../domain/geodesy';
import { earthField } from '../../domain/variation';
import type { ServiceContext } from '../serviceContext';

const MAX_MODEL_DISTANCE_M = 5000;
const MAX_MODEL_AGE_MS = 24 * 3_600_000;

/** Keeps the modelled field and the variation in force current. It needs no sensor. */
export function watchVariation({
  adapters: { clock },
  stores,
  subscribeToSelector,
}: ServiceContext): void {
  let modelled: { at: LatLon; wallMs: number } | null = null;

  function publishVariation(earth = stores.attitude.getState().earth): void {
    const variationDeg = stores.settings.getState().variationDeg ?? earth?.variationDeg ?? null;
    stores.attitude.setState({ earth, variationDeg });
  }

  function updateModelIfDue(at: LatLon | null): void {
    if (!at) return;
    const wallMs = clock.nowMs();
    const isCurrent =
      modelled &&
      distanceM(modelled.at, at) < MAX_MODEL_DISTANCE_M &&
      Math.abs(wallMs - modelled.wallMs) < MAX_MODEL_AGE_MS;
    if (isCurrent) return;
    modelled = { at, wallMs };
    publishVariation(earthField(at, wallMs));
  }

  subscribeToSelector(stores.position, ({ fix, lastKnown }) => fix ?? lastKnown, updateModelIfDue);
  // Without GPS, an object in sight says more about where the boat is than her last position does.
  subscribeToSelector(
    stores.bearings,
    ({ target }) => target,
    (target) => {
      if (!stores.position.getState().live) updateModelIfDue(target);
    },
  );
  subscribeToSelector(
    stores.settings,
    (settings) => settings.variationDeg,
    () => publishVariation(),
  );
}
