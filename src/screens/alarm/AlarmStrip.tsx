import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/atoms/Button';
import { AppIcon } from '../../components/atoms/AppIcon';
import { AppText } from '../../components/atoms/AppText';
import { CAUSE_ICONS } from '../../components/organisms/causeIcons';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { getAlarmCause } from '../../services/alarm/alarmText';
import { getAlertText, isAnchorAlarm } from '../../services/alarm/alertTable';
import { makeStyles, radius, space } from '../../theme';

/** An alarm in one line, for a screen that matters more. */
export function AlarmStrip() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { alarm } = useApp().services;
  const alarms = useAppStore('alarm', ({ activeAlerts }) => activeAlerts).filter(isAnchorAlarm);
  if (!alarms[0]) return null;

  return (
    <View role="alert" style={styles.strip}>
      <AppIcon name={CAUSE_ICONS[getAlarmCause(alarms[0])]} color="danger" />
      <AppText kind="small" color="danger" maxFontSizeMultiplier={1.3} style={styles.title}>
        {alarms.map((active) => getAlertText(active).title).join(' · ')}
      </AppText>
      <Button kind="danger" label={t('alarm.acknowledge')} onPress={alarm.acknowledge} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xs,
    paddingLeft: space.sm,
    borderWidth: 1.5,
    borderRadius: radius.sheet,
    borderColor: colors.danger,
    backgroundColor: colors.surface,
  },
  title: { flex: 1 },
}));
