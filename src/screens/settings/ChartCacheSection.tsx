import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Meter } from '../../components/atoms/Meter';
import { ConfirmSheet } from '../../components/dialogs/ConfirmSheet';
import { Callout } from '../../components/molecules/Callout';
import { Group } from '../../components/molecules/Group';
import { GroupRow } from '../../components/molecules/GroupRow';
import { totalsOf } from '../../domain/chartCache/ledger';
import { useApp } from '../../hooks/useApp';
import { formatByteSize, formatCacheTotals } from '../../presentation/chartCache';
import { KeptAreas } from '../chart/offline/KeptAreas';
import { useLedger } from '../chart/offline/useLedger';

export function ChartCacheSection() {
  const { t } = useTranslation();
  const { chartCache } = useApp().services;
  const { packs, limitBytes, keptBytes, full } = useLedger();
  const { sizeBytes } = totalsOf(packs);
  const [clearing, setClearing] = useState(false);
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
          {full && <Callout title={t('offline.cache.full')} body={t('offline.cache.fullHint')} />}
        </GroupRow>
        <GroupRow title={t('offline.cache.clear')} onPress={() => setClearing(true)} />
      </Group>
      <KeptAreas />
      {clearing && (
        <ConfirmSheet
          danger
          title={t('offline.cache.clearTitle')}
          body={
            sizeBytes > keptBytes
              ? t('offline.cache.clearBody', { size: formatByteSize(sizeBytes - keptBytes) })
              : t('offline.cache.clearLittleBody')
          }
          confirmLabel={t('offline.cache.clearConfirm')}
          onConfirm={() => void chartCache.clear()}
          onClose={() => setClearing(false)}
        />
      )}
    </>
  );
}
