import type { Settings } from '../settings';

/** The settings of `backup` that differ from `current`, less those that would delete something. */
export function getSettingChanges(
  current: Settings,
  backup: Partial<Settings>,
  savedChartsMb: number,
): Partial<Settings> {
  const restored = { ...backup };
  if (Object.values(backup.boat ?? {}).every((value) => value === null)) delete restored.boat;
  if ((backup.cacheLimitMb ?? 0) < savedChartsMb) delete restored.cacheLimitMb;
  return Object.fromEntries(
    Object.entries(restored).filter(
      ([key, value]) => JSON.stringify(value) !== JSON.stringify(current[key as keyof Settings]),
    ),
  );
}
