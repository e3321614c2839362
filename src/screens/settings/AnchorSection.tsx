import { useTranslation } from 'react-i18next';

import { Group } from '../../components/molecules/Group';
import { GroupRow } from '../../components/molecules/GroupRow';
import { NumberRow } from '../../components/organisms/NumberRow';
import { SoundTestButton } from '../../components/organisms/SoundTestButton';
import { SETTING_RANGES } from '../../domain/settings';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';

export function AnchorSection() {
  const { t } = useTranslation();
  const { change } = useApp().services.settings;
  const confirmS = useAppStore('settings', (settings) => settings.anchorConfirmS);
  return (
    <Group title={t('anchor.settings.title')}>
      <GroupRow title={t('alarm.test.title')} hint={t('anchor.settings.testHint')}>
        <SoundTestButton />
      </GroupRow>
      <NumberRow
        title={t('anchor.settings.confirm')}
        hint={t('anchor.settings.confirmHint')}
        unit="s"
        value={confirmS}
        range={SETTING_RANGES.anchorConfirmS}
        onChange={(anchorConfirmS) => change({ anchorConfirmS })}
      />
    </Group>
  );
}
