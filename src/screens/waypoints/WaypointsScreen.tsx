import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/atoms/Button';
import { EmptyState } from '../../components/molecules/EmptyState';
import { SavedItemList } from '../../components/organisms/SavedItemList';
import { Screen } from '../../components/organisms/Screen';
import { distanceM, type LatLon } from '../../domain/geodesy';
import { sortByDistance, sortByName } from '../../domain/navigation/search';
import type { Waypoint } from '../../domain/navigation/waypoint';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { getFixStatus, getGoodFix } from '../../store/positionSelectors';
import { ImportButton } from '../transfer/ImportButton';
import { WaypointRow } from './WaypointRow';
import { WaypointSheet } from './WaypointSheet';

/** Sorting on every fix would be slow, and would move rows under the finger. */
const RESORT_DISTANCE_M = 100;

/** The boat's last known position, in steps of `RESORT_DISTANCE_M`. */
function useSortOrigin(): LatLon | null {
  const [heldOrigin, setHeldOrigin] = useState<LatLon | null>(null);
  const origin = useAppStore('position', ({ fix, lastKnown }) => {
    const boat = fix ?? lastKnown;
    return boat && heldOrigin && distanceM(boat, heldOrigin) < RESORT_DISTANCE_M
      ? heldOrigin
      : boat;
  });
  if (origin !== heldOrigin) setHeldOrigin(origin);
  return origin;
}

export function WaypointsScreen({ listSwitch }: { listSwitch: ReactNode }) {
  const { t } = useTranslation();
  const { stores } = useApp();
  const { items, isLoaded } = useAppStore('waypoints', (state) => state);
  const [formValues, setFormValues] = useState<Partial<Waypoint> | null>(null);
  const origin = useSortOrigin();
  const order = useAppStore('position', (position) => {
    const status = getFixStatus(position);
    return status === 'unconfirmed' ? 'good' : status;
  });
  const sorted = useMemo(
    () => (origin ? sortByDistance(items, origin) : sortByName(items)),
    [items, origin],
  );

  function openNewWaypoint(): void {
    const fix = getGoodFix(stores.position.getState());
    setFormValues({ lat: fix?.lat, lon: fix?.lon });
  }

  return (
    <Screen
      title={t('waypoints.title')}
      dock={
        <Button
          grow
          kind="primary"
          icon="plus"
          label={t('waypoints.new')}
          onPress={openNewWaypoint}
        />
      }
    >
      <SavedItemList
        items={sorted}
        isLoaded={isLoaded}
        renderItem={({ item }) => <WaypointRow waypoint={item} onEdit={setFormValues} />}
        header={listSwitch}
        searchLabel={t('waypoints.search')}
        caption={t(`waypoints.order.${origin ? order : 'name'}`)}
        emptyState={
          <EmptyState
            icon="map-marker-outline"
            title={t('waypoints.empty.title')}
            body={t('waypoints.empty.body')}
          >
            <ImportButton />
          </EmptyState>
        }
      />
      {formValues && <WaypointSheet initial={formValues} onClose={() => setFormValues(null)} />}
    </Screen>
  );
}
