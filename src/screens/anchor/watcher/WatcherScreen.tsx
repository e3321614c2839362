import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';

import { Button } from '../../../components/atoms/Button';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { Screen } from '../../../components/organisms/Screen';
import { SoundTestButton } from '../../../components/organisms/SoundTestButton';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { formatDayTime } from '../../../presentation/dates';
import { makeStyles, space } from '../../../theme';
import { ReadinessSheet } from '../Readiness';
import { RoleChoice } from '../RoleChoice';
import { useReadinessIssues } from '../useReadinessIssues';
import { JoinForm } from './JoinForm';
import { RemoteBoat } from './RemoteBoat';
import { StopWatching } from './StopWatching';
import { useJoinForm } from './useJoinForm';

/** The Anchor tab in the watcher role. */
export function WatcherScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { watcher } = useApp().services;
  const remoteWatch = useAppStore('watcher', (state) => state.remoteWatch);
  const endedAt = useAppStore('watcher', (state) => state.endedAt);
  const readinessIssues = useReadinessIssues();
  const [isChecklistOpen, setChecklistOpen] = useState(false);
  const joinForm = useJoinForm(() => setChecklistOpen(readinessIssues.length > 0));

  if (remoteWatch) {
    const actions = (
      <>
        <SoundTestButton grow />
        <StopWatching />
      </>
    );
    return (
      <Screen title={t('common.tabs.anchor')} dock={actions}>
        <RemoteBoat remoteWatch={remoteWatch} />
        {isChecklistOpen && (
          <ReadinessSheet
            readinessIssues={readinessIssues}
            onClose={() => setChecklistOpen(false)}
          />
        )}
      </Screen>
    );
  }

  const joinButton = (
    <Button
      grow
      kind="primary"
      label={t(joinForm.isSubmitting ? 'pairing.join.checking' : 'pairing.join.start')}
      disabled={joinForm.isSubmitting}
      onPress={joinForm.submitCode}
    />
  );
  // An edge-to-edge Android window is not resized for the keyboard. On iOS the ScrollView adjusts.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={styles.fill}
    >
      <Screen title={t('common.tabs.anchor')} dock={!endedAt && joinButton}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
          contentContainerStyle={styles.content}
        >
          <RoleChoice />
          <View style={styles.column}>
            {endedAt ? (
              <EmptyState
                icon="bell-off-outline"
                title={t('pairing.ended.title')}
                body={t('pairing.ended.at', { time: formatDayTime(endedAt) })}
              >
                <Button
                  kind="primary"
                  label={t('pairing.ended.again')}
                  onPress={watcher.dismissEnded}
                />
              </EmptyState>
            ) : (
              <JoinForm form={joinForm} />
            )}
          </View>
        </ScrollView>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ sideways }) => ({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.sm, padding: space.sm },
  column: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: sideways ? 760 : 560 },
}));
