import { View } from 'react-native';

import { Screen } from '../../components/organisms/Screen';
import { SoundTestButton } from '../../components/organisms/SoundTestButton';
import { useAppStore } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { makeStyles, space } from '../../theme';
import { BoatActions } from './boat/BoatActions';
import { BoatPanel } from './boat/BoatPanel';
import { RoleChoice } from './RoleChoice';
import { StopWatching } from './watcher/StopWatching';
import { WatcherPanel } from './watcher/WatcherPanel';

export function AnchorScreen() {
  const styles = useStyles();
  const role = useAppStore('anchor', (anchor) => anchor.role);
  const watching = useAppStore('watcher', ({ link }) => link !== null);
  const title = t('common.tabs.anchor');
  const watcherActions = (
    <>
      <SoundTestButton grow />
      <StopWatching />
    </>
  );

  return role === 'watcher' || watching ? (
    <Screen title={title} dock={watching && watcherActions}>
      {!watching && (
        <View style={styles.role}>
          <RoleChoice />
        </View>
      )}
      <WatcherPanel />
    </Screen>
  ) : (
    <Screen title={title} dock={<BoatActions />}>
      <BoatPanel />
    </Screen>
  );
}

const useStyles = makeStyles(() => ({
  role: { padding: space.sm, paddingBottom: 0 },
}));
