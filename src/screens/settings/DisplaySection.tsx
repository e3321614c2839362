import { useTranslation } from 'react-i18next';

import { Group } from '../../components/molecules/Group';
import { GroupRow } from '../../components/molecules/GroupRow';
import { LightControls } from '../../components/organisms/LightControls';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { LanguageRow } from './LanguageRow';

export function DisplaySection() {
  const { t } = useTranslation();
  const { change } = useApp().services.settings;
  const gloveMode = useAppStore('settings', (settings) => settings.gloveMode);
  return (
    <Group title={t('settings.display')}>
      <GroupRow title={t('settings.light')}>
        <LightControls />
      </GroupRow>
      <GroupRow
        title={t('settings.glove.title')}
        hint={t('settings.glove.hint')}
        checked={gloveMode}
        onPress={() => change({ gloveMode: !gloveMode })}
      />
      <LanguageRow />
    </Group>
  );
}
