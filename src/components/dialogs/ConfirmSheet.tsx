import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../atoms/Button';
import { AppText } from '../atoms/AppText';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetFrame';

interface Props {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  insistent?: boolean;
  onConfirm: () => void;
  /** Called after either answer. */
  onClose: () => void;
  /** `SheetFrame` draws it in place, over a full screen. */
  frame?: ComponentType<SheetProps>;
}

export function ConfirmSheet({
  body,
  confirmLabel,
  cancelLabel,
  danger,
  onConfirm,
  frame: Frame = Sheet,
  ...sheet
}: Props) {
  const { t } = useTranslation();
  const confirm = () => {
    onConfirm();
    sheet.onClose();
  };
  const actions = (
    <>
      <Button grow label={cancelLabel ?? t('common.cancel')} onPress={sheet.onClose} />
      <Button grow kind={danger ? 'danger' : 'primary'} label={confirmLabel} onPress={confirm} />
    </>
  );
  return (
    <Frame {...sheet} actions={actions}>
      <AppText>{body}</AppText>
    </Frame>
  );
}
