import { useTranslation } from 'react-i18next';

import { Button } from '../atoms/Button';

interface Props {
  onCancel: () => void;
  /** The result of react-hook-form's `handleSubmit`. */
  onSave: () => Promise<void>;
}

/** Cancel and Save, for a sheet's `actions`. */
export function FormActions({ onCancel, onSave }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Button grow label={t('common.cancel')} onPress={onCancel} />
      <Button grow kind="primary" label={t('common.save')} onPress={() => void onSave()} />
    </>
  );
}
