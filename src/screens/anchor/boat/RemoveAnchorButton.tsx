import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { useApp } from '../../../hooks/useApp';
import { useAppStore } from '../../../hooks/useAppStore';
import type { AreaEditor } from './useAreaEditor';

export function RemoveAnchorButton({ editor }: { editor: AreaEditor }) {
  const { t } = useTranslation();
  const { anchor, anchorHistory, notify } = useApp().services;
  const hasAnchor = useAppStore('anchor', ({ watch }) => watch !== null);
  if (!hasAnchor) return null;

  function removeAnchor(): void {
    const action = editor.createUndoAction();
    anchor.weighAnchor();
    anchorHistory.dismissSummary();
    notify({ text: t('anchor.weighed'), action });
  }

  return <Button grow label={t('anchor.weigh')} onPress={removeAnchor} />;
}
