import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import * as z from 'zod/mini';

import { Button } from '../../../components/atoms/Button';
import { AppText } from '../../../components/atoms/AppText';
import { Sheet } from '../../../components/dialogs/Sheet';
import { Callout } from '../../../components/molecules/Callout';
import { Field } from '../../../components/molecules/Field';
import { suggestRadius, TACKLE_RANGES } from '../../../domain/anchor/radius';
import { useApp } from '../../../hooks/useApp';
import { t } from '../../../i18n';
import { formatDistance } from '../../../presentation/quantities';
import { typedNumber } from '../../../presentation/typedInput';
import { makeStyles, space } from '../../../theme';

const FIELDS = ['rodeM', 'depthM', 'boatLengthM'] as const;

const schema = z
  .object({
    rodeM: typedNumber(TACKLE_RANGES.rodeM),
    depthM: typedNumber(TACKLE_RANGES.depthM),
    boatLengthM: typedNumber(TACKLE_RANGES.boatLengthM),
  })
  .check(
    z.refine((tackle) => suggestRadius(tackle, null) !== null, {
      path: ['rodeM'],
      error: t('anchor.suggest.shortRode'),
    }),
  );

export function SuggestSheet({ onClose }: { onClose: () => void }) {
  const styles = useStyles();
  const { services, stores } = useApp();
  // Read once, so that the suggestion does not change under the user's finger.
  const [accM] = useState(() => stores.position.getState().fix?.accM ?? null);
  const last = stores.anchor.getState().tackle;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      rodeM: String(last?.rodeM ?? ''),
      depthM: String(last?.depthM ?? ''),
      boatLengthM: String(last?.boatLengthM ?? ''),
    },
    resolver: zodResolver(schema),
  });
  const tackle = schema.safeParse(useWatch({ control })).data;
  const suggestion = tackle && suggestRadius(tackle, accM);

  const use = handleSubmit(() => {
    if (suggestion) services.anchor.setRadius(suggestion.radiusM, tackle);
    onClose();
  });
  const actions = (
    <>
      <Button grow label={t('common.cancel')} onPress={onClose} />
      <Button grow kind="primary" label={t('anchor.suggest.use')} onPress={() => void use()} />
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
              unit="m"
              inputMode="decimal"
            />
          </View>
        ))}
      </View>
      {suggestion ? (
        <Callout
          tone="primary"
          icon="radius-outline"
          title={t('anchor.suggest.result', suggestion)}
          body={t('anchor.suggest.sum', {
            reach: formatDistance(suggestion.reachM).text,
            boat: formatDistance(tackle.boatLengthM).text,
            gps: formatDistance(suggestion.gpsM).text,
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
