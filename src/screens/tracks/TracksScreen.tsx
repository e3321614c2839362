import { useMemo } from 'react';
import { FlatList } from 'react-native';

import { Button } from '../../components/atoms/Button';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Screen } from '../../components/organisms/Screen';
import type { Track } from '../../domain/track/track';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { lacksLocation } from '../../store/permissionsStore';
import { makeStyles, space } from '../../theme';
import { RecordingCard } from './RecordingCard';
import { RecordingCautions } from './RecordingCautions';
import { TrackRow } from './TrackRow';

const renderRow = ({ item }: { item: Track }) => <TrackRow track={item} />;

export function TracksScreen() {
  const styles = useStyles();
  const { services, adapters } = useApp();
  const tracks = useAppStore('tracks', (state) => state.tracks);
  const recording = useAppStore('tracks', (state) => state.recording !== null);
  const noLocation = useAppStore('permissions', lacksLocation);
  const finished = useMemo(() => tracks.filter(({ state }) => state === 'done'), [tracks]);

  const dock = (
    <Button
      grow
      kind={recording ? 'plain' : 'primary'}
      icon={recording ? 'stop' : 'record-circle-outline'}
      label={t(recording ? 'tracks.stop' : 'tracks.start')}
      disabled={noLocation && !recording}
      style={styles.action}
      onPress={() => {
        if (recording) services.tracks.stopRecording();
        else services.tracks.startRecording();
        adapters.haptics.tap();
      }}
    />
  );

  return (
    <Screen title={t('common.tabs.tracks')} dock={dock}>
      <FlatList
        tabIndex={0}
        data={finished}
        renderItem={renderRow}
        initialNumToRender={8}
        windowSize={7}
        contentContainerStyle={styles.list}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            {recording && <RecordingCard />}
            <RecordingCautions recording={recording} />
          </>
        }
        ListEmptyComponent={
          recording ? null : (
            <EmptyState
              icon="map-marker-path"
              title={t('tracks.empty.title')}
              body={t('tracks.empty.body')}
            />
          )
        }
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  action: { borderWidth: 2, borderColor: colors.primary },
  list: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 760,
    gap: space.sm,
    padding: space.sm,
  },
  header: { gap: space.sm },
}));
