import { getPositionAgeMs } from '../../domain/anchor/boatPosition';
import type { BoatMessage } from '../../domain/relay/wire';
import { getExactRadiusM } from '../../store/anchorStore';
import type { FeatureContext } from '../featureContext';

export function describeBoat({
  stores,
  adapters: { clock },
}: FeatureContext): Omit<BoatMessage, 'sentAt' | 'seq'> {
  const anchor = stores.anchor.getState();
  const { watch, boatPosition, sector, alarmStartedAtMs, isSectorAlarm } = anchor;
  const { lastAlarm } = stores.pairing.getState();
  const { battery } = stores.device.getState();
  const { fix, fixWallMs } = stores.position.getState();
  const nowMs = clock.nowMs();
  const position = boatPosition ?? (fix && { ...fix, wallMs: fixWallMs ?? nowMs });
  return {
    pos: position && { lat: position.lat, lon: position.lon, accM: position.accM },
    radius: getExactRadiusM(anchor),
    state: watch?.state ?? 'idle',
    ...(watch && { anchor: { lat: watch.lat, lon: watch.lon } }),
    ...(watch?.armedAt && { maxDistM: watch.maxDistM }),
    ...(watch?.cause && { cause: watch.cause }),
    ...(sector && { sector }),
    // These outlast the alarm, like `lastAlarm`, for a watcher that learns of it late.
    ...(alarmStartedAtMs !== null && {
      alarmAgeS: Math.round(Math.max(0, nowMs - alarmStartedAtMs) / 1000),
      inSector: isSectorAlarm,
    }),
    ...(position && {
      fixAgeS: Math.round(getPositionAgeMs(position, nowMs, clock.monoMs()) / 1000),
    }),
    ...(battery && { batteryPct: Math.floor(battery.pct), charging: battery.charging }),
    ...(lastAlarm && { lastAlarm }),
  };
}
