import { View } from 'react-native';

import { FittedDigits } from '../../components/atoms/FittedDigits';
import { LesserReading, Reading } from '../../components/molecules/Reading';
import type { MobEvent } from '../../domain/mob';
import { useAppStore } from '../../hooks/useAppStore';
import { useElapsed } from '../../hooks/useElapsed';
import { useUnits } from '../../hooks/useUnits';
import { t } from '../../i18n';
import { formatLatitude, formatLongitude } from '../../presentation/position';
import { formatDistance } from '../../presentation/quantities';
import { makeStyles, radius, space, useFrame, useTheme } from '../../theme';
import { mobWords } from './mobWords';
import { useRangeTo } from './useRangeTo';

export function MobFigures({ event }: { event: MobEvent }) {
  const styles = useStyles();
  const { width, height } = useFrame();
  const stacked = useTheme().tablet && width > height;
  const range = useRangeTo(event);
  const distance = formatDistance(range?.distM);
  const bearing = useUnits().fromTrue(range?.trueDeg);
  const large = {
    chars: 4,
    minHeight: height / 12,
    color: useAppStore('position', ({ live }) => live) ? 'text' : 'stale',
  } as const;
  return (
    <View style={[styles.figures, stacked && styles.stacked]}>
      <View style={styles.card}>
        <Reading
          label={t('mob.distance')}
          unit={distance.unit}
          digits={distance.digits}
          testID="mob-distance"
          {...large}
        />
        <View style={styles.ruled}>
          <LesserReading
            label={t('mob.elapsed')}
            digits={useElapsed(event.at)}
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
          {...large}
        />
        <View style={styles.ruled}>
          <LesserReading label={mobWords(event).point} digits={mobWords(event).time} color="text" />
        </View>
      </View>
    </View>
  );
}

/** Where the person fell, large enough to read out on the VHF. It stands beside the MOB button. */
export function MobSpot({ event }: { event: MobEvent }) {
  const styles = useStyles();
  return (
    <View testID="mob-position" style={styles.spot}>
      <FittedDigits digits={formatLatitude(event.lat)} chars={14} />
      <FittedDigits digits={formatLongitude(event.lon)} chars={14} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, mobSize, mobRoom }) => {
  const framed = {
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  };
  return {
    figures: { flexGrow: 1, flexDirection: 'row', gap: space.sm },
    stacked: { flexDirection: 'column' },
    card: { ...framed, flex: 1, paddingTop: space.xs },
    ruled: { paddingVertical: space.xs, borderTopWidth: 1, borderColor: colors.border },
    spot: {
      ...framed,
      minHeight: mobRoom - space.xs,
      marginTop: space.sm,
      marginBottom: space.xs,
      marginRight: mobSize + space.sm,
      paddingVertical: 2,
      borderColor: colors.danger,
    },
  };
});
