import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod/mini';

import { Button } from '../../../components/atoms/Button';
import { AppText } from '../../../components/atoms/AppText';
import { Sheet } from '../../../components/dialogs/Sheet';
import { Callout } from '../../../components/molecules/Callout';
import { Field } from '../../../components/molecules/Field';
import { suggestRadius, TACKLE_RANGES } from '../../../domain/anchor/radius';
import type { LengthUnit } from '../../../domain/settings';
import { useApp } from '../../../hooks/useApp';
import { useUnits } from '../../../hooks/useUnits';
import { formatShortNumber } from '../../../presentation/numbers';
import { getUnitSymbol } from '../../../presentation/quantities';
import { createLengthSchema, formatLengthInput } from '../../../presentation/typedInput';
import { makeStyles, space } from '../../../theme';
import type { AreaChange } from './useAreaEditor';

const FIELDS = ['rodeM', 'depthM', 'boatLengthM'] as const;

const createTackleSchema = (lengthUnit: LengthUnit, shortRodeMessage: string) =>
  z
    .object({
      rodeM: createLengthSchema(TACKLE_RANGES.rodeM, lengthUnit),
      depthM: createLengthSchema(TACKLE_RANGES.depthM, lengthUnit),
      boatLengthM: createLengthSchema(TACKLE_RANGES.boatLengthM, lengthUnit),
    })
    .check(
      z.refine((tackle) => suggestRadius(tackle, null, lengthUnit) !== null, {
        path: ['rodeM'],
        error: shortRodeMessage,
      }),
    );

interface Props {
  onChange: (change: AreaChange) => void;
  onClose: () => void;
}

export function SuggestSheet({ onChange, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { stores } = useApp();
  const { formatLength, lengthUnit } = useUnits();
  const schema = createTackleSchema(lengthUnit, t('anchor.suggest.shortRode'));
  // Read once, so that the suggestion does not change under the user's finger.
  const [accM] = useState(() => stores.position.getState().fix?.accM ?? null);
  const lastTackle = stores.anchor.getState().tackle;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      rodeM: formatLengthInput(lastTackle?.rodeM, lengthUnit),
      depthM: formatLengthInput(lastTackle?.depthM, lengthUnit),
      boatLengthM: formatLengthInput(lastTackle?.boatLengthM, lengthUnit),
    },
    resolver: zodResolver(schema),
  });
  const tackle = schema.safeParse(useWatch({ control })).data;
  const suggestion = tackle && suggestRadius(tackle, accM, lengthUnit);

  const applySuggestion = handleSubmit(() => {
    if (suggestion) onChange({ radiusM: suggestion.radiusM, tackle });
    onClose();
  });
  const actions = (
    <>
      <Button grow label={t('common.cancel')} onPress={onClose} />
      <Button
        grow
        kind="primary"
        label={t('anchor.suggest.use')}
        onPress={() => void applySuggestion()}
      />
    </>
  );

  return (
    <Sheet
      title={t('anchor.suggest.title')}
      onClose={onClose}
      dirty={formState.isDirty}
      actions={actions}
    >
      <View style={styles.fields}>
        {FIELDS.map((name) => (
          <View key={name} style={styles.field}>
            <Field
              control={control}
              name={name}
              label={t(`anchor.suggest.${name}`)}
              unit={getUnitSymbol(lengthUnit)}
              inputMode="decimal"
            />
          </View>
        ))}
      </View>
      {suggestion ? (
        <Callout
          tone="primary"
          icon="radius-outline"
          title={t('anchor.suggest.result', { radius: formatLength(suggestion.radiusM).text })}
          body={t('anchor.suggest.sum', {
            swing: formatLength(suggestion.reachM).digits,
            boat: formatLength(tackle.boatLengthM).digits,
            gps: formatLength(suggestion.gpsM).digits,
            scope: formatShortNumber(suggestion.scope, 1),
          })}
        />
      ) : (
        <AppText kind="caption">{t('anchor.suggest.hint')}</AppText>
      )}
    </Sheet>
  );
}

const useStyles = makeStyles(() => ({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  field: { flexGrow: 1, flexBasis: 130 },
}));
