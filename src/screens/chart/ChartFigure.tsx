import { View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { DigitText } from '../../components/atoms/DigitText';
import { getUnitPlacement, type FormattedValue } from '../../presentation/quantities';
import { DIGIT_ADVANCE, makeStyles, useTheme } from '../../theme';

const MAX_FONT_SCALE = 1.2;

interface Props {
  label: string;
  value: FormattedValue;
  live: boolean;
  testID: string;
}

/** A reading small enough to float over the chart. */
export function ChartFigure({ label, value, live, testID }: Props) {
  const styles = useStyles();
  const { tablet, fontScale } = useTheme();
  const { labelUnit, suffix } = getUnitPlacement(value.digits, value.unit);
  const fontSize = Math.round((tablet ? 40 : 26) * Math.min(fontScale, MAX_FONT_SCALE));
  const minWidth = Math.ceil(4 * DIGIT_ADVANCE * fontSize);
  return (
    <View style={styles.figure}>
      <AppText kind="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
        {labelUnit ? (
          <AppText kind="label" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.unit}>
            {` (${labelUnit})`}
          </AppText>
        ) : null}
      </AppText>
      <DigitText
        digits={value.digits}
        suffix={suffix}
        color={live ? 'text' : 'stale'}
        fontSize={fontSize}
        style={[styles.digits, { minWidth, lineHeight: fontSize + 4, height: fontSize + 4 }]}
        testID={testID}
      />
    </View>
  );
}

const useStyles = makeStyles(() => ({
  figure: { alignItems: 'flex-end' },
  unit: { fontWeight: '400', letterSpacing: 0, textTransform: 'none' },
  digits: { textAlign: 'right' },
}));
