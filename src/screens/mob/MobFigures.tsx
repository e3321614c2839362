import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { FittedDigits } from '../../components/atoms/FittedDigits';
import { LesserReading, Reading } from '../../components/molecules/Reading';
import type { MobEvent } from '../../domain/mob';
import { useAppStore } from '../../hooks/useAppStore';
import { useMobElapsed } from '../../hooks/useMobElapsed';
import { useUnits } from '../../hooks/useUnits';
import { formatMobEvent } from '../../presentation/mob';
import { formatLatitude, formatLongitude } from '../../presentation/position';
import { getFixStatus } from '../../store/positionSelectors';
import { makeStyles, radius, space, useFrame, useTheme } from '../../theme';
import { useRangeTo } from './useRangeTo';

export function MobFigures({ event }: { event: MobEvent }) {
  const { t } = useTranslation();
  const { formatDistance, formatSpeed, formatTrueDirection } = useUnits();
  const styles = useStyles();
  const { width, height } = useFrame();
  const isStacked = useTheme().tablet && width > height;
  const range = useRangeTo(event);
  const distance = formatDistance(range?.distM);
  const bearing = formatTrueDirection(range?.trueDeg);
  const sog = formatSpeed(useAppStore('position', ({ fix, live }) => (live ? fix?.sogKn : null)));
  const readingProps = {
    chars: 4,
    minHeight: height / 12,
    color: useAppStore('position', getFixStatus) === 'good' ? 'text' : 'stale',
  } as const;
  return (
    <View style={[styles.figures, isStacked && styles.stacked]}>
      <View style={styles.card}>
        <Reading
          label={t('mob.distance')}
          unit={distance.unit}
          digits={distance.digits}
          testID="mob-distance"
          {...readingProps}
        />
        <View style={styles.ruled}>
          <LesserReading
            label={t('mob.elapsed')}
            digits={useMobElapsed(event)}
            color="text"
            testID="mob-elapsed"
          />
        </View>
      </View>
      <View style={styles.card}>
        <Reading
          label={t('mob.bearing')}
          unit={bearing.unit}
          digits={bearing.digits}
          testID="mob-bearing"
          {...readingProps}
        />
        <View style={styles.ruled}>
          <LesserReading
            label={t('instruments.sog.title')}
            unit={sog.unit}
            digits={sog.digits}
            color="text"
            testID="mob-sog"
          />
        </View>
      </View>
    </View>
  );
}

/** Where the person fell, large enough to read out on the VHF. It stands beside the MOB button. */
export function CasualtyPosition({ event }: { event: MobEvent }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = event.approximate ? 'warning' : 'text';
  return (
    <View testID="mob-position" style={styles.position}>
      <AppText kind="small" color="danger" maxFontSizeMultiplier={1.1}>
        {t('mob.casualty', formatMobEvent(event))}
      </AppText>
      <FittedDigits digits={formatLatitude(event.lat)} chars={12} minHeight={22} color={color} />
      <FittedDigits digits={formatLongitude(event.lon)} chars={12} minHeight={22} color={color} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, sideways }) => {
  const cardStyle = {
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  };
  return {
    figures: { flexGrow: 1, flexDirection: 'row', gap: space.sm },
    stacked: { flexDirection: 'column' },
    card: { ...cardStyle, flex: 1, paddingTop: space.xs },
    ruled: {
      paddingVertical: sideways ? 2 : space.xs,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
    position: {
      ...cardStyle,
      flexGrow: 1,
      paddingVertical: 2,
      borderColor: colors.danger,
    },
  };
});
