import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppIcon } from '../../../components/atoms/AppIcon';
import { AppPressable } from '../../../components/atoms/AppPressable';
import { AppText } from '../../../components/atoms/AppText';
import { makeStyles, radius, space, useTheme } from '../../../theme';

/** Six characters make a symbol of 21 modules, and a scanner needs four blank ones around it. */
const QUIET_ZONE_RATIO = 4 / 21;

/** Black on white in every theme, as cameras need. In Red it waits for a tap, to preserve night vision. */
export function PairQr({ code, size }: { code: string; size: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name } = useTheme();
  const [isRevealed, setRevealed] = useState(false);

  if (name === 'red' && !isRevealed) {
    return (
      <AppPressable
        onPress={() => setRevealed(true)}
        style={[styles.frame, styles.cover, { width: size, minHeight: size }]}
      >
        <AppIcon name="qrcode" size={44} color="primary" />
        <AppText kind="small" center>
          {t('pairing.showQr')}
        </AppText>
        <AppText kind="caption" center>
          {t('pairing.qrIsBright')}
        </AppText>
      </AppPressable>
    );
  }
  return (
    <View accessible role="img" aria-label={t('pairing.qr')} style={styles.frame}>
      <QRCode value={code} size={size} quietZone={size * QUIET_ZONE_RATIO} ecl="H" />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  cover: { alignItems: 'center', gap: space.xs, padding: space.sm },
}));
