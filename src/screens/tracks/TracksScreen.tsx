import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { EmptyState } from '../../components/molecules/EmptyState';
import { Pills } from '../../components/molecules/Pills';
import { Screen } from '../../components/organisms/Screen';
import type { Track } from '../../domain/track/track';
import { useAppStore } from '../../hooks/useAppStore';
import { makeStyles, space } from '../../theme';
import { RoutesScreen } from '../routes/RoutesScreen';
import { ImportButton } from '../transfer/ImportButton';
import { TransferButton } from '../transfer/TransferButton';
import { WaypointsScreen } from '../waypoints/WaypointsScreen';
import { RecordButton } from './RecordButton';
import { RecordingCard } from './RecordingCard';
import { RecordingCautions } from './RecordingCautions';
import { TrackRow } from './TrackRow';
import { withTrackDetail } from './withTrackDetail';

const renderRow = ({ item }: { item: Track }) => <TrackRow track={item} />;

function TrackListScreen({ listSwitch }: { listSwitch: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tracks = useAppStore('tracks', (state) => state.tracks);
  const isRecording = useAppStore('tracks', (state) => state.recording !== null);
  const finished = useMemo(() => tracks.filter(({ state }) => state === 'done'), [tracks]);

  return (
    <Screen title={t('common.tabs.tracks')} dock={<RecordButton />}>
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
            {listSwitch}
            {isRecording && <RecordingCard />}
            <RecordingCautions isRecording={isRecording} />
          </>
        }
        ListEmptyComponent={
          isRecording ? null : (
            <EmptyState
              icon="map-marker-path"
              title={t('tracks.empty.title')}
              body={t('tracks.empty.body')}
            >
              <ImportButton />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}

const LIST_SCREENS = {
  tracks: withTrackDetail(TrackListScreen),
  waypoints: WaypointsScreen,
  routes: RoutesScreen,
};

/** The Tracks tab: one of three lists, under the switch that chooses it. */
export function TracksScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [listName, setListName] = useState<keyof typeof LIST_SCREENS>('tracks');
  const ListScreen = LIST_SCREENS[listName];
  const listSwitch = (
    <View style={styles.switchRow}>
      <View style={styles.switch}>
        <Pills
          label={t('waypoints.switchLabel')}
          options={[
            { value: 'tracks', label: t('common.tabs.tracks') },
            { value: 'waypoints', label: t('waypoints.title') },
            { value: 'routes', label: t('routes.title') },
          ]}
          value={listName}
          onChange={setListName}
        />
      </View>
      <TransferButton />
    </View>
  );
  return <ListScreen listSwitch={listSwitch} />;
}

const useStyles = makeStyles(() => ({
  list: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 760,
    gap: space.sm,
    padding: space.sm,
  },
  header: { gap: space.sm },
  switchRow: { flexDirection: 'row' },
  switch: { flex: 1 },
}));
