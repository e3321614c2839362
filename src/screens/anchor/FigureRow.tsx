import { View } from 'react-native';

import { Reading } from '../../components/molecules/Reading';
import type { FormattedValue } from '../../presentation/quantities';
import { makeStyles, space, useTheme } from '../../theme';
import type { ColorRole } from '../../theme/palettes';

interface Figure {
  testID: string;
  label: string;
  value: FormattedValue;
  color: ColorRole;
}

/** A card's main readings, side by side. */
export function FigureRow({ figures }: { figures: Figure[] }) {
  const styles = useStyles();
  const { tablet } = useTheme();
  return (
    <View style={styles.row}>
      {figures.map(({ value, ...reading }, index) => (
        <View key={reading.testID} style={[styles.figure, index > 0 && styles.divided]}>
          <Reading
            {...reading}
            unit={value.unit}
            digits={value.digits}
            chars={4}
            minHeight={tablet ? 56 : 36}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexGrow: 1, flexDirection: 'row', gap: space.sm, paddingVertical: 2 },
  figure: { flex: 1 },
  divided: { paddingLeft: space.sm, borderLeftWidth: 1, borderColor: colors.border },
}));
