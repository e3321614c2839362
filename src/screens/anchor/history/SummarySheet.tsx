import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { Sheet } from '../../../components/dialogs/Sheet';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { AnchorageDetail } from './AnchorageDetail';

/** Opens by itself after Disarm. */
export function SummarySheet({ extraAction }: { extraAction: ReactNode }) {
  const { t } = useTranslation();
  const { dismissSummary } = useApp().services.anchorHistory;
  const anchorage = useAppStore('anchorHistory', (history) => history.endedAnchorage);
  if (!anchorage) return null;

  const actions = (
    <>
      {extraAction}
      <Button grow kind="primary" label={t('common.done')} onPress={dismissSummary} />
    </>
  );
  return (
    <Sheet title={t('anchorHistory.summary')} onClose={dismissSummary} actions={actions}>
      <AnchorageDetail anchorage={anchorage} />
    </Sheet>
  );
}
