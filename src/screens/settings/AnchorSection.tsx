import { useTranslation } from 'react-i18next';

import { Group } from '../../components/molecules/Group';
import { GroupRow } from '../../components/molecules/GroupRow';
import { SoundTestButton } from '../../components/organisms/SoundTestButton';

export function AnchorSection() {
  const { t } = useTranslation();
  return (
    <Group title={t('anchor.settings.title')}>
      <GroupRow title={t('alarm.test.title')} hint={t('anchor.settings.testHint')}>
        <SoundTestButton />
      </GroupRow>
    </Group>
  );
}
