import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useTouchDownPress } from '../../hooks/useTouchDownPress';
import { lacksLocation } from '../../store/permissionsStore';
import { makeStyles, radius, space, useTheme } from '../../theme';
import { MOB_CLEARANCE_PX } from '../../theme/theme';
import { AppIcon } from '../atoms/AppIcon';
import { AppPressable } from '../atoms/AppPressable';
import { AppText } from '../atoms/AppText';

/** Floats in the same place over every screen, sheet and alarm. */
export function MobButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tabBarHeight } = useTheme();
  const insets = useSafeAreaInsets();
  const { mob } = useApp().services;
  const pressHandlers = useTouchDownPress(mob.press);
  const isUnavailable = useAppStore('permissions', lacksLocation);
  const color = isUnavailable ? 'danger' : 'onDanger';
  const positionStyle = {
    right: insets.right + space.sm,
    bottom: insets.bottom + tabBarHeight + MOB_CLEARANCE_PX,
  };
  return (
    <AppPressable
      aria-label={t('mob.buttonLabel')}
      testID="mob-button"
      repeatable
      {...pressHandlers}
      style={[styles.button, isUnavailable && styles.unavailable, positionStyle]}
    >
      <AppIcon
        name={isUnavailable ? 'map-marker-off-outline' : 'lifebuoy'}
        size={20}
        color={color}
      />
      <AppText kind="strong" color={color} allowFontScaling={false} style={styles.name}>
        {t('mob.short')}
      </AppText>
    </AppPressable>
  );
}

const useStyles = makeStyles(({ colors, mobSize }) => ({
  button: {
    position: 'absolute',
    width: mobSize,
    height: mobSize,
    alignItems: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.onDanger,
    backgroundColor: colors.danger,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
  unavailable: { backgroundColor: colors.surface, borderColor: colors.danger },
  name: { fontWeight: '800' },
}));
