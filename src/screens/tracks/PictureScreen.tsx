import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/atoms/Button';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Screen } from '../../components/organisms/Screen';
import { hasLine, type Track } from '../../domain/track/track';
import { useApp } from '../../hooks/useApp';
import { useUnits } from '../../hooks/useUnits';
import { Pending } from './Pending';
import { PictureCard } from './picture/PictureCard';
import { PicturePreview } from './picture/PicturePreview';
import { usePictureCapture } from './picture/usePictureCapture';
import { useDrawing } from './useDrawing';
import { withTrack } from './withTrack';

function TrackPicture(props: { track: Track }) {
  const { t } = useTranslation();
  const { sharePicture } = useApp().services.tracks;
  // A recording goes on growing; its picture is of the moment when this screen opened.
  const [initialTrack] = useState(props.track);
  const track = initialTrack.state === 'recording' ? initialTrack : props.track;
  const { drawing, ...loadStatus } = useDrawing(track);
  const card = useRef<View>(null);
  const { uri, isCardMounted, hasFailed, onDrawn, restartCapture } = usePictureCapture(card);
  const [showsMob, setShowsMob] = useState(false);
  const mobMarks = useMemo(() => (showsMob ? track.waypoints : []), [showsMob, track]);

  function toggleMob(): void {
    setShowsMob(!showsMob);
    restartCapture();
  }

  const hasMobMarks = track.waypoints.length > 0;
  const dock = (
    <>
      {hasMobMarks && (
        <Button
          grow
          label={t(showsMob ? 'tracks.picture.hideMob' : 'tracks.picture.showMob')}
          onPress={toggleMob}
        />
      )}
      <Button
        grow
        kind="primary"
        icon={hasMobMarks ? undefined : 'share-variant-outline'}
        label={t('tracks.share')}
        disabled={!uri}
        onPress={() => uri && sharePicture(track, uri)}
      />
    </>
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
        <View style={styles.container}>
          {isCardMounted && (
            <View aria-hidden style={styles.covered}>
              <PictureCard
                key={mobMarks.length}
                ref={card}
                track={track}
                drawing={drawing}
                mobMarks={mobMarks}
                onDrawn={onDrawn}
              />
            </View>
          )}
          <Pending task="drawing" hasFailed={hasFailed} onRetry={restartCapture} />
        </View>
      ) : (
        <Pending task="reading" {...loadStatus} />
      )}
    </Screen>
  );
}

/** A captured picture is drawn again when the language or the unit of its texts changes. */
export const PictureScreen = withTrack(function LocalizedPicture({ track }) {
  const { language } = useTranslation().i18n;
  const { speedUnit } = useUnits();
  return <TrackPicture key={`${language} ${speedUnit}`} track={track} />;
});

/** A chart engine draws only on screen, so the card is there, under an opaque cover. */
const styles = StyleSheet.create({
  container: { flex: 1 },
  covered: { position: 'absolute', inset: 1, overflow: 'hidden', pointerEvents: 'none' },
});
