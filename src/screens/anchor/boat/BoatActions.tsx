import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { ConfirmSheet } from '../../../components/dialogs/ConfirmSheet';
import { isWatching } from '../../../domain/anchor/watch';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import { useSwingArea } from '../../../hooks/useSwing';
import { lacksLocation } from '../../../store/permissionsStore';
import { useTheme } from '../../../theme';
import { PairWatcherButton } from '../pairing/PairWatcher';
import { ReadinessSheet } from '../Readiness';
import { useReadinessIssues } from '../useReadinessIssues';
import type { AreaEditor } from './useAreaEditor';
import { useOutsideWarning } from './useOutsideWarning';

function IdleActions({ editor, onArm }: { editor: AreaEditor; onArm: () => void }) {
  const { t } = useTranslation();
  const { adapters, services } = useApp();
  const { anchor, notify } = services;
  const area = useSwingArea();
  const warning = useOutsideWarning(area);
  const isDisabled = useAppStore('permissions', lacksLocation);
  const [question, setQuestion] = useState<typeof warning>(null);

  function dropAnchor(): void {
    const action = editor.createUndoAction();
    if (!anchor.dropAnchor()) return notify({ text: t('anchor.needsFix'), tone: 'warning' });
    adapters.haptics.tap();
    if (area) notify({ text: t('anchor.moved'), action });
  }

  return (
    <>
      <Button
        grow
        kind={!area || warning ? 'primary' : 'plain'}
        icon={area ? undefined : 'anchor'}
        label={t('anchor.drop')}
        disabled={isDisabled}
        onPress={dropAnchor}
      />
      {area && (
        <Button
          grow
          kind={warning ? 'plain' : 'primary'}
          icon="shield-check-outline"
          label={t('anchor.arm')}
          disabled={isDisabled}
          onPress={warning ? () => setQuestion(warning) : onArm}
        />
      )}
      {question && (
        <ConfirmSheet
          {...question}
          confirmLabel={t('anchor.outside.confirm')}
          onConfirm={onArm}
          onClose={() => setQuestion(null)}
        />
      )}
    </>
  );
}

function ArmedActions({ editor }: { editor: AreaEditor }) {
  const { t } = useTranslation();
  const { anchor } = useApp().services;
  const isConnected = useAppStore('device', (device) => device.connected);
  const linkState = useAppStore('pairing', ({ pairCode, status }) => {
    if (!pairCode) return 'body';
    return isConnected && status !== 'unreachable' ? 'paired' : 'unreachable';
  });
  const [isAsking, setAsking] = useState(false);

  return (
    <>
      <Button grow label={t('anchor.adjust')} onPress={() => editor.setAdjusting(true)} />
      <Button grow kind="caution" label={t('anchor.disarm')} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          danger
          title={t('anchor.disarming.title')}
          body={t(`anchor.disarming.${linkState}`)}
          confirmLabel={t('anchor.disarm')}
          cancelLabel={t('anchor.disarming.keep')}
          onConfirm={anchor.disarm}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** The dock: Drop and Arm, or Adjust and Disarm, with the questions that they raise. */
export function BoatActions({ editor, onPair }: { editor: AreaEditor; onPair: () => void }) {
  const { t } = useTranslation();
  const { sideways } = useTheme();
  const { adapters, services } = useApp();
  const isArmed = useAppStore('anchor', ({ watch }) => isWatching(watch));
  const readinessIssues = useReadinessIssues();
  const [isChecklistOpen, setChecklistOpen] = useState(false);

  /** It arms first, so that dismissing the checklist never leaves the boat unwatched. */
  function armWatch(): void {
    services.anchor.arm();
    adapters.haptics.tap();
    setChecklistOpen(readinessIssues.length > 0);
  }

  if (editor.isAdjusting) {
    return (
      <Button
        grow
        kind="primary"
        label={t('common.done')}
        onPress={() => editor.setAdjusting(false)}
      />
    );
  }
  return (
    <>
      {sideways && <PairWatcherButton onPress={onPair} />}
      {isArmed ? (
        <ArmedActions editor={editor} />
      ) : (
        <IdleActions editor={editor} onArm={armWatch} />
      )}
      {isChecklistOpen && (
        <ReadinessSheet
          readinessIssues={readinessIssues}
          intro={t('anchor.readiness.armed')}
          onClose={() => setChecklistOpen(false)}
        />
      )}
    </>
  );
}
