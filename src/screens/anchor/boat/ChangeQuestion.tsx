import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components/dialogs/ConfirmSheet';
import { distanceM } from '../../../domain/geodesy';
import { useSwingArea } from '../../../hooks/useSwing';
import { useUnits } from '../../../hooks/useUnits';
import type { AreaChange } from './useAreaEditor';
import { useOutsideWarning } from './useOutsideWarning';

interface Props {
  change: AreaChange;
  onConfirm: (change: AreaChange) => void;
  onClose: () => void;
}

/** Asks before a change to an armed watch, and says whether it will ring the alarm. */
export function ChangeQuestion({ change, onConfirm, onClose }: Props) {
  const { t } = useTranslation();
  const { formatDistance } = useUnits();
  const area = useSwingArea();
  const warning = useOutsideWarning(area && { ...area, ...change });
  if (!area) return null;

  const isMove = change.lat !== undefined;
  const distance = formatDistance(distanceM(area, { ...area, ...change })).text;
  const sentences = [isMove && t('anchor.move.body', { distance }), warning?.body];
  return (
    <ConfirmSheet
      danger={warning !== null}
      title={t(isMove ? 'anchor.move.title' : 'anchor.change.title')}
      body={sentences.filter(Boolean).join(' ') || t('anchor.change.body')}
      confirmLabel={t(isMove ? 'anchor.move.confirm' : 'anchor.change.confirm')}
      onConfirm={() => onConfirm(change)}
      onClose={onClose}
    />
  );
}
