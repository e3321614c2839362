import { destination } from '../../../src/domain/geodesy';
import { BAY, settle, startHarness } from '../../support/harness';

/** The whole app, armed on an anchor at `BAY`. */
export async function anchored({ radiusM = 20, ...options } = {}) {
  const harness = await startHarness(options);
  harness.fix();
  harness.services.anchor.dropAnchor();
  harness.services.anchor.setRadius(radiusM);
  harness.services.anchor.arm();
  await settle();

  return Object.assign(harness, {
    watch: () => harness.state('anchor').watch,
    titles: (kind) =>
      harness.outputs.notifications
        .filter((shown) => shown.kind === kind)
        .map(({ title }) => title),

    /** Seconds at a distance from `BAY`, with a fix after each. */
    lie(distM, seconds, fields = {}) {
      harness.at = destination(BAY, 45, distM);
      return harness.sail(seconds, { sogKn: 0, ...fields });
    },

    acknowledge() {
      harness.services.alarm.acknowledge();
      return settle();
    },
  });
}
