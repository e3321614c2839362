import { router } from 'expo-router';

import { Button } from '../../components/atoms/Button';
import { Group } from '../../components/molecules/Group';
import { GroupRow } from '../../components/molecules/GroupRow';
import { goBack } from '../../components/organisms/Masthead';
import { Screen } from '../../components/organisms/Screen';
import { t } from '../../i18n';
import { AnchorSection } from './AnchorSection';
import { ChartCacheSection } from './ChartCacheSection';
import { CompassSection } from './CompassSection';
import { DisplaySection } from './DisplaySection';
import { TrackSection } from './TrackSection';
import { UnitsSection } from './UnitsSection';

export function SettingsScreen() {
  const done = <Button grow label={t('common.done')} onPress={() => goBack('/')} />;
  return (
    <Screen title={t('settings.title')} back="/" inSettings layout="scroll" dock={done}>
      <DisplaySection />
      <UnitsSection />
      <CompassSection />
      <TrackSection />
      <AnchorSection />
      <ChartCacheSection />
      <Group>
        <GroupRow
          icon="information-outline"
          title={t('settings.about.row')}
          onPress={() => router.navigate('/settings/about')}
        />
      </Group>
    </Screen>
  );
}
