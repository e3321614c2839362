import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { Button } from '../../../components/atoms/Button';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { makeStyles, space, useTheme } from '../../../theme';

/** The PNG itself. In Red it waits for a tap, since its colours would spoil night vision. */
export function PicturePreview({ uri, name }: { uri: string; name: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isRevealed, setRevealed] = useState(false);

  if (useTheme().name === 'red' && !isRevealed) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title={t('tracks.picture.hidden')}
        body={t('tracks.picture.hiddenBody')}
      >
        <Button label={t('tracks.picture.reveal')} onPress={() => setRevealed(true)} />
      </EmptyState>
    );
  }
  return (
    <View style={styles.container}>
      <Image
        testID="picture"
        accessible
        aria-label={t('tracks.picture.preview', { name })}
        source={{ uri }}
        resizeMode="contain"
        style={styles.picture}
      />
    </View>
  );
}

const useStyles = makeStyles(() => ({
  container: { flex: 1, padding: space.sm, paddingBottom: 0 },
  picture: { flex: 1 },
}));
