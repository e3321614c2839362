import { View } from 'react-native';

import { Button } from '../../components/atoms/Button';
import { Words } from '../../components/atoms/Words';
import { GroupRow } from '../../components/molecules/GroupRow';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useMotion } from '../../hooks/useMotion';
import { t } from '../../i18n';
import { dateTimeText } from '../../presentation/dates';
import { showHeel } from '../../presentation/quantities';
import { makeStyles, space } from '../../theme';

function HeelNow() {
  const styles = useStyles();
  const heelDeg = useAppStore('attitude', (attitude) => attitude.heelDeg);
  useMotion('digits');
  return (
    <View style={styles.heel}>
      <Words kind="label">{t('instruments.heel.title')}</Words>
      <Words kind="digits" style={styles.digits} testID="level-heel">
        {showHeel(heelDeg).digits}
      </Words>
    </View>
  );
}

export function LevelRow() {
  const styles = useStyles();
  const { setLevel, resetLevel } = useApp().services.attitude;
  const setAt = useAppStore('attitude', ({ mount }) => mount?.setAt);
  return (
    <GroupRow
      title={t('compass.level.title')}
      hint={
        setAt ? t('compass.level.setAt', { when: dateTimeText(setAt) }) : t('compass.level.unset')
      }
      end={<HeelNow />}
    >
      <View style={styles.buttons}>
        <Button grow icon="spirit-level" label={t('compass.level.set')} onPress={setLevel} />
        {setAt ? <Button grow label={t('compass.level.reset')} onPress={resetLevel} /> : null}
      </View>
      <Words kind="caption">{t('compass.level.how')}</Words>
    </GroupRow>
  );
}

const useStyles = makeStyles(({ scale }) => ({
  heel: { minWidth: 56 * scale, alignItems: 'flex-end' },
  digits: { fontSize: 20 * scale },
  buttons: { flexDirection: 'row', gap: space.sm },
}));
