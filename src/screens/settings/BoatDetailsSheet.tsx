import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/atoms/Button';
import { Sheet } from '../../components/dialogs/Sheet';
import { Field } from '../../components/molecules/Field';
import type { BoatDetails } from '../../domain/boatDetails';
import { boatDetailsFormSchema } from '../../presentation/boatDetailsForm';

const FIELDS = [
  { name: 'name', autoCapitalize: 'words' },
  { name: 'callSign', autoCapitalize: 'characters' },
  { name: 'mmsi', inputMode: 'numeric' },
  { name: 'peopleAboard', inputMode: 'numeric' },
] as const;

interface Props {
  initial: BoatDetails;
  onSave: (details: BoatDetails) => void;
  onClose: () => void;
}

export function BoatDetailsSheet({ initial, onSave, onClose }: Props) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      name: initial.name ?? '',
      callSign: initial.callSign ?? '',
      mmsi: initial.mmsi ?? '',
      peopleAboard: String(initial.peopleAboard ?? ''),
    },
    resolver: zodResolver(boatDetailsFormSchema),
  });
  const saveDetails = handleSubmit((details) => {
    onSave(details);
    onClose();
  });
  const submitForm = () => void saveDetails();
  const actions = (
    <>
      <Button grow label={t('common.cancel')} onPress={onClose} />
      <Button grow kind="primary" label={t('common.save')} onPress={submitForm} />
    </>
  );
  return (
    <Sheet
      title={t('mayday.boat.title')}
      onClose={onClose}
      dirty={formState.isDirty}
      actions={actions}
    >
      {FIELDS.map((field) => (
        <Field
          key={field.name}
          {...field}
          control={control}
          label={t(`mayday.boat.${field.name}`)}
          autoCorrect={false}
          onSubmitEditing={submitForm}
        />
      ))}
    </Sheet>
  );
}
