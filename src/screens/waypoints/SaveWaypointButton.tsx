import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/atoms/Button';
import type { LatLon } from '../../domain/geodesy';
import { WaypointSheet } from './WaypointSheet';

/** `name` is a suggestion, which the user can change. */
export function SaveWaypointButton({ position, name }: { position: LatLon; name: string }) {
  const { t } = useTranslation();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const { lat, lon } = position;
  return (
    <>
      <Button
        icon="map-marker-plus-outline"
        label={t('waypoints.saveAs')}
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && (
        <WaypointSheet initial={{ lat, lon, name }} onClose={() => setSheetOpen(false)} />
      )}
    </>
  );
}
