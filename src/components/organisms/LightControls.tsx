import { View } from 'react-native';

import { SETTING_RANGES, THEME_CHOICES } from '../../domain/settings';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { makeStyles, space } from '../../theme';
import { Fader } from '../atoms/Fader';
import { Glyph } from '../atoms/Glyph';
import { RoundButton } from '../atoms/RoundButton';
import { Words } from '../atoms/Words';
import { Pills } from '../molecules/Pills';

/** The theme and the dimmer. */
export function LightControls() {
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
      <Words kind="caption">{t(`settings.themeHint.${theme}`)}</Words>
      <View style={styles.dimmer}>
        <Glyph name="brightness-6" color="secondary" />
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
      <Words kind="caption">
        {pct === null ? t('settings.dimmer.automatic') : t('settings.dimmer.level', { pct })}
      </Words>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  controls: { gap: space.sm },
  dimmer: { flexDirection: 'row', alignItems: 'center', gap: space.md },
}));
