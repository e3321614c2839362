import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/atoms/Button';
import { Meter } from '../../components/atoms/Meter';
import { AppText } from '../../components/atoms/AppText';
import { hasLine, type Track } from '../../domain/track/track';
import { useApp } from '../../hooks/useApp';
import { useAppStore } from '../../hooks/useAppStore';
import { makeStyles, space, useFrame, useTheme } from '../../theme';

const MIN_WIDTH_WITH_ICONS_PX = 480;

/** Export GPX and Share image, which give way to the progress of an export. */
export function TrackActions({ track }: { track: Track }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scale } = useTheme();
  const { exportGpx, cancelExport } = useApp().services.tracks;
  const progress = useAppStore('tracks', ({ exporting }) =>
    exporting?.id === track.id ? exporting.progress : undefined,
  );
  const hasIcons = useFrame().width >= MIN_WIDTH_WITH_ICONS_PX * scale;

  return progress === undefined ? (
    <>
      <Button
        grow
        icon={hasIcons ? 'file-export-outline' : undefined}
        label={t('tracks.gpx.action')}
        disabled={!hasLine(track)}
        onPress={() => void exportGpx(track.id)}
      />
      <Button
        grow
        kind="primary"
        icon={hasIcons ? 'image-outline' : undefined}
        label={t('tracks.picture.action')}
        disabled={!hasLine(track)}
        onPress={() => router.navigate(`/tracks/${track.id}/picture`)}
      />
    </>
  ) : (
    <>
      <View style={styles.progress}>
        <AppText kind="small">{t('tracks.gpx.progress')}</AppText>
        <Meter share={progress} label={t('tracks.gpx.progress')} />
      </View>
      <Button label={t('common.cancel')} onPress={cancelExport} />
    </>
  );
}

const useStyles = makeStyles(() => ({
  progress: { flex: 1, justifyContent: 'center', gap: space.xs, paddingHorizontal: space.xs },
}));
