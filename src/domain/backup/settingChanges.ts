import type { BoatDetails } from '../boatDetails';
import type { Settings } from '../settings';

/** The fields are not merged, since that could put two boats' details into one Mayday call. */
const clearsBoatDetail = (backup: BoatDetails, current: BoatDetails): boolean =>
  Object.entries(current).some(
    ([key, value]) => value !== null && backup[key as keyof BoatDetails] === null,
  );

/** The settings of `backup` that differ from `current`, less those that would delete something. */
export function getSettingChanges(
  current: Settings,
  backup: Partial<Settings>,
  savedChartsMb: number,
): Partial<Settings> {
  const restored = { ...backup };
  if (backup.boat && clearsBoatDetail(backup.boat, current.boat)) delete restored.boat;
  if ((backup.cacheLimitMb ?? 0) < savedChartsMb) delete restored.cacheLimitMb;
  return Object.fromEntries(
    Object.entries(restored).filter(
      ([key, value]) => JSON.stringify(value) !== JSON.stringify(current[key as keyof Settings]),
    ),
  );
}
