import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Button } from '../../../components/atoms/Button';
import { Sheet } from '../../../components/dialogs/Sheet';
import { Callout } from '../../../components/molecules/Callout';
import type { ViewedArea } from '../../../domain/chartCache/cells';
import { DAILY_MOBILE_DATA_BYTES } from '../../../domain/chartCache/mobileData';
import { estimatePin, getPinnedCells, listAreaCells } from '../../../domain/chartCache/pins';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { formatAreaExtent, formatByteSize } from '../../../presentation/chartCache';
import { getOfflineCause } from '../../../store/chartCacheStore';
import { DownloadedAreas } from './DownloadedAreas';
import { useCacheUsage } from './useCacheUsage';
import { useViewStatus, VIEW_STATUS_STYLES } from './useViewStatus';

/** Says what prevents saving. If nothing does, it shows only beside the download offer. */
function ViewStatusNote({ view, canDownload }: { view: ViewedArea; canDownload: boolean }) {
  const { t } = useTranslation();
  const status = useViewStatus(view);
  const isPaused = useAppStore('chartCache', (cache) => cache.isAutoSavePaused);
  const cause = useAppStore('chartCache', (cache) => {
    const offlineCause = getOfflineCause(cache);
    if (offlineCause) return t(`offline.reachability.${offlineCause}`);
    if (cache.failureCode) return t(`offline.failure.${cache.failureCode}`);
    return status === 'unsaved' && !isPaused ? t('offline.view.noRoom') : null;
  });
  if (!cause && isPaused) {
    const limit = formatByteSize(DAILY_MOBILE_DATA_BYTES);
    return (
      <Callout
        icon="pause"
        title={t('offline.button.paused')}
        body={t('offline.mobileData.paused', { limit })}
      />
    );
  }
  if (!cause && !canDownload) return null;
  // A green tick must not stand over a fault, or over a download that the fault has stopped.
  const style = cause ? VIEW_STATUS_STYLES.unsaved : VIEW_STATUS_STYLES[status];
  const body = cause ?? t('offline.view.savedHint');
  return <Callout {...style} title={t(`offline.view.${status}`)} body={body} />;
}

function DownloadSheet({ view }: { view: ViewedArea }) {
  const { t } = useTranslation();
  const { chartCache } = useApp().services;
  const { packs, pins, limitBytes } = useCacheUsage();
  const hasToken = useAppStore('chartCache', (cache) => cache.reachability !== 'missing');
  const isMetered = useAppStore('device', (device) => device.metered);
  const { sizeBytes, errorCode } = estimatePin({ packs, pins }, view, limitBytes);
  const pinnedCells = getPinnedCells(pins);
  const isPinned =
    errorCode !== 'tooWide' && listAreaCells(view).every((cell) => pinnedCells.has(cell));
  const canDownload = hasToken && !isPinned && !errorCode;
  const textValues = {
    size: formatByteSize(sizeBytes),
    limit: formatByteSize(limitBytes),
    extent: formatAreaExtent(view),
  };

  const closeSheet = () => chartCache.setSheetView(null);
  const action = canDownload ? (
    <Button
      grow
      kind="primary"
      icon="download"
      label={t('offline.download.action')}
      onPress={() => chartCache.pinArea(view)}
    />
  ) : (
    <Button grow label={t('common.done')} onPress={closeSheet} />
  );

  return (
    <Sheet title={t('offline.title')} onClose={closeSheet} actions={action}>
      {canDownload && (
        <View>
          <AppText kind="strong">{t('offline.download.estimate', textValues)}</AppText>
          {isMetered && (
            <AppText kind="strong" color="warning">
              {t('offline.mobileData.warning')}
            </AppText>
          )}
          <AppText color="secondary">{t('offline.download.offer')}</AppText>
        </View>
      )}
      <ViewStatusNote view={view} canDownload={canDownload} />
      {hasToken && !isPinned && errorCode && (
        <Callout
          title={t('offline.download.tooLarge', textValues)}
          body={t(`offline.download.${errorCode}`, textValues)}
        />
      )}
      {pins.length > 0 && <DownloadedAreas />}
    </Sheet>
  );
}

/** Offers to download a view, and lists the downloaded areas. The download button opens it. */
export const OfflineSheet = memo(function OfflineSheet() {
  const view = useAppStore('chartCache', (cache) => cache.sheetView);
  return view && <DownloadSheet view={view} />;
});
