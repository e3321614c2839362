import { useTranslation } from 'react-i18next';

import { Group } from '../../../components/molecules/Group';
import { GroupRow } from '../../../components/molecules/GroupRow';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { useInView } from '../../../hooks/useInView';
import { DownloadedAreaRow } from './DownloadedAreaRow';

export function DownloadedAreas() {
  const { t } = useTranslation();
  const pins = useAppStore('chartCache', (cache) => cache.pins);
  useInView(useApp().services.chartCache.refreshPins);
  return (
    <Group title={t('offline.pins.title')}>
      {pins.length === 0 && (
        <GroupRow
          icon="pin-outline"
          title={t('offline.pins.none')}
          hint={t('offline.pins.noneHint')}
        />
      )}
      {pins.map((pin) => (
        <DownloadedAreaRow key={pin.id} pin={pin} />
      ))}
    </Group>
  );
}
