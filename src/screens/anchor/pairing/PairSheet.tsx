import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '../../../components/atoms/Button';
import { AppText } from '../../../components/atoms/AppText';
import { ConfirmSheet } from '../../../components/dialogs/ConfirmSheet';
import { Sheet } from '../../../components/dialogs/Sheet';
import { Callout } from '../../../components/molecules/Callout';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import type { RelayFailure } from '../../../ports/relay';
import { useTheme } from '../../../theme';
import { Invitation } from './Invitation';

function NoCode({ failure }: { failure: RelayFailure }) {
  const { t } = useTranslation();
  const isConnected = useAppStore('device', (device) => device.connected);
  const cause = failure === 'relay-full' ? 'full' : isConnected ? 'relay' : 'offline';
  return (
    <Callout
      icon="cloud-off-outline"
      title={t('pairing.noCode.title')}
      body={t(`pairing.noCode.${cause}`)}
    />
  );
}

/** Opening it gets a code, if the boat has none. */
export function PairSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { pairing } = useApp().services;
  const { colors } = useTheme();
  const code = useAppStore('pairing', ({ pairCode }) => pairCode);
  const isRefused = useAppStore('pairing', ({ status }) => status === 'refused');
  const [failure, setFailure] = useState<RelayFailure | null>(null);
  const [isUnpairing, setUnpairing] = useState(false);

  // An unused code expires while the app is in the background, even with this sheet open.
  useEffect(() => void pairing.pair().then(setFailure), [pairing, code]);

  function requestNewCode(): void {
    setFailure(null);
    pairing.unpair();
    void pairing.pair().then(setFailure);
  }

  if (isUnpairing) {
    return (
      <ConfirmSheet
        danger
        title={t('pairing.unpair.question')}
        body={t('pairing.unpair.body')}
        confirmLabel={t('pairing.unpair.label')}
        onConfirm={() => {
          pairing.unpair();
          onClose();
        }}
        onClose={() => setUnpairing(false)}
      />
    );
  }

  if (!code) {
    const retryButton = (
      <Button grow kind="primary" label={t('common.tryAgain')} onPress={requestNewCode} />
    );
    return (
      <Sheet title={t('pairing.pairWatcher')} onClose={onClose} actions={failure && retryButton}>
        {failure ? (
          <NoCode failure={failure} />
        ) : (
          <>
            <ActivityIndicator
              aria-label={t('common.loading')}
              size="large"
              color={colors.primary}
            />
            <AppText color="secondary" center>
              {t('pairing.gettingCode')}
            </AppText>
          </>
        )}
      </Sheet>
    );
  }

  const actions = (
    <>
      <Button
        grow
        kind="caution"
        label={t('pairing.unpair.label')}
        onPress={() => setUnpairing(true)}
      />
      <Button
        grow
        kind="primary"
        label={t(isRefused ? 'pairing.newCode' : 'common.done')}
        onPress={isRefused ? requestNewCode : onClose}
      />
    </>
  );
  return (
    <Sheet title={t('pairing.pairWatcher')} onClose={onClose} actions={actions}>
      <Invitation code={code} />
    </Sheet>
  );
}
