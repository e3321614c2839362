import { memo } from 'react';
import { View } from 'react-native';

import { getUnitPlacement } from '../../presentation/quantities';
import { makeStyles, space } from '../../theme';
import type { ColorRole } from '../../theme/palettes';
import { FittedDigits, type DigitsProps } from '../atoms/FittedDigits';
import { AppText } from '../atoms/AppText';

interface LegendProps {
  label: string;
  unit?: string;
}

const Legend = memo(function Legend({ label, unit, gap = ' ' }: LegendProps & { gap?: string }) {
  const styles = useStyles();
  return (
    <AppText kind="label" maxFontSizeMultiplier={1.2}>
      {label}
      {unit ? (
        <AppText
          kind="label"
          style={styles.unit}
          maxFontSizeMultiplier={1.2}
        >{`${gap}(${unit})`}</AppText>
      ) : null}
    </AppText>
  );
});

/**
 * A card's main figure. Where a card has several, each has a `label`, which stands with the unit
 * over the digits, or before them when `inline`.
 */
export function Reading({
  label,
  unit,
  inline,
  ...digitsProps
}: Partial<LegendProps> & DigitsProps & { inline?: boolean }) {
  const styles = useStyles();
  const { labelUnit, suffix } = getUnitPlacement(digitsProps.digits, unit);
  return (
    <View style={inline ? styles.beside : styles.under}>
      {label ? <Legend label={label} unit={labelUnit} gap={inline ? '\n' : ' '} /> : null}
      <FittedDigits suffix={suffix} {...digitsProps} />
    </View>
  );
}

/** A small figure for under a card's rule. */
export function LesserReading({
  label,
  unit,
  digits,
  ...textProps
}: LegendProps & { digits: string; color?: ColorRole; testID?: string }) {
  const styles = useStyles();
  return (
    <View style={styles.lesser}>
      <Legend label={label} unit={unit} />
      <AppText
        kind="digits"
        color="secondary"
        maxFontSizeMultiplier={1.3}
        style={styles.lesserDigits}
        {...textProps}
      >
        {digits}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({ tablet }) => ({
  under: { flexGrow: 1, alignItems: 'flex-end' },
  beside: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  unit: { fontWeight: '400', letterSpacing: 0, textTransform: 'none' },
  lesser: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  lesserDigits: {
    flexGrow: 1,
    textAlign: 'right',
    fontSize: tablet ? 24 : 15,
    lineHeight: tablet ? 32 : 20,
  },
}));
