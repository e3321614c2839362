import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { RoundButton } from '../../components/atoms/RoundButton';
import { useApp } from '../../hooks/useApp';
import { makeStyles, radius, space } from '../../theme';
import { BearingCaution } from './Cautions';

/** Names the mark or waypoint to which the next bearing will be linked. */
export function BearingTargetCard({ name }: { name: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bearings } = useApp().services;

  function cancelBearing(): void {
    bearings.setTarget(null);
    router.navigate('/chart');
  }

  return (
    <ScrollView tabIndex={0} style={styles.fill} contentContainerStyle={styles.content}>
      <View style={styles.card}>
        <View style={styles.fill}>
          <AppText kind="label">{t('plots.target.title')}</AppText>
          <AppText kind="title" role="heading" maxFontSizeMultiplier={1.3} testID="bearing-target">
            {name}
          </AppText>
        </View>
        <RoundButton icon="close" label={t('plots.target.cancel')} onPress={cancelBearing} />
      </View>
      <BearingCaution />
      <AppText kind="caption">{t('plots.target.hint')}</AppText>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  content: { gap: space.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    paddingLeft: space.md,
    borderWidth: 1.5,
    borderColor: colors.primary,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
