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
  const connected = useAppStore('device', (device) => device.connected);
  const cause = failure === 'relay-full' ? 'full' : connected ? 'relay' : 'offline';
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
  const refused = useAppStore('pairing', ({ status }) => status === 'refused');
  const [failure, setFailure] = useState<RelayFailure | null>(null);
  const [unpairing, setUnpairing] = useState(false);

  useEffect(() => void pairing.pair().then(setFailure), [pairing]);

  function startAnew(): void {
    setFailure(null);
    pairing.unpair();
    void pairing.pair().then(setFailure);
  }

  if (unpairing) {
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
    const retry = <Button grow kind="primary" label={t('common.tryAgain')} onPress={startAnew} />;
    return (
      <Sheet title={t('pairing.pairWatcher')} onClose={onClose} actions={failure && retry}>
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
        label={t(refused ? 'pairing.newCode' : 'common.done')}
        onPress={refused ? startAnew : onClose}
      />
    </>
  );
  return (
    <Sheet title={t('pairing.pairWatcher')} onClose={onClose} actions={actions}>
      <Invitation code={code} />
    </Sheet>
  );
}
