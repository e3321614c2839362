import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/atoms/Button';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { Group } from '../../../components/molecules/Group';
import { SoundTestButton } from '../../../components/organisms/SoundTestButton';
import { isWatching } from '../../../domain/anchor/watch';
import { useAppStore } from '../../../hooks/useAppStore';
import { useLocationRemedy } from '../../../hooks/useLocationRemedy';
import { isPaired } from '../../../store/pairingStore';
import { makeStyles, space } from '../../../theme';
import { CurrentAnchorage } from '../history/CurrentAnchorage';
import { DistancePlot } from '../history/DistancePlot';
import { HistoryButton } from '../history/HistoryButton';
import { NightAheadRow } from '../night/NightAheadRow';
import { PairWatcherRow } from '../pairing/PairWatcher';
import { RoleChoice } from '../RoleChoice';
import { SwingLayout } from '../SwingLayout';
import { AdjustControls } from './AdjustControls';
import { BoatChart } from './BoatChart';
import { BoatWarnings } from './BoatWarnings';
import { OffsetRow } from './OffsetRow';
import { RadiusControl } from './RadiusControl';
import { RemoveAnchorButton } from './RemoveAnchorButton';
import type { AreaEditor } from './useAreaEditor';
import { WatchFigures } from './WatchFigures';

interface Props {
  editor: AreaEditor;
  onPair: () => void;
}

function BoatControls({ editor, onPair }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasAnchor = useAppStore('anchor', ({ watch }) => watch !== null);
  const isArmed = useAppStore('anchor', ({ watch }) => isWatching(watch));

  return (
    <>
      {!hasAnchor && (
        <Group>
          <OffsetRow
            title={t('anchor.offset.invite')}
            hint={t('anchor.offset.inviteHint')}
            onPlace={editor.requestChange}
          />
        </Group>
      )}
      {!isArmed && <RadiusControl onChange={editor.requestChange} />}
      <NightAheadRow />
      <PairWatcherRow onPress={onPair} />
      <View style={styles.buttons}>
        {hasAnchor && !isArmed ? (
          <>
            <Button grow label={t('anchor.adjust')} onPress={() => editor.setAdjusting(true)} />
            <RemoveAnchorButton editor={editor} />
          </>
        ) : (
          <SoundTestButton grow />
        )}
        <HistoryButton />
      </View>
      {hasAnchor && <RoleChoice />}
    </>
  );
}

export function BoatPanel({ editor, onPair }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const watch = useAppStore('anchor', (state) => state.watch);
  const hasCode = useAppStore('pairing', isPaired);
  const remedy = useLocationRemedy();
  const { isAdjusting, undoLastChange } = editor;

  if (remedy && !isWatching(watch)) {
    return (
      <SwingLayout>
        <RoleChoice />
        <BoatWarnings />
        <EmptyState icon="map-marker-off-outline" title={remedy.title} body={remedy.body}>
          <Button kind="primary" {...remedy.action} />
        </EmptyState>
        {hasCode && <PairWatcherRow onPress={onPair} />}
        <View style={styles.buttons}>
          <RemoveAnchorButton editor={editor} />
          <HistoryButton />
        </View>
      </SwingLayout>
    );
  }

  const top = (
    <>
      {watch ? <WatchFigures watch={watch} /> : <RoleChoice />}
      {!isAdjusting && <BoatWarnings />}
    </>
  );
  return (
    <SwingLayout
      top={top}
      chart={<BoatChart editor={editor} />}
      tabletPanel={isWatching(watch) && !isAdjusting && <CurrentAnchorage view={DistancePlot} />}
    >
      {undoLastChange && (isAdjusting || watch?.cause) && (
        <Button icon="undo" label={t('anchor.undoChange')} onPress={undoLastChange} />
      )}
      {isAdjusting ? (
        <AdjustControls editor={editor} />
      ) : (
        <BoatControls editor={editor} onPair={onPair} />
      )}
    </SwingLayout>
  );
}

const useStyles = makeStyles(() => ({
  buttons: { flexDirection: 'row', gap: space.sm },
}));
