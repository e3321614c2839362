import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Sheet } from '../../components/dialogs/Sheet';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { formatDateTime } from '../../presentation/dates';

/** Asks, on any tab, whether a recording continues after a long gap. */
export function LongGapSheet() {
  const { t } = useTranslation();
  const { continueAfterGap, finishBeforeGap } = useApp().services.tracks;
  const lastSeenAt = useAppStore('tracks', ({ longGap }) => longGap?.lastSeenAt);
  const name = useAppStore('tracks', ({ recording }) => recording?.name ?? '');
  if (!lastSeenAt) return null;

  const actions = (
    <>
      <Button grow label={t('tracks.longGap.continue')} onPress={continueAfterGap} />
      <Button grow kind="primary" label={t('tracks.longGap.finish')} onPress={finishBeforeGap} />
    </>
  );
  return (
    <Sheet insistent title={t('tracks.longGap.title')} actions={actions} onClose={continueAfterGap}>
      <AppText>{t('tracks.longGap.body', { name, time: formatDateTime(lastSeenAt) })}</AppText>
    </Sheet>
  );
}
