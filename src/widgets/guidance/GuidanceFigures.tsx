import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Reading } from '../../components/molecules/Reading';
import { useAppStore } from '../../hooks/useAppStore';
import { useGuidance } from '../../hooks/useGuidance';
import { useUnits } from '../../hooks/useUnits';
import { formatEta } from '../../presentation/navigation';
import { makeStyles, space } from '../../theme';
import { useFixStatus } from '../useFixStatus';

const WIDTHS_IN_DIGITS = { bearing: 3.7, distance: 4.8, xte: 4.6, eta: 5.2 };

export function GuidanceFigures() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDistance, formatTrueDirection } = useUnits();
  const { bearingDeg, distanceM, xteM, timeToGoS } = useGuidance();
  const fixWallMs = useAppStore('position', (position) => position.fixWallMs);
  const { color } = useFixStatus();
  const figures = [
    ['bearing', formatTrueDirection(bearingDeg)],
    ['distance', formatDistance(distanceM)],
    ['xte', formatDistance(xteM && Math.abs(xteM))],
    ['eta', formatEta(fixWallMs, timeToGoS)],
  ] as const;

  return (
    <View style={styles.row}>
      {figures.map(([name, { digits, unit }]) => (
        <View
          key={name}
          style={[styles.figure, (name === 'bearing' || name === 'eta') && styles.shortLabel]}
        >
          <Reading
            label={t(`navigation.${name}`)}
            unit={unit}
            digits={digits}
            chars={WIDTHS_IN_DIGITS[name]}
            color={color}
            testID={`guidance-${name}`}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ scale }) => ({
  row: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', gap: space.xs },
  figure: { flexGrow: 1 },
  // A label's width sets its figure's share of the row.
  shortLabel: { flexBasis: 56 * scale, flexShrink: 1 },
}));
