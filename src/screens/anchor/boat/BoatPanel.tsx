import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { RoundButton } from '../../../components/atoms/RoundButton';
import { Callout } from '../../../components/molecules/Callout';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { Group } from '../../../components/molecules/Group';
import { GroupRow } from '../../../components/molecules/GroupRow';
import { CAUSE_ICONS } from '../../../components/organisms/causeIcons';
import { isWatching } from '../../../domain/anchor/watch';
import type { LatLon } from '../../../domain/geodesy';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { useLocationRemedy } from '../../../hooks/useLocationRemedy';
import { PairingWarning } from '../pairing/PairingWarning';
import { PairWatcher } from '../pairing/PairWatcher';
import { Readiness } from '../Readiness';
import { RoleChoice } from '../RoleChoice';
import { SwingLayout } from '../SwingLayout';
import { BoatChart } from './BoatChart';
import { OffsetSheet } from './OffsetSheet';
import { RadiusControl } from './RadiusControl';
import { WatchFigures } from './WatchFigures';

export function BoatPanel() {
  const { t } = useTranslation();
  const { services, stores } = useApp();
  const { anchor, notify } = services;
  const watch = useAppStore('anchor', (state) => state.watch);
  const remedy = useLocationRemedy();
  const [offsetFrom, setOffsetFrom] = useState<LatLon | null>(null);

  function openOffset(): void {
    const { fix, live } = stores.position.getState();
    if (live) setOffsetFrom(fix);
    else notify({ text: t('anchor.needsFix'), tone: 'warning' });
  }

  function weigh(from: LatLon): void {
    anchor.weighAnchor();
    const run = () => stores.anchor.getState().watch ?? anchor.placeAnchor(from);
    notify({ text: t('anchor.weighed'), action: { label: t('common.undo'), run } });
  }

  if (remedy && !isWatching(watch)) {
    return (
      <SwingLayout top={<RoleChoice />}>
        <EmptyState icon="map-marker-off-outline" title={remedy.title} body={remedy.body}>
          <Button kind="primary" {...remedy.action} />
        </EmptyState>
      </SwingLayout>
    );
  }

  const top = (
    <>
      <RoleChoice />
      {remedy && <Callout tone="danger" {...remedy} />}
      {watch?.state === 'acknowledged' && watch.cause && (
        <Callout
          tone="danger"
          icon={CAUSE_ICONS[watch.cause]}
          title={t(`alarm.title.${watch.cause}`)}
          body={t(`anchor.quiet.${watch.cause}`)}
        />
      )}
      {isWatching(watch) && <Readiness />}
      {isWatching(watch) && <PairingWarning />}
    </>
  );
  const chart = (
    <BoatChart>
      {watch && (
        <RoundButton
          raised
          icon="math-compass"
          label={t('anchor.offset.title')}
          onPress={openOffset}
        />
      )}
      {watch?.state === 'idle' && (
        <RoundButton
          raised
          icon="map-marker-remove-outline"
          label={t('anchor.weigh')}
          onPress={() => weigh(watch)}
        />
      )}
    </BoatChart>
  );

  return (
    <SwingLayout top={top} chart={chart}>
      {watch ? (
        <WatchFigures watch={watch} />
      ) : (
        <Group>
          <GroupRow
            icon="math-compass"
            title={t('anchor.offset.invite')}
            hint={t('anchor.offset.inviteHint')}
            onPress={openOffset}
          />
        </Group>
      )}
      <RadiusControl />
      <Group>
        <PairWatcher />
      </Group>
      {offsetFrom && <OffsetSheet from={offsetFrom} onClose={() => setOffsetFrom(null)} />}
    </SwingLayout>
  );
}
