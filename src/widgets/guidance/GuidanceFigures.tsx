import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Reading } from '../../components/molecules/Reading';
import type { Guidance } from '../../domain/navigation/guidance';
import { useGuidanceValue } from '../../hooks/useGuidance';
import { useUnits } from '../../hooks/useUnits';
import { formatEta } from '../../presentation/navigation';
import { makeStyles, space } from '../../theme';
import type { ColorRole } from '../../theme/palettes';
import { useFixStatus } from '../useFixStatus';

const WIDTHS_IN_DIGITS = { bearing: 3.7, distance: 4.8, xte: 4.6, eta: 5.2 };

interface FigureProps {
  name: keyof typeof WIDTHS_IN_DIGITS;
  label: string;
  color: ColorRole;
  format(guidance: Guidance, fixWallMs: number | null): { digits: string; unit: string };
}

function GuidanceFigure({ name, label, color, format }: FigureProps) {
  const digits = useGuidanceValue((guidance, fixWallMs) => format(guidance, fixWallMs).digits);
  const unit = useGuidanceValue((guidance, fixWallMs) => format(guidance, fixWallMs).unit);
  return (
    <Reading
      label={label}
      unit={unit}
      digits={digits}
      chars={WIDTHS_IN_DIGITS[name]}
      color={color}
      testID={`guidance-${name}`}
    />
  );
}

export function GuidanceFigures() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDistance, formatTrueDirection } = useUnits();
  const { color } = useFixStatus();
  const formatters: [FigureProps['name'], FigureProps['format']][] = [
    ['bearing', ({ bearingDeg }) => formatTrueDirection(bearingDeg)],
    ['distance', ({ distanceM }) => formatDistance(distanceM)],
    ['xte', ({ xteM }) => formatDistance(xteM && Math.abs(xteM))],
    ['eta', ({ timeToGoS }, fixWallMs) => formatEta(fixWallMs, timeToGoS)],
  ];

  return (
    <View style={styles.row}>
      {formatters.map(([name, format]) => (
        <View
          key={name}
          style={[styles.figure, (name === 'bearing' || name === 'eta') && styles.shortLabel]}
        >
          <GuidanceFigure
            name={name}
            label={t(`navigation.${name}`)}
            color={color}
            format={format}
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
