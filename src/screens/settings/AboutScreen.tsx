import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { version } from '../../../package.json';
import { BrandMark } from '../../components/atoms/BrandMark';
import { AppText } from '../../components/atoms/AppText';
import { Group } from '../../components/molecules/Group';
import { GroupRow } from '../../components/molecules/GroupRow';
import { useApp } from '../../hooks/useApp';
import { makeStyles, space, useTheme } from '../../theme';
import { SettingsPage } from './SettingsPage';

const SECTIONS = [
  ['safety', ['safety.chart', 'safety.alarm']],
  ['privacy', ['privacy.phone', 'privacy.mapbox', 'privacy.relay']],
  [
    'credits',
    ['credits.chart', 'credits.weather', 'credits.tides', 'credits.variation', 'credits.type'],
  ],
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { diagnostics } = useApp().services;
  return (
    <SettingsPage title={t('settings.about.title')} back="/settings">
      <View style={styles.brand}>
        <BrandMark size={72} color={colors.text} />
        <AppText kind="headline">{t('common.appName')}</AppText>
        <AppText kind="caption">{t('settings.about.version', { version })}</AppText>
      </View>
      <Group title={t('diagnostics.title')}>
        <GroupRow
          title={t('diagnostics.share.title')}
          hint={t('diagnostics.share.body')}
          onPress={() => void diagnostics.shareLog()}
        />
      </Group>
      {SECTIONS.map(([section, rows]) => (
        <Group key={section} title={t(`settings.about.${section}.title`)}>
          {rows.map((row) => (
            <GroupRow
              key={row}
              title={t(`settings.about.${row}.title`)}
              hint={t(`settings.about.${row}.body`)}
            />
          ))}
        </Group>
      ))}
    </SettingsPage>
  );
}

const useStyles = makeStyles(() => ({
  brand: { alignItems: 'center', gap: space.xs, paddingTop: space.lg },
}));
