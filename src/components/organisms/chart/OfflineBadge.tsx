import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '../../atoms/AppIcon';
import { AppText } from '../../atoms/AppText';
import { useAppStore } from '../../../hooks/useAppStore';
import { getOfflineCause } from '../../../store/chartCacheStore';
import { makeStyles, radius, space } from '../../../theme';

/** Shows over a chart while only saved areas can be drawn. */
export function OfflineBadge() {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!useAppStore('chartCache', getOfflineCause)) return null;
  return (
    <View role="status" style={styles.badge}>
      <AppIcon name="cloud-off-outline" size={16} color="warning" />
      <AppText kind="small" color="warning" maxFontSizeMultiplier={1.2}>
        {t('offline.badge')}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({ colors, scale }) => ({
  badge: {
    minHeight: 28 * scale,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.warning,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
