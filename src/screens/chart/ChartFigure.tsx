import { View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import type { FormattedValue } from '../../presentation/quantities';
import { DIGIT_ADVANCE, makeStyles } from '../../theme';

interface Props {
  label: string;
  value: FormattedValue;
  live: boolean;
  testID: string;
}

/** A reading small enough to float over the chart. */
export function ChartFigure({ label, value, live, testID }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.figure}>
      <AppText kind="label" maxFontSizeMultiplier={1.2}>
        {label}
        <AppText
          kind="label"
          maxFontSizeMultiplier={1.2}
          style={styles.unit}
        >{` (${value.unit})`}</AppText>
      </AppText>
      <AppText
        kind="digits"
        color={live ? 'text' : 'stale'}
        maxFontSizeMultiplier={1.2}
        style={styles.digits}
        testID={testID}
      >
        {value.digits}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({ tablet }) => {
  const fontSize = tablet ? 40 : 26;
  return {
    figure: { alignItems: 'flex-end' },
    unit: { fontWeight: '400', letterSpacing: 0, textTransform: 'none' },
    digits: {
      fontSize,
      lineHeight: fontSize + 4,
      minWidth: Math.ceil(4 * DIGIT_ADVANCE * fontSize),
      textAlign: 'right',
    },
  };
});
