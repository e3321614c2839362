import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Sheet } from '../../../components/dialogs/Sheet';
import { Callout } from '../../../components/molecules/Callout';
import { parseCode } from '../../../domain/relay/pairCode';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { makeStyles, radius, useFrame } from '../../../theme';

interface Props {
  onCode: (code: string) => void;
  onClose: () => void;
}

export function ScanSheet({ onCode, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { adapters, services } = useApp();
  const { Viewfinder } = adapters.scanner;
  const height = Math.min(360, useFrame().height * 0.5);
  const grant = useAppStore('permissions', (grants) => grants.camera);
  const [hasFailed, setFailed] = useState(false);
  const [hasScannedOtherCode, setScannedOtherCode] = useState(false);

  function handleScan(text: string): void {
    const code = parseCode(text);
    if (!code) return setScannedOtherCode(true);
    adapters.haptics.tap();
    onCode(code);
  }

  return (
    <Sheet title={t('pairing.join.scan')} onClose={onClose}>
      {grant !== 'granted' ? (
        <Callout
          icon="camera-off-outline"
          title={t('pairing.camera.needed')}
          body={t('pairing.camera.why')}
          action={{
            label: t(grant === 'denied' ? 'pairing.camera.settings' : 'pairing.camera.allow'),
            onPress: () => void services.permissions.remedy('camera'),
          }}
        />
      ) : hasFailed ? (
        <Callout
          icon="camera-off-outline"
          title={t('pairing.camera.failed')}
          body={t('pairing.camera.typeInstead')}
        />
      ) : (
        <>
          <View style={[styles.viewfinder, { height }]}>
            <Viewfinder onScan={handleScan} onFail={() => setFailed(true)} />
            <View style={styles.reticle} />
          </View>
          <AppText
            kind="caption"
            center
            aria-live="polite"
            color={hasScannedOtherCode ? 'danger' : 'secondary'}
          >
            {t(hasScannedOtherCode ? 'pairing.join.notOurs' : 'pairing.join.aim')}
          </AppText>
        </>
      )}
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  viewfinder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  reticle: {
    height: '70%',
    aspectRatio: 1,
    borderWidth: 3,
    borderRadius: radius.sheet,
    borderColor: colors.primary,
  },
}));
