import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Meter } from '../../components/atoms/Meter';
import { ConfirmSheet } from '../../components/dialogs/ConfirmSheet';
import { Callout } from '../../components/molecules/Callout';
import { Group } from '../../components/molecules/Group';
import { GroupRow } from '../../components/molecules/GroupRow';
import { getPackTotals } from '../../domain/chartCache/cacheIndex';
import { useApp } from '../../hooks/useApp';
import { formatByteSize, formatCacheTotals } from '../../presentation/chartCache';
import { DownloadedAreas } from '../chart/offline/DownloadedAreas';
import { useCacheUsage } from '../chart/offline/useCacheUsage';

export function ChartCacheSection() {
  const { t } = useTranslation();
  const { chartCache } = useApp().services;
  const { packs, limitBytes, pinnedBytes, isFull } = useCacheUsage();
  const { sizeBytes } = getPackTotals(packs);
  const [isConfirmingClear, setConfirmingClear] = useState(false);
  const usage = t('offline.cache.usage', {
    size: formatByteSize(sizeBytes),
    limit: formatByteSize(limitBytes),
  });

  return (
    <>
      <Group title={t('offline.cache.title')}>
        <GroupRow
          title={t('offline.cache.totals', formatCacheTotals(packs))}
          hint={t('offline.cache.hint')}
        >
          <Meter share={sizeBytes / limitBytes} label={usage} />
          {isFull && <Callout title={t('offline.cache.full')} body={t('offline.cache.fullHint')} />}
        </GroupRow>
        <GroupRow title={t('offline.cache.clear')} onPress={() => setConfirmingClear(true)} />
      </Group>
      <DownloadedAreas />
      {isConfirmingClear && (
        <ConfirmSheet
          danger
          title={t('offline.cache.clearTitle')}
          body={
            sizeBytes > pinnedBytes
              ? t('offline.cache.clearBody', { size: formatByteSize(sizeBytes - pinnedBytes) })
              : t('offline.cache.clearLittleBody')
          }
          confirmLabel={t('offline.cache.clearConfirm')}
          onConfirm={() => void chartCache.clearCache()}
          onClose={() => setConfirmingClear(false)}
        />
      )}
    </>
  );
}
