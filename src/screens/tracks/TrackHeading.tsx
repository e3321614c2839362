import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoundButton } from '../../components/atoms/RoundButton';
import { AppText } from '../../components/atoms/AppText';
import { ConfirmSheet } from '../../components/dialogs/ConfirmSheet';
import { ValueSheet } from '../../components/dialogs/ValueSheet';
import type { Track } from '../../domain/track/track';
import { useApp } from '../../hooks/useApp';
import { formatDateTime } from '../../presentation/dates';
import { createTextSchema } from '../../presentation/typedInput';
import { makeStyles, space } from '../../theme';
import { showAllTracks } from './withTrack';

/** A track's name and date, with Rename and Delete. */
export function TrackHeading({ track: { id, name, startedAt, state } }: { track: Track }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { renameTrack, removeTrack } = useApp().services.tracks;
  const [sheet, setSheet] = useState<'rename' | 'delete' | null>(null);
  const close = () => setSheet(null);

  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <AppText kind="title" role="heading">
          {name}
        </AppText>
        <AppText kind="caption">{formatDateTime(startedAt)}</AppText>
      </View>
      <RoundButton
        icon="pencil-outline"
        label={t('tracks.rename.action')}
        onPress={() => setSheet('rename')}
      />
      <RoundButton
        icon="trash-can-outline"
        label={t('common.delete')}
        onPress={() => setSheet('delete')}
      />
      {sheet === 'rename' && (
        <ValueSheet
          title={t('tracks.rename.title')}
          label={t('tracks.rename.label')}
          initial={name}
          schema={createTextSchema()}
          onSave={(typed) => renameTrack(id, typed)}
          onClose={close}
        />
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          danger
          title={t('tracks.remove.title')}
          body={t(`tracks.remove.${state}`, { name })}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            showAllTracks();
            void removeTrack(id);
          }}
          onClose={close}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  heading: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, paddingHorizontal: space.xs },
}));
