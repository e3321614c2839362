import { useState } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '../../../components/atoms/Button';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { t } from '../../../i18n';
import { dayTimeText } from '../../../presentation/dates';
import { makeStyles, space } from '../../../theme';
import { ReadinessSheet } from '../Readiness';
import { useHindrances } from '../useHindrances';
import { JoinForm } from './JoinForm';
import { RemoteBoat } from './RemoteBoat';

/** The whole body of the watcher role. It fills its parent and scrolls by itself. */
export function WatcherPanel() {
  const styles = useStyles();
  const { watcher } = useApp().services;
  const lookout = useAppStore('watcher', (state) => state.lookout);
  const endedAt = useAppStore('watcher', (state) => state.endedAt);
  const hindrances = useHindrances('watcher');
  const [isChecklistOpen, setChecklistOpen] = useState(false);

  if (lookout) {
    return (
      <>
        <RemoteBoat lookout={lookout} />
        {isChecklistOpen && (
          <ReadinessSheet hindrances={hindrances} onClose={() => setChecklistOpen(false)} />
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
          body={t('pairing.ended.at', { time: dayTimeText(endedAt) })}
        >
          <Button kind="primary" label={t('pairing.ended.again')} onPress={watcher.dismissEnded} />
        </EmptyState>
      ) : (
        <JoinForm onJoined={() => setChecklistOpen(hindrances.length > 0)} />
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
