import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useUnits } from '../../hooks/useUnits';
import { isLocationUnasked, lacksLocation } from '../../store/permissionsStore';
import { getFixStatus } from '../../store/positionSelectors';
import { makeStyles, space } from '../../theme';
import { AppIcon } from '../atoms/AppIcon';
import { AppText } from '../atoms/AppText';

interface Props {
  /** Puts the text under the icon. */
  isStacked: boolean;
  hasText: boolean;
}

export function GpsQuality({ isStacked, hasText }: Props) {
  const { t } = useTranslation();
  const { formatDistance } = useUnits();
  const styles = useStyles();
  const isOff = useAppStore('permissions', lacksLocation);
  const status = useAppStore('position', getFixStatus);
  const isLive = status !== 'stale' && !isOff;
  const accM = useAppStore('position', ({ fix }) => (fix?.accM ? Math.ceil(fix.accM) : null));
  const isGood = isLive && status === 'good';
  const isUnasked = useAppStore('permissions', isLocationUnasked);
  const color = isUnasked ? 'secondary' : isGood ? 'good' : 'warning';
  const accuracy = accM === null ? t('common.gps.on') : `±${formatDistance(accM).text}`;
  const liveQuality = status === 'unconfirmed' ? t('instruments.fix.unconfirmed') : accuracy;
  const quality = isLive ? liveQuality : t(isOff ? 'common.gps.off' : 'common.noFix');
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.gps.label', { quality })}
      testID="gps-quality"
      style={[styles.quality, !isStacked && styles.inline]}
    >
      <AppIcon
        name={isGood ? 'crosshairs-gps' : isLive ? 'crosshairs-question' : 'crosshairs-off'}
        size={16}
        color={color}
      />
      {hasText && (
        <AppText
          kind="small"
          color={color}
          maxFontSizeMultiplier={isStacked ? 1 : 1.1}
          style={isStacked && styles.stackedText}
        >
          {quality}
        </AppText>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ scale }) => ({
  quality: { alignItems: 'center', paddingHorizontal: space.xs },
  inline: { flexDirection: 'row', gap: space.xs },
  stackedText: { fontSize: 12 * scale, lineHeight: 15 * scale },
}));
