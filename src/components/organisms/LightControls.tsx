import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SETTING_RANGES, THEME_CHOICES } from '../../domain/settings';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { makeStyles, space } from '../../theme';
import { Fader } from '../atoms/Fader';
import { AppIcon } from '../atoms/AppIcon';
import { RoundButton } from '../atoms/RoundButton';
import { AppText } from '../atoms/AppText';
import { Pills } from '../molecules/Pills';

/** The theme and the dimmer. */
export function LightControls() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { change } = useApp().services.settings;
  const theme = useAppStore('settings', (settings) => settings.theme);
  const pct = useAppStore(
    'settings',
    ({ brightness }) => brightness && Math.round(brightness * 100),
  );
  return (
    <View style={styles.controls}>
      <Pills
        label={t('settings.theme.title')}
        options={THEME_CHOICES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={theme}
        onChange={(value) => change({ theme: value })}
      />
      <AppText kind="caption">{t(`settings.themeHint.${theme}`)}</AppText>
      <View style={styles.dimmer}>
        <AppIcon name="brightness-6" color="secondary" />
        <Fader
          label={t('settings.dimmer.title')}
          minimumValue={SETTING_RANGES.brightness.min * 100}
          maximumValue={100}
          step={5}
          value={pct ?? 100}
          onValueChange={(value) => change({ brightness: Math.round(value) / 100 })}
        />
        <RoundButton
          icon="brightness-auto"
          label={t('settings.dimmer.release')}
          active={pct === null}
          onPress={() => change({ brightness: pct === null ? 0.5 : null })}
        />
      </View>
      <AppText kind="caption">
        {pct === null ? t('settings.dimmer.automatic') : t('settings.dimmer.level', { pct })}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  controls: { gap: space.sm },
  dimmer: { flexDirection: 'row', alignItems: 'center', gap: space.md },
}));
