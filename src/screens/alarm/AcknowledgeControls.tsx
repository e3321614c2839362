import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '../../components/atoms/AppPressable';
import { AppText } from '../../components/atoms/AppText';
import type { AnchorAlarm } from '../../domain/alert';
import { OFFLINE_SNOOZE_MS } from '../../domain/relay/remoteWatch';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { formatDuration } from '../../presentation/time';
import { makeStyles, radius, space, useTheme } from '../../theme';
import { useAlarmColors } from './useAlarmColors';

/** Acknowledge, and the long snooze while this phone has no internet. */
export function AcknowledgeControls({
  alarm,
  onSilenced,
}: {
  alarm: AnchorAlarm;
  onSilenced: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, foreground } = useAlarmColors();
  const { services } = useApp();
  const canSnooze = alarm.kind === 'link-lost' && alarm.cause === 'offline' && !alarm.isResolved;
  const isBoatRinging = useAppStore(
    'watcher',
    ({ remoteWatch }) => remoteWatch?.message.state === 'alarm',
  );
  const willRingAgain = !alarm.isResolved || (isBoatRinging && alarm.kind !== 'link-lost');
  const textProps = { center: true, maxFontSizeMultiplier: 1.2 };

  function acknowledgeAlarm(): void {
    services.alarm.acknowledge();
    onSilenced();
  }

  function snoozeAlarm(): void {
    services.watcher.snoozeWhileOffline();
    onSilenced();
  }

  return (
    <View style={styles.actions}>
      <View style={styles.buttons}>
        <AppPressable
          onPress={acknowledgeAlarm}
          style={[styles.acknowledge, { backgroundColor: colors[foreground] }]}
        >
          <AppText {...textProps} kind={canSnooze ? 'title' : 'headline'} color={background}>
            {t('alarm.acknowledge')}
          </AppText>
        </AppPressable>
        {canSnooze && (
          <AppPressable
            onPress={snoozeAlarm}
            style={[styles.snooze, { borderColor: colors[foreground] }]}
          >
            <AppText {...textProps} kind="strong" color={foreground}>
              {t('alarm.snooze', { duration: formatDuration(OFFLINE_SNOOZE_MS / 1000) })}
            </AppText>
          </AppPressable>
        )}
      </View>
      <AppText {...textProps} kind="caption" color={foreground}>
        {t(willRingAgain ? 'alarm.returns' : 'alarm.continues')}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({ sideways, tablet }) => ({
  actions: { gap: space.xs },
  buttons: { flexDirection: 'row', gap: space.sm },
  acknowledge: {
    flex: 3,
    minHeight: tablet ? 120 : sideways ? 72 : 80,
    borderRadius: radius.sheet,
  },
  snooze: { flex: 2, borderWidth: 2, borderRadius: radius.sheet },
}));
