import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/atoms/Button';
import { AppText } from '../../../components/atoms/AppText';
import { Sheet } from '../../../components/dialogs/Sheet';
import { Callout } from '../../../components/molecules/Callout';
import type { ViewedArea } from '../../../domain/chartCache/cells';
import { cellsToKeep, estimatePin, pinnedCells } from '../../../domain/chartCache/pins';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { formatAreaExtent, formatByteSize } from '../../../presentation/chartCache';
import { outOfReach } from '../../../store/chartCacheStore';
import { KeptAreas } from './KeptAreas';
import { useLedger } from './useLedger';
import { useViewState, VIEW_LOOKS } from './useViewState';

/** Says why a view is not saved; or, when `inFull`, how far its being saved goes. */
function ViewNote({ view, inFull }: { view: ViewedArea; inFull: boolean }) {
  const { t } = useTranslation();
  const state = useViewState(view);
  const trouble = useAppStore('chartCache', (cache) => {
    const reach = outOfReach(cache);
    if (reach) return t(`offline.reach.${reach}`);
    if (state !== 'unsaved') return null;
    return t(cache.failing ? 'offline.saveFailed' : 'offline.view.noRoom');
  });
  if (!trouble && !inFull) return null;
  const body = trouble ?? t('offline.view.savedHint');
  return <Callout {...VIEW_LOOKS[state]} title={t(`offline.view.${state}`)} body={body} />;
}

function AreaOffer({ view }: { view: ViewedArea }) {
  const { t } = useTranslation();
  const { chartCache } = useApp().services;
  const { packs, pins, limitBytes } = useLedger();
  const { sizeBytes, refusal } = estimatePin({ packs, pins }, view, limitBytes);
  const pinned = pinnedCells(pins);
  const kept = refusal !== 'tooWide' && cellsToKeep(view).every((cell) => pinned.has(cell));
  const canKeep = !kept && !refusal;
  const figures = {
    size: formatByteSize(sizeBytes),
    limit: formatByteSize(limitBytes),
    extent: formatAreaExtent(view),
  };

  const onClose = () => chartCache.offerArea(null);
  const action = !canKeep ? (
    <Button grow label={t('common.done')} onPress={onClose} />
  ) : (
    <Button
      grow
      kind="primary"
      icon="pin-outline"
      label={t('offline.keep.action')}
      onPress={() => chartCache.keepArea(view)}
    />
  );

  return (
    <Sheet title={t('offline.title')} onClose={onClose} actions={action}>
      <ViewNote view={view} inFull={canKeep} />
      {!kept && refusal && (
        <Callout
          title={t('offline.keep.tooLarge', figures)}
          body={t(`offline.keep.${refusal}`, figures)}
        />
      )}
      {canKeep && (
        <View>
          <AppText kind="strong">{t('offline.keep.estimate', figures)}</AppText>
          <AppText color="secondary">{t('offline.keep.offer')}</AppText>
        </View>
      )}
      {pins.length > 0 && <KeptAreas />}
    </Sheet>
  );
}

/** Offers to keep a view, and lists the kept areas. The cache status opens it. */
export const OfflineSheet = memo(function OfflineSheet() {
  const view = useAppStore('chartCache', (cache) => cache.offered);
  return view && <AreaOffer view={view} />;
});
