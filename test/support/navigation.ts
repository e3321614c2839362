import { destination } from '../../src/domain/geodesy';
import { computeGuidance } from '../../src/domain/navigation/guidance';
import { MPS_PER_KN } from '../../src/domain/units';
import { BAY, startHarness } from './harness';

/** A speed at which seconds convert easily to metres. */
export const FIVE_MPS_KN = 5 / MPS_PER_KN;

export const offsetPosition = (eastM, northM) =>
  destination(destination(BAY, 0, northM), 90, eastM);

/** A harness under way northward at `BAY`, with the names of its arrivals. */
export async function startUnderWay() {
  const harness = await startHarness();
  const arrivals = [];
  harness.services.navigation.onArrival(({ name }) => arrivals.push(name));
  harness.at = offsetPosition(0, -30);
  await harness.sail(6, { sogKn: FIVE_MPS_KN, cogDeg: 0 });

  return Object.assign(harness, {
    arrivals,
    sailM: (distanceM, cogDeg) => harness.sail(distanceM / 5, { sogKn: FIVE_MPS_KN, cogDeg }),
    getActiveRoute: () => harness.state('navigation').activeRoute,

    getGuidance() {
      const { activeRoute, closingKn } = harness.state('navigation');
      const { fix, live } = harness.state('position');
      return computeGuidance(activeRoute, live ? fix : null, closingKn);
    },

    /** Saves and follows points named A, B and so on, given in metres east and north of `BAY`. */
    async followOffsets(...offsets) {
      const points = offsets.map(([eastM, northM], index) => ({
        ...offsetPosition(eastM, northM),
        name: 'ABCDEF'[index],
      }));
      const route = await harness.services.routes.addItem({ name: 'Route', points });
      harness.services.navigation.followRoute(route);
      return route;
    },
  });
}
