import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/atoms/AppText';
import { Button } from '../../components/atoms/Button';
import { Meter } from '../../components/atoms/Meter';
import { Sheet } from '../../components/dialogs/Sheet';
import { formatValue } from '../../presentation/quantities';

interface Props {
  title: string;
  /** From 0 to 1. */
  progress: number;
  onCancel: () => void;
}

export function ProgressSheet({ title, progress, onCancel }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      actions={<Button grow label={t('common.cancel')} onPress={onCancel} />}
    >
      <Meter share={progress} label={title} />
      <AppText kind="caption">{formatValue(Math.floor(progress * 100), 0, '%').text}</AppText>
    </Sheet>
  );
}
