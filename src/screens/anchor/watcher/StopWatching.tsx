import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { ConfirmSheet } from '../../../components/dialogs/ConfirmSheet';
import { useApp } from '../../../hooks/useApp';

export function StopWatching() {
  const { t } = useTranslation();
  const { watcher } = useApp().services;
  const [isAsking, setAsking] = useState(false);
  const label = t('pairing.leave.label');
  return (
    <>
      <Button grow kind="caution" label={label} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          danger
          title={t('pairing.leave.question')}
          body={t('pairing.leave.body')}
          confirmLabel={label}
          onConfirm={watcher.stopWatching}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
