import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, View } from 'react-native';

import { Screen } from '../../components/organisms/Screen';
import { SoundTestButton } from '../../components/organisms/SoundTestButton';
import { useAppStore } from '../../hooks/useAppStore';
import { makeStyles, space } from '../../theme';
import { BoatScreen } from './boat/BoatScreen';
import { RoleChoice } from './RoleChoice';
import { StopWatching } from './watcher/StopWatching';
import { WatcherPanel } from './watcher/WatcherPanel';

export function AnchorScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const role = useAppStore('anchor', (anchor) => anchor.role);
  const isWatchingBoat = useAppStore('watcher', ({ link }) => link !== null);
  if (role === 'boat' && !isWatchingBoat) return <BoatScreen />;

  const actions = (
    <>
      <SoundTestButton grow />
      <StopWatching />
    </>
  );
  // An edge-to-edge Android window is not resized for the keyboard. On iOS the ScrollView adjusts.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={styles.fill}
    >
      <Screen title={t('common.tabs.anchor')} dock={isWatchingBoat && actions}>
        {!isWatchingBoat && (
          <View style={styles.role}>
            <RoleChoice />
          </View>
        )}
        <WatcherPanel />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(() => ({
  fill: { flex: 1 },
  role: { padding: space.sm, paddingBottom: 0 },
}));
