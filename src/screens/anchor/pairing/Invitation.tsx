import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Callout } from '../../../components/molecules/Callout';
import { formatCode } from '../../../domain/relay/pairCode';
import { useApp } from '../../../hooks/useApp';
import { useInView } from '../../../hooks/useInView';
import { makeStyles, space, useFrame, useTheme } from '../../../theme';
import { PairQr } from './PairQr';
import { usePairingStatus } from './usePairingStatus';

const POLL_INTERVAL_MS = 2000;
const MIN_STACKED_HEIGHT_PX = 760;

/** The code, to read and to scan, and whether a watcher has joined. */
export function Invitation({ code }: { code: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { adapters, services } = useApp();
  const { sideways } = useTheme();
  const isStacked = useFrame().height >= MIN_STACKED_HEIGHT_PX;
  const { status, ...callout } = usePairingStatus();

  useInView(
    useCallback(() => {
      if (status !== 'waiting') return;
      return adapters.clock.every(POLL_INTERVAL_MS, services.pairing.askForWatcher);
    }, [status, adapters, services]),
  );

  if (status === 'refused') return <Callout {...callout} />;
  return (
    <>
      <View style={isStacked ? styles.stacked : styles.row}>
        <PairQr code={code} size={isStacked ? 203 : sideways ? 174 : 145} />
        <View style={[styles.textColumn, !isStacked && styles.fill]}>
          <AppText
            kind="digits"
            center
            role="heading"
            testID="pair-code"
            aria-label={t('pairing.codeSpelled', { spelled: [...code].join(' ') })}
            allowFontScaling={false}
            style={isStacked || sideways ? styles.largeCode : styles.code}
          >
            {formatCode(code)}
          </AppText>
          <AppText kind="caption" center>
            {t('pairing.howToJoin')}
          </AppText>
          {sideways && <Callout {...callout} />}
        </View>
      </View>
      {!sideways && <Callout {...callout} />}
    </>
  );
}

const useStyles = makeStyles(() => ({
  stacked: { alignItems: 'center', gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  textColumn: { gap: space.sm },
  fill: { flex: 1 },
  code: { fontSize: 30, lineHeight: 40 },
  largeCode: { fontSize: 44, lineHeight: 58 },
}));
