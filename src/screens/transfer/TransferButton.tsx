import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/atoms/AppText';
import { RoundButton } from '../../components/atoms/RoundButton';
import { Sheet } from '../../components/dialogs/Sheet';
import { Group } from '../../components/molecules/Group';
import { GroupRow } from '../../components/molecules/GroupRow';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';

function TransferMenuSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { dataImport, dataExport } = useApp().services;
  const hasWaypoints = useAppStore('waypoints', ({ items }) => items.length > 0);
  const hasRoutes = useAppStore('routes', ({ items }) => items.length > 0);
  const hasTracks = useAppStore('tracks', ({ tracks }) => tracks.length > 0);
  const createPressHandler = (action: () => Promise<unknown>) => () => {
    onClose();
    void action();
  };

  return (
    <Sheet title={t('transfer.title')} onClose={onClose}>
      <Group>
        <GroupRow
          icon="file-import-outline"
          title={t('transfer.import.action')}
          hint={t('transfer.import.hint')}
          onPress={createPressHandler(dataImport.chooseFile)}
        />
        {hasWaypoints && (
          <GroupRow
            icon="map-marker-outline"
            title={t('transfer.export.waypoints')}
            onPress={createPressHandler(dataExport.exportWaypoints)}
          />
        )}
        {hasRoutes && (
          <GroupRow
            icon="vector-polyline"
            title={t('transfer.export.routes')}
            onPress={createPressHandler(dataExport.exportRoutes)}
          />
        )}
        {(hasTracks || (hasWaypoints && hasRoutes)) && (
          <GroupRow
            icon="file-export-outline"
            title={t('transfer.export.everything')}
            onPress={createPressHandler(dataExport.exportEverything)}
          />
        )}
      </Group>
      <AppText kind="caption">{t('transfer.export.hint')}</AppText>
    </Sheet>
  );
}

export function TransferButton() {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <RoundButton
        icon="tray-arrow-down"
        label={t('transfer.title')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <TransferMenuSheet onClose={() => setOpen(false)} />}
    </>
  );
}
