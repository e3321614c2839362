import { Button } from '../../../components/atoms/Button';
import { Sheet } from '../../../components/dialogs/Sheet';
import { Callout } from '../../../components/molecules/Callout';
import { Group } from '../../../components/molecules/Group';
import { GroupRow } from '../../../components/molecules/GroupRow';
import type { ViewedArea } from '../../../domain/chartCache/cells';
import { cellsToKeep, estimatePin, pinnedCells } from '../../../domain/chartCache/pins';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { t } from '../../../i18n';
import { outOfReach } from '../../../store/chartCacheStore';
import { extentText, sizeText } from './cacheWords';
import { KeptAreas } from './KeptAreas';
import { useLedger } from './useLedger';
import { useViewState, VIEW_LOOKS } from './useViewState';

function ViewNote({ view }: { view: ViewedArea }) {
  const state = useViewState(view);
  const body = useAppStore('chartCache', (cache) => {
    const reach = outOfReach(cache);
    if (reach) return t(`offline.reach.${reach}`);
    if (state !== 'unsaved') return t('offline.view.savedHint');
    return t(cache.failing ? 'offline.saveFailed' : 'offline.view.noRoom');
  });
  return <Callout {...VIEW_LOOKS[state]} title={t(`offline.view.${state}`)} body={body} />;
}

/** Says whether the view is saved, offers to keep it, and lists the kept areas. */
export function OfflineSheet({ view, onClose }: { view: ViewedArea; onClose: () => void }) {
  const { chartCache } = useApp().services;
  const { packs, pins, limitBytes } = useLedger();
  const { sizeBytes, refusal } = estimatePin({ packs, pins }, view, limitBytes);
  const pinned = pinnedCells(pins);
  const kept = refusal !== 'tooWide' && cellsToKeep(view).every((cell) => pinned.has(cell));
  const figures = {
    size: sizeText(sizeBytes),
    limit: sizeText(limitBytes),
    extent: extentText(view),
  };

  const action =
    kept || refusal ? (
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
      {kept ? (
        <KeptAreas />
      ) : refusal ? (
        <Callout
          title={t('offline.keep.tooLarge', figures)}
          body={t(`offline.keep.${refusal}`, figures)}
        />
      ) : (
        <Group>
          <GroupRow title={t('offline.keep.estimate', figures)} hint={t('offline.keep.offer')} />
        </Group>
      )}
      <ViewNote view={view} />
      {!kept && pins.length > 0 && <KeptAreas />}
    </Sheet>
  );
}
