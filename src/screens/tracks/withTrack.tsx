import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/atoms/Button';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Screen } from '../../components/organisms/Screen';
import type { Track } from '../../domain/track/track';
import { useAppStore } from '../../hooks/useAppStore';
import { findTrack } from '../../store/tracksStore';

export const showAllTracks = () => router.dismissTo('/tracks');

/** Hands a screen the track that its route names, or says that there is none. */
export const withTrack = (Content: ComponentType<{ track: Track }>) =>
  function RoutedTrack() {
    const { t } = useTranslation();
    const { id } = useLocalSearchParams<{ id: string }>();
    const track = useAppStore('tracks', (tracks) => findTrack(tracks, id));
    if (track) return <Content key={id} track={track} />;
    return (
      <Screen title={t('tracks.track')} back="/tracks">
        <EmptyState icon="map-marker-path" title={t('tracks.gone.title')}>
          <Button kind="primary" label={t('tracks.gone.back')} onPress={showAllTracks} />
        </EmptyState>
      </Screen>
    );
  };
