import { destination } from '../../../src/domain/geodesy';
import { BAY, settle, startRig } from '../../support/rig';

/** The whole app, armed on an anchor at `BAY`. */
export async function anchored({ radiusM = 20, ...options } = {}) {
  const rig = await startRig(options);
  rig.fix();
  rig.services.anchor.dropAnchor();
  rig.services.anchor.setRadius(radiusM);
  rig.services.anchor.arm();
  await settle();

  return Object.assign(rig, {
    watch: () => rig.state('anchor').watch,
    titles: (kind) =>
      rig.outputs.notifications.filter((shown) => shown.kind === kind).map(({ title }) => title),

    /** Seconds at a distance from `BAY`, with a fix after each. */
    lie(distM, seconds, fields = {}) {
      rig.at = destination(BAY, 45, distM);
      return rig.sail(seconds, { sogKn: 0, ...fields });
    },

    acknowledge() {
      rig.services.alarm.acknowledge();
      return settle();
    },
  });
}
