import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/atoms/Button';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Screen } from '../../components/organisms/Screen';
import { hasLine } from '../../domain/track/track';
import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n';
import { Pending } from './Pending';
import { PictureCard } from './picture/PictureCard';
import { PicturePreview } from './picture/PicturePreview';
import { useDrawing } from './useDrawing';
import { withTrack } from './withTrack';

export const PictureScreen = withTrack(function TrackPicture(props) {
  const { adapters, services } = useApp();
  // A recording goes on growing; its picture is of the moment when this screen opened.
  const [track] = useState(props.track);
  const { drawing, ...reading } = useDrawing(track);
  const card = useRef<View>(null);
  const [stage, setStage] = useState<'drawing' | 'drawn' | 'failed'>('drawing');
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    if (stage !== 'drawn') return;
    // A native view is drawn in the frame after its layout is reported.
    const frame = requestAnimationFrame(() => {
      if (!card.current) return;
      adapters.share.capture(card.current).then(setUri, (error: unknown) => {
        adapters.logger.logError('tracks', 'capture share image', error);
        setStage('failed');
      });
    });
    return () => cancelAnimationFrame(frame);
  }, [adapters, stage]);

  const dock = (
    <Button
      grow
      kind="primary"
      icon="share-variant-outline"
      label={t('tracks.share')}
      disabled={!uri}
      onPress={() => uri && services.tracks.sharePicture(track, uri)}
    />
  );

  return (
    <Screen title={t('tracks.picture.title')} back={`/tracks/${track.id}`} dock={dock}>
      {!hasLine(track) ? (
        <EmptyState
          icon="map-marker-path"
          title={t('tracks.tooShort.title')}
          body={t('tracks.tooShort.body')}
        />
      ) : uri ? (
        <PicturePreview uri={uri} name={track.name} />
      ) : drawing ? (
        <View style={styles.studio}>
          {stage !== 'failed' && (
            <View aria-hidden style={styles.behind}>
              <PictureCard
                ref={card}
                track={track}
                drawing={drawing}
                onDrawn={() => setStage('drawn')}
              />
            </View>
          )}
          <Pending work="drawing" failed={stage === 'failed'} retry={() => setStage('drawing')} />
        </View>
      ) : (
        <Pending work="reading" {...reading} />
      )}
    </Screen>
  );
});

/** A chart engine draws only on screen, so the card is there, under an opaque cover. */
const styles = StyleSheet.create({
  studio: { flex: 1 },
  behind: { position: 'absolute', inset: 1, overflow: 'hidden', pointerEvents: 'none' },
});
