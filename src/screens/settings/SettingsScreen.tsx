import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Group } from '../../components/molecules/Group';
import { GroupRow } from '../../components/molecules/GroupRow';
import { AdvancedSection } from './AdvancedSection';
import { AnchorSection } from './AnchorSection';
import { BackupSection } from './BackupSection';
import { BoatSection } from './BoatSection';
import { ChartCacheSection } from './ChartCacheSection';
import { CompassSection } from './CompassSection';
import { DisplaySection } from './DisplaySection';
import { UnitsSection } from './UnitsSection';
import { SettingsPage } from './SettingsPage';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <SettingsPage title={t('settings.title')} back="/">
      <DisplaySection />
      <UnitsSection />
      <BoatSection />
      <CompassSection />
      <AnchorSection />
      <ChartCacheSection />
      <BackupSection />
      <Group>
        <GroupRow
          icon="information-outline"
          title={t('settings.about.row')}
          onPress={() => router.navigate('/settings/about')}
        />
      </Group>
      <AdvancedSection />
    </SettingsPage>
  );
}
