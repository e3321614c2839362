import { useTranslation } from 'react-i18next';

import { Button } from '../../components/atoms/Button';
import { useApp } from '../../hooks/useApp';

export function ImportButton() {
  const { t } = useTranslation();
  const { chooseFile } = useApp().services.dataImport;
  return (
    <Button
      icon="file-import-outline"
      label={t('transfer.import.action')}
      onPress={() => void chooseFile()}
    />
  );
}
