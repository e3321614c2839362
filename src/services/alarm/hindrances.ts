import { batteryWorry } from '../../domain/anchor/battery';
import type { Role } from '../../domain/anchor/watch';
import type { Restriction } from '../../ports/alarm';
import type { Battery } from '../../ports/device';
import type { PermissionKind } from '../../ports/permissions';
import type { SirenState } from '../../store/alarmStore';
import type { Grants } from '../../store/permissionsStore';
import type { Core } from '../core';

export const LOW_VOLUME = 0.5;

const NEEDED = {
  boat: ['preciseLocation', 'backgroundLocation', 'notifications'],
  watcher: ['notifications'],
} as const satisfies Record<Role, PermissionKind[]>;

/** What a press can put right. */
type Curable = (typeof NEEDED.boat)[number] | Restriction | 'volume';

/** Something that could keep an alarm from being heard. */
export type Hindrance = Curable | 'screenOnOnly' | 'battery';

interface Phone extends Pick<SirenState, 'volume' | 'restrictions'> {
  grants: Grants;
  battery: Battery | null;
  screenOnOnly: boolean;
}

export function findHindrances(role: Role, phone: Phone): Hindrance[] {
  const found: Hindrance[] = NEEDED[role].filter(
    (kind) => (phone.grants[kind] ?? 'granted') !== 'granted',
  );
  if (phone.screenOnOnly && !found.includes('backgroundLocation')) found.unshift('screenOnOnly');
  if (phone.volume !== null && phone.volume < LOW_VOLUME) found.push('volume');
  if (batteryWorry(phone.battery) > 0) found.push('battery');
  return [...found, ...phone.restrictions];
}

export function createRemedies({ adapters: { alarm }, stores, permissions }: Core) {
  const { getState, setState } = stores.alarm;

  /** Reads the volume and the phone's restrictions, neither of which announces a change. */
  async function inspect(): Promise<void> {
    await Promise.allSettled([
      alarm.getVolume().then((volume) => {
        const { ringing, testing } = getState();
        if (ringing.length === 0 && !testing) setState({ volume });
      }),
      alarm.restrictions().then((restrictions) => {
        if (restrictions.join() !== getState().restrictions.join()) setState({ restrictions });
      }),
    ]);
  }

  function cure(hindrance: Curable): Promise<void> {
    if (hindrance === 'volume') return alarm.setVolume(1);
    return hindrance === 'exactAlarms' || hindrance === 'batteryOptimisation'
      ? alarm.openSettings(hindrance)
      : permissions.remedy(hindrance);
  }

  return {
    inspect,
    remedy: (hindrance: Curable): Promise<void> => cure(hindrance).then(inspect, console.error),
  };
}
