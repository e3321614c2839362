import { distanceM, type LatLon } from '../../domain/geodesy';
import { earthField } from '../../domain/variation';
import type { ServiceContext } from '../serviceContext';

const REMODEL_AFTER_M = 5000;
const REMODEL_AFTER_MS = 24 * 3_600_000;

/** Keeps the modelled field and the variation in force current. It needs no sensor. */
export function watchVariation({
  adapters: { clock },
  stores,
  subscribeToSelector,
}: ServiceContext): void {
  let modelled: { at: LatLon; wallMs: number } | null = null;

  function publish(earth = stores.attitude.getState().earth): void {
    const variationDeg = stores.settings.getState().variationDeg ?? earth?.variationDeg ?? null;
    stores.attitude.setState({ earth, variationDeg });
  }

  function remodelIfDue(at: LatLon | null): void {
    if (!at) return;
    const wallMs = clock.nowMs();
    const current =
      modelled &&
      distanceM(modelled.at, at) < REMODEL_AFTER_M &&
      Math.abs(wallMs - modelled.wallMs) < REMODEL_AFTER_MS;
    if (current) return;
    modelled = { at, wallMs };
    publish(earthField(at, wallMs));
  }

  subscribeToSelector(stores.position, ({ fix, lastKnown }) => fix ?? lastKnown, remodelIfDue);
  // Without GPS, an object in sight says more about where the boat is than her last position does.
  subscribeToSelector(
    stores.bearings,
    ({ target }) => target,
    (target) => {
      if (!stores.position.getState().live) remodelIfDue(target);
    },
  );
  subscribeToSelector(
    stores.settings,
    (settings) => settings.variationDeg,
    () => publish(),
  );
}
