import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '../../../components/atoms/Button';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { formatDayTime } from '../../../presentation/dates';
import { makeStyles, space } from '../../../theme';
import { ReadinessSheet } from '../Readiness';
import { useReadinessIssues } from '../useReadinessIssues';
import { JoinForm } from './JoinForm';
import { RemoteBoat } from './RemoteBoat';

/** The whole body of the watcher role. It fills its parent and scrolls by itself. */
export function WatcherPanel() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { watcher } = useApp().services;
  const remoteWatch = useAppStore('watcher', (state) => state.remoteWatch);
  const endedAt = useAppStore('watcher', (state) => state.endedAt);
  const readinessIssues = useReadinessIssues();
  const [isChecklistOpen, setChecklistOpen] = useState(false);

  if (remoteWatch) {
    return (
      <>
        <RemoteBoat remoteWatch={remoteWatch} />
        {isChecklistOpen && (
          <ReadinessSheet
            readinessIssues={readinessIssues}
            onClose={() => setChecklistOpen(false)}
          />
        )}
      </>
    );
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={styles.column}
    >
      {endedAt ? (
        <EmptyState
          icon="bell-off-outline"
          title={t('pairing.ended.title')}
          body={t('pairing.ended.at', { time: formatDayTime(endedAt) })}
        >
          <Button kind="primary" label={t('pairing.ended.again')} onPress={watcher.dismissEnded} />
        </EmptyState>
      ) : (
        <JoinForm onJoined={() => setChecklistOpen(readinessIssues.length > 0)} />
      )}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ sideways }) => ({
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sideways ? 760 : 560,
    padding: space.sm,
  },
}));
