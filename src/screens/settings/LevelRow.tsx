import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/atoms/Button';
import { AppText } from '../../components/atoms/AppText';
import { GroupRow } from '../../components/molecules/GroupRow';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useMotion } from '../../hooks/useMotion';
import { formatDateTime } from '../../presentation/dates';
import { formatHeel } from '../../presentation/quantities';
import { makeStyles, space } from '../../theme';

function CurrentHeel() {
  const { t } = useTranslation();
  const styles = useStyles();
  const heelDeg = useAppStore('attitude', (attitude) => attitude.heelDeg);
  useMotion('digits');
  return (
    <View style={styles.heel}>
      <AppText kind="label">{t('instruments.heel.title')}</AppText>
      <AppText kind="digits" style={styles.digits} testID="level-heel">
        {formatHeel(heelDeg).digits}
      </AppText>
    </View>
  );
}

export function LevelRow() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { setLevel, resetLevel } = useApp().services.attitude;
  const setAt = useAppStore('attitude', ({ mount }) => mount?.setAt);
  return (
    <GroupRow
      title={t('compass.level.title')}
      hint={
        setAt ? t('compass.level.setAt', { when: formatDateTime(setAt) }) : t('compass.level.unset')
      }
      end={<CurrentHeel />}
    >
      <View style={styles.buttons}>
        <Button grow icon="spirit-level" label={t('compass.level.set')} onPress={setLevel} />
        {setAt ? <Button grow label={t('compass.level.reset')} onPress={resetLevel} /> : null}
      </View>
      <AppText kind="caption">{t('compass.level.how')}</AppText>
    </GroupRow>
  );
}

const useStyles = makeStyles(({ scale }) => ({
  heel: { minWidth: 56 * scale, alignItems: 'flex-end' },
  digits: { fontSize: 20 * scale },
  buttons: { flexDirection: 'row', gap: space.sm },
}));
