import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/atoms/Button';
import { RoundButton } from '../../../components/atoms/RoundButton';
import { AppPressable } from '../../../components/atoms/AppPressable';
import { AppText } from '../../../components/atoms/AppText';
import { ValueSheet } from '../../../components/dialogs/ValueSheet';
import { stepRadius } from '../../../domain/anchor/radius';
import { RADIUS_RANGE_M } from '../../../domain/anchor/watch';
import { convertFromMetres, convertRangeFromMetres } from '../../../domain/units';
import { useAppStore } from '../../../hooks/useAppStore';
import { useUnits } from '../../../hooks/useUnits';
import { createLengthSchema, formatRangeHint } from '../../../presentation/typedInput';
import { getExactRadiusM } from '../../../store/anchorStore';
import { makeStyles, radius, space } from '../../../theme';
import { SuggestSheet } from './SuggestSheet';
import type { AreaChange } from './useAreaEditor';

export function RadiusControl({ onChange }: { onChange: (change: AreaChange) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const radiusM = useAppStore('anchor', getExactRadiusM);
  const { formatLength, lengthUnit } = useUnits();
  const { digits, unit, text } = formatLength(radiusM);
  const range = convertRangeFromMetres(RADIUS_RANGE_M, lengthUnit);
  const displayedRadius = Math.round(convertFromMetres(radiusM, lengthUnit));
  const [sheet, setSheet] = useState<'type' | 'suggest' | null>(null);
  const setRadius = (newRadiusM: number) => onChange({ radiusM: newRadiusM });
  const closeSheet = () => setSheet(null);

  return (
    <View style={styles.row}>
      <View style={styles.stepper}>
        <RoundButton
          repeatable
          icon="minus"
          label={t('anchor.radius.smaller')}
          disabled={displayedRadius <= range.min}
          onPress={() => setRadius(stepRadius(radiusM, -1, lengthUnit))}
        />
        <AppPressable
          aria-label={t('anchor.radius.change', { radius: text })}
          onPress={() => setSheet('type')}
          style={styles.value}
        >
          <AppText kind="label" maxFontSizeMultiplier={1.4}>
            {t('anchor.radius.title')}
          </AppText>
          <AppText kind="digits" color="primary" maxFontSizeMultiplier={1.4} style={styles.digits}>
            {text}
          </AppText>
        </AppPressable>
        <RoundButton
          repeatable
          icon="plus"
          label={t('anchor.radius.larger')}
          disabled={displayedRadius >= range.max}
          onPress={() => setRadius(stepRadius(radiusM, 1, lengthUnit))}
        />
      </View>
      <Button
        icon="calculator-variant-outline"
        label={t('anchor.suggest.open')}
        onPress={() => setSheet('suggest')}
        style={styles.suggest}
      />
      {sheet === 'suggest' && <SuggestSheet onChange={onChange} onClose={closeSheet} />}
      {sheet === 'type' && (
        <ValueSheet
          title={t('anchor.radius.title')}
          label={t('anchor.radius.title')}
          unit={unit}
          hint={formatRangeHint(range, unit)}
          initial={digits}
          inputMode="numeric"
          schema={createLengthSchema(RADIUS_RANGE_M, lengthUnit, { whole: true })}
          onSave={setRadius}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, scale }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  stepper: {
    flexGrow: 100,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  value: { flexGrow: 1, alignItems: 'center' },
  digits: { fontSize: 18 * scale, lineHeight: 24 * scale },
  suggest: { flexGrow: 1 },
}));
