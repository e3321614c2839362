import { BAY, settle } from '../../support/harness';

export const readCurrent = (harness) => harness.services.anchorHistory.readCurrentAnchorage();

/** Each event but the changes of area, with its times in seconds since Arm. */
export function listEventTimes({ events, startedAtMs }) {
  const toSeconds = (timeMs) => (timeMs - startedAtMs) / 1000;
  return events
    .filter(({ type }) => type !== 'area')
    .map(({ type, wallMs, endMs }) => [
      type,
      toSeconds(wallMs),
      ...(endMs ? [toSeconds(endMs)] : []),
    ]);
}

export async function disarmWatch(harness) {
  harness.services.anchor.disarm();
  await settle();
  return harness.state('anchorHistory').endedAnchorage;
}

export const createAnchorage = (startedAtMs) => ({
  id: `${startedAtMs}-anchor`,
  anchorId: 'anchor',
  startedAtMs,
  endedAtMs: startedAtMs + 60_000,
  area: { ...BAY, radiusM: 40, sector: null },
  samples: [{ ...BAY, wallMs: startedAtMs, distM: 12.5 }],
  events: [{ type: 'acknowledged', wallMs: startedAtMs }],
});
