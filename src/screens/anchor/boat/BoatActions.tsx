import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { ConfirmSheet } from '../../../components/dialogs/ConfirmSheet';
import { SoundTestButton } from '../../../components/organisms/SoundTestButton';
import { isWatching } from '../../../domain/anchor/watch';
import { GOOD_ACCURACY_M } from '../../../domain/fix/fix';
import { distanceM, type LatLon } from '../../../domain/geodesy';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { useUnits } from '../../../hooks/useUnits';
import { getExactRadiusM } from '../../../store/anchorStore';
import { lacksLocation } from '../../../store/permissionsStore';
import { ReadinessSheet } from '../Readiness';
import { useReadinessIssues } from '../useReadinessIssues';

/** Drop, Arm and Disarm, with the questions that they raise. */
export function BoatActions() {
  const { t } = useTranslation();
  const { formatDistance } = useUnits();
  const { adapters, services, stores } = useApp();
  const { anchor, notify } = services;
  const watch = useAppStore('anchor', (state) => state.watch);
  const radiusM = useAppStore('anchor', getExactRadiusM);
  const disabled = useAppStore('permissions', lacksLocation);
  const paired = useAppStore('pairing', ({ pairCode }) => pairCode !== null);
  const distM = useAppStore('position', ({ fix }) => (watch && fix ? distanceM(watch, fix) : 0));
  const readinessIssues = useReadinessIssues();
  const [asking, setAsking] = useState<'outside' | 'disarm' | null>(null);
  const [listing, setListing] = useState(false);
  const outside = watch !== null && distM > radiusM;

  function undoDrop(previousAnchor: LatLon): void {
    // The toast can outlast Arm, and an armed anchor point moves only after a confirmation.
    if (isWatching(stores.anchor.getState().watch)) notify({ text: t('anchor.undoArmed') });
    else anchor.placeAnchor(previousAnchor);
  }

  function drop(): void {
    if (!anchor.dropAnchor()) return notify({ text: t('anchor.needsFix'), tone: 'warning' });
    adapters.haptics.tap();
    if (watch) {
      const action = { label: t('common.undo'), run: () => undoDrop(watch) };
      notify({ text: t('anchor.moved'), action });
    }
    const accM = stores.position.getState().fix?.accM ?? 0;
    if (accM > GOOD_ACCURACY_M) {
      notify({
        text: t('anchor.coarseDrop', { accuracy: formatDistance(accM).text }),
        tone: 'warning',
      });
    }
  }

  /** It arms before it lists, so that dismissing the list never leaves the boat unwatched. */
  function arm(): void {
    anchor.arm();
    adapters.haptics.tap();
    setListing(readinessIssues.length > 0);
  }

  return (
    <>
      {isWatching(watch) ? (
        <>
          <SoundTestButton grow />
          <Button
            grow
            kind="caution"
            label={t('anchor.disarm')}
            onPress={() => setAsking('disarm')}
          />
        </>
      ) : (
        <>
          <Button
            grow
            kind={!watch || outside ? 'primary' : 'plain'}
            icon={watch ? undefined : 'anchor'}
            label={t('anchor.drop')}
            disabled={disabled}
            onPress={drop}
          />
          {watch && (
            <Button
              grow
              kind={outside ? 'plain' : 'primary'}
              icon="shield-check-outline"
              label={t('anchor.arm')}
              disabled={disabled}
              onPress={outside ? () => setAsking('outside') : arm}
            />
          )}
        </>
      )}
      {asking === 'outside' && watch && (
        <ConfirmSheet
          title={t('anchor.outside.title')}
          body={t('anchor.outside.body', {
            distance: formatDistance(distM).text,
            radius: formatDistance(radiusM).text,
          })}
          confirmLabel={t('anchor.outside.confirm')}
          onConfirm={arm}
          onClose={() => setAsking(null)}
        />
      )}
      {asking === 'disarm' && (
        <ConfirmSheet
          danger
          title={t('anchor.disarming.title')}
          body={t(paired ? 'anchor.disarming.paired' : 'anchor.disarming.body')}
          confirmLabel={t('anchor.disarm')}
          cancelLabel={t('anchor.disarming.keep')}
          onConfirm={anchor.disarm}
          onClose={() => setAsking(null)}
        />
      )}
      {listing && (
        <ReadinessSheet
          readinessIssues={readinessIssues}
          intro={t('anchor.readiness.armed')}
          onClose={() => setListing(false)}
        />
      )}
    </>
  );
}
