import { useTranslation } from 'react-i18next';

import { Group } from '../../components/molecules/Group';
import { GroupRow } from '../../components/molecules/GroupRow';
import { useApp } from '../../hooks/useApp';

export function BackupSection() {
  const { t } = useTranslation();
  const { dataImport, dataExport } = useApp().services;
  return (
    <Group title={t('transfer.backup.title')}>
      <GroupRow
        icon="tray-arrow-up"
        title={t('transfer.backup.action')}
        hint={t('transfer.backup.hint')}
        onPress={() => void dataExport.exportBackup()}
      />
      <GroupRow
        icon="backup-restore"
        title={t('transfer.restore.action')}
        hint={t('transfer.restore.hint')}
        onPress={() => void dataImport.chooseFile()}
      />
    </Group>
  );
}
