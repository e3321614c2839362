import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { Reading } from '../../components/molecules/Reading';
import { makeStyles, space } from '../../theme';

/** Readings side by side, with digits of one size. */
export function ReadingRow({ readings }: { readings: ComponentProps<typeof Reading>[] }) {
  const styles = useStyles();
  // Half a figure keeps the longest reading clear of its neighbour.
  const chars = Math.max(...readings.map(({ digits }) => digits.length)) + 0.5;
  return (
    <View style={styles.row}>
      {readings.map(({ label, unit, digits, testID }) => (
        <View key={label} style={styles.cell}>
          <Reading label={label} unit={unit} digits={digits} chars={chars} testID={testID} />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  row: { flexDirection: 'row', gap: space.xs, paddingVertical: space.xs },
  cell: { flex: 1 },
}));
