import { View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { formatDistance } from '../../presentation/quantities';
import { lacksLocation } from '../../store/permissionsStore';
import { getFixStatus } from '../../store/positionSelectors';
import { makeStyles, space } from '../../theme';
import { AppIcon } from '../atoms/AppIcon';
import { AppText } from '../atoms/AppText';

export function GpsQuality() {
  const styles = useStyles();
  const off = useAppStore('permissions', lacksLocation);
  const status = useAppStore('position', getFixStatus);
  const live = status !== 'stale' && !off;
  const accM = useAppStore('position', ({ fix }) => (fix?.accM ? Math.ceil(fix.accM) : null));
  const good = live && status === 'good';
  const color = good ? 'good' : 'warning';
  const accuracy = accM === null ? t('common.gps.on') : `±${formatDistance(accM).text}`;
  const liveQuality = status === 'unconfirmed' ? t('instruments.fix.unconfirmed') : accuracy;
  const quality = live ? liveQuality : t(off ? 'common.gps.off' : 'common.noFix');
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.gps.label', { quality })}
      testID="gps-quality"
      style={styles.quality}
    >
      <AppIcon
        name={good ? 'crosshairs-gps' : live ? 'crosshairs-question' : 'crosshairs-off'}
        size={16}
        color={color}
      />
      <AppText kind="small" color={color} maxFontSizeMultiplier={1.1}>
        {quality}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  quality: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
}));
