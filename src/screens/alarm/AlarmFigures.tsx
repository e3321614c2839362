import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import type { AnchorAlarm } from '../../domain/alert';
import { getDrift } from '../../domain/anchor/trail';
import { isCoarseFix } from '../../domain/fix/fix';
import { useAppStore } from '../../hooks/useAppStore';
import type { Swing } from '../../hooks/useSwing';
import { useUnits } from '../../hooks/useUnits';
import { formatCompassPoint, UNKNOWN } from '../../presentation/quantities';
import { formatClockMinutes, formatDuration } from '../../presentation/time';
import { makeStyles, space, useFrame } from '../../theme';
import { useAlarmColors } from './useAlarmColors';

export function AlarmDistance({ alarm, radiusM }: { alarm: AnchorAlarm; radiusM?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = useAlarmColors().foreground;
  const { formatDistance } = useUnits();
  const { width, height } = useFrame();
  const { distM, positionAgeS } = alarm;
  if (distM === null) return null;

  const fontSize = Math.round(Math.min(width, height) / 7);
  const textProps = { color, maxFontSizeMultiplier: 1.2 };
  return (
    <View style={styles.distance}>
      <AppText
        kind="digits"
        color={color}
        testID="alarm-distance"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: 1.2 * fontSize }}
      >
        {formatDistance(distM).text}
      </AppText>
      <View>
        <AppText {...textProps} kind="small">
          {positionAgeS === null
            ? t('alarm.fromAnchor')
            : t('alarm.lastSeen', { age: formatDuration(positionAgeS) })}
        </AppText>
        <AppText {...textProps} kind="caption">
          {t('alarm.radius', { radius: formatDistance(radiusM).text })}
        </AppText>
      </View>
    </View>
  );
}

function useDriftText({ trail, position, isLive }: Swing): string {
  const { t } = useTranslation();
  const { formatSpeed } = useUnits();
  const nowMs = useAppStore('time', (time) => time.nowMs);
  if (!position || !isLive || isCoarseFix(position)) return UNKNOWN;
  const drift = getDrift(trail, position.accM, nowMs);
  if (!drift) return UNKNOWN;
  return t('alarm.driftValue', {
    speed: formatSpeed(drift.sogKn).text,
    direction: formatCompassPoint(drift.cogDeg),
  });
}

/** The drift, the greatest distance, and the wall time `startedAtMs` at which the alarm began. */
export function AlarmFigures({ swing, startedAtMs }: { swing: Swing; startedAtMs: number | null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = useAlarmColors().foreground;
  const { formatDistance } = useUnits();
  const figures = [
    ['drift', useDriftText(swing)],
    ['max', swing.maxDistM !== null && formatDistance(swing.maxDistM).text],
    ['began', startedAtMs !== null && formatClockMinutes(startedAtMs)],
  ] as const;
  const textProps = { color, maxFontSizeMultiplier: 1.2 };

  return (
    <View>
      {figures.map(
        ([name, value]) =>
          value && (
            <View key={name} style={styles.figure}>
              <AppText {...textProps} kind="label">
                {t(`alarm.figures.${name}`)}
              </AppText>
              <AppText {...textProps} kind="digits" testID={`alarm-${name}`} style={styles.value}>
                {value}
              </AppText>
            </View>
          ),
      )}
    </View>
  );
}

const useStyles = makeStyles(({ sideways, tablet }) => {
  const fontSize = tablet ? 36 : sideways ? 18 : 22;
  return {
    distance: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'center',
      columnGap: space.md,
    },
    figure: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: space.sm,
    },
    value: { fontSize, lineHeight: Math.round(1.4 * fontSize) },
  };
});
