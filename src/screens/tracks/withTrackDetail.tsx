import { useMemo, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { SplitScreen } from '../../components/organisms/SplitScreen';
import { useAppStore } from '../../hooks/useAppStore';
import { findTrack } from '../../store/tracksStore';
import { useFrame, useTheme } from '../../theme';
import { TrackDetail } from './TrackScreen';
import { ROUTED_SELECTION, TrackSelectionContext } from './trackSelection';

const MIN_PANE_WIDTH_PX = 370;
const LIST_WIDTH_FRACTION = 0.36;

/** On a tablet, shows the chosen track, at first the newest, beside `ListScreen`. */
export function withTrackDetail<Props extends object>(ListScreen: ComponentType<Props>) {
  return function TrackListWithDetail(props: Props) {
    const { t } = useTranslation();
    const { width } = useFrame();
    const canSplit = useTheme().tablet && width >= 2 * MIN_PANE_WIDTH_PX;
    const [chosenId, setChosenId] = useState('');
    const track = useAppStore('tracks', (state) =>
      canSplit ? (findTrack(state, chosenId) ?? state.recording ?? state.tracks[0]) : undefined,
    );
    const selectedId = track?.id;
    const selection = useMemo(
      () => (selectedId ? { selectedId, openTrack: setChosenId } : ROUTED_SELECTION),
      [selectedId],
    );
    return (
      <TrackSelectionContext value={selection}>
        <SplitScreen
          title={t('common.tabs.tracks')}
          side={<ListScreen {...props} />}
          main={track && <TrackDetail key={track.id} track={track} />}
          sideWidthPx={Math.max(MIN_PANE_WIDTH_PX, Math.round(width * LIST_WIDTH_FRACTION))}
        />
      </TrackSelectionContext>
    );
  };
}
