import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppIcon } from '../../components/atoms/AppIcon';
import { AppPressable } from '../../components/atoms/AppPressable';
import { AppText } from '../../components/atoms/AppText';
import { CAUSE_ICONS } from '../../components/organisms/causeIcons';
import { FullScreenOverlay } from '../../components/organisms/FullScreenOverlay';
import type { AnchorAlarm } from '../../domain/alert';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { useUnits } from '../../hooks/useUnits';
import {
  getAlarmCause,
  getAlertDefinition,
  getAlertText,
  isAnchorAlarm,
} from '../../services/alarm/alertTable';
import { makeStyles, radius, space, useFrame } from '../../theme';

const INK = { color: 'onDanger', center: true, maxFontSizeMultiplier: 1.3 } as const;

function Distance({ alarm }: { alarm: AnchorAlarm }) {
  const { t } = useTranslation();
  const { formatDistance } = useUnits();
  const { distM, radiusM } = alarm;
  const { width, height } = useFrame();
  const fontSize = Math.round(Math.min(width / 5, height / (width > height ? 6 : 10)));
  if (distM === null) return null;

  return (
    <View>
      <AppText
        {...INK}
        kind="digits"
        testID="alarm-distance"
        allowFontScaling={false}
        style={{ fontSize }}
      >
        {formatDistance(distM).text}
      </AppText>
      <AppText {...INK} kind="strong">
        {t(getAlarmCause(alarm) === 'dragging' ? 'alarm.fromAnchor' : 'alarm.whenLastSeen')}
      </AppText>
      {radiusM !== null && (
        <AppText {...INK}>{t('alarm.radius', { radius: formatDistance(radiusM).text })}</AppText>
      )}
    </View>
  );
}

/** Covers every tab for as long as an alarm rings. */
export function AlarmScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { alarm } = useApp().services;
  const activeAlerts = useAppStore('alarm', (state) => state.activeAlerts);
  const highestAlarm = activeAlerts.find(isAnchorAlarm);
  if (!highestAlarm) return null;

  const { title, body } = getAlertText(highestAlarm);
  const otherTitles = activeAlerts
    .filter((alert) => alert !== highestAlarm && getAlertDefinition(alert.kind).screen)
    .map((alert) => getAlertText(alert).title);
  const acknowledge = () => {
    alarm.acknowledge();
    router.navigate('/anchor');
  };

  return (
    <FullScreenOverlay label={title} ground="danger">
      <ScrollView tabIndex={0} style={styles.scroll} contentContainerStyle={styles.message}>
        <View style={styles.cause}>
          <AppIcon name={CAUSE_ICONS[getAlarmCause(highestAlarm)]} size={72} color="onDanger" />
          <AppText {...INK} kind="headline" role="heading" style={styles.title}>
            {title}
          </AppText>
          <AppText {...INK} kind="strong">
            {body}
          </AppText>
          {otherTitles.map((otherTitle) => (
            <AppText key={otherTitle} {...INK} kind="strong">
              {t('alarm.also', { title: otherTitle })}
            </AppText>
          ))}
        </View>
        <Distance alarm={highestAlarm} />
      </ScrollView>
      <View style={styles.action}>
        <AppPressable onPress={acknowledge} style={styles.acknowledge}>
          <AppText {...INK} kind="headline" color="danger">
            {t('alarm.acknowledge')}
          </AppText>
        </AppPressable>
        <AppText {...INK} kind="caption">
          {t('alarm.returns')}
        </AppText>
      </View>
    </FullScreenOverlay>
  );
}

const useStyles = makeStyles(({ colors, mobZone, scale, sideways, tabBarHeight }) => ({
  scroll: { marginHorizontal: sideways ? mobZone.width - space.lg : space.lg },
  message: {
    flexGrow: 1,
    flexDirection: sideways ? 'row' : 'column',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: space.md,
    paddingVertical: space.md,
  },
  cause: {
    flexShrink: sideways ? 1 : 0,
    maxWidth: 360 * scale,
    alignItems: 'center',
    gap: space.sm,
  },
  title: { fontSize: 32 * scale, lineHeight: 40 * scale },
  action: {
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: sideways ? mobZone.width : space.lg,
    marginBottom: sideways ? space.md : tabBarHeight + mobZone.height - space.lg,
  },
  acknowledge: {
    width: '100%',
    maxWidth: 560,
    minHeight: 96 * scale,
    borderRadius: radius.sheet,
    backgroundColor: colors.onDanger,
  },
}));
