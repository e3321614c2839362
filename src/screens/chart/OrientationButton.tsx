import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '../../components/atoms/AppIcon';
import { AppPressable } from '../../components/atoms/AppPressable';
import { AppText } from '../../components/atoms/AppText';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { makeStyles, radius } from '../../theme';

/** Its needle points north, and its letters say what is up. */
export function OrientationButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { chart } = useApp().services;
  const orientation = useAppStore('chart', (state) => state.orientation);
  const upDeg = useAppStore('chart', (state) => state.upDeg);
  const mode = orientation === 'courseUp' && upDeg === null ? 'noCourse' : orientation;
  return (
    <AppPressable
      aria-label={t(`chart.controls.${mode}`)}
      onPress={chart.toggleOrientation}
      style={styles.button}
    >
      <View style={{ transform: [{ rotate: `${-(upDeg ?? 0)}deg` }] }}>
        <AppIcon name="navigation" size={18} color="danger" />
      </View>
      <AppText kind="label" color="text" allowFontScaling={false} style={styles.letters}>
        {t(`chart.controls.${mode}Short`)}
      </AppText>
    </AppPressable>
  );
}

const useStyles = makeStyles(({ colors, target }) => ({
  button: {
    width: target,
    height: target,
    alignItems: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  letters: { letterSpacing: -0.3, marginTop: -2 },
}));
