import { useCallback } from 'react';

import type { Role } from '../../domain/anchor/watch';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useInView } from '../../hooks/useInView';
import { findHindrances, type Hindrance } from '../../services/alarm/hindrances';

const INSPECT_EVERY_MS = 2000;

/** What could keep this phone's alarm from being heard, kept current while the screen is on show. */
export function useHindrances(role: Role): Hindrance[] {
  const { adapters, services } = useApp();
  useInView(
    useCallback(() => {
      const inspect = () => void services.alarm.inspect();
      inspect();
      return adapters.clock.every(INSPECT_EVERY_MS, inspect);
    }, [adapters, services]),
  );

  return findHindrances(role, {
    grants: useAppStore('permissions', (grants) => grants),
    battery: useAppStore('device', (device) => device.battery),
    screenOnOnly: useAppStore('duties', (duties) => duties.screenOnOnly),
    volume: useAppStore('alarm', (alarm) => alarm.volume),
    restrictions: useAppStore('alarm', (alarm) => alarm.restrictions),
  });
}
