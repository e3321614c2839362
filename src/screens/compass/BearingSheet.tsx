import { useTranslation } from 'react-i18next';

import { Button } from '../../components/atoms/Button';
import { ValueSheet } from '../../components/dialogs/ValueSheet';
import { Callout } from '../../components/molecules/Callout';
import type { Bearing } from '../../domain/bearing';
import { useApp } from '../../hooks/useApp';
import { formatBearingDirection, formatBearingPosition } from '../../presentation/bearings';
import { formatDateTime } from '../../presentation/dates';
import { createTextSchema } from '../../presentation/typedInput';

export function BearingSheet({ bearing, onClose }: { bearing: Bearing; onClose: () => void }) {
  const { t } = useTranslation();
  const { bearings } = useApp().services;
  const deleteBearing = () => {
    bearings.remove(bearing.id);
    onClose();
  };
  return (
    <ValueSheet
      title={t('compass.bearings.edit', { degrees: formatBearingDirection(bearing) })}
      label={t('compass.bearings.label')}
      hint={`${formatDateTime(bearing.takenAt)}\n${formatBearingPosition(bearing)}`}
      initial={bearing.label ?? ''}
      schema={createTextSchema({ required: false })}
      onSave={(label) => bearings.setLabel(bearing.id, label)}
      onClose={onClose}
    >
      {bearing.isDisturbed && <Callout icon="magnet-on" title={t('compass.bearings.disturbed')} />}
      <Button
        kind="caution"
        icon="trash-can-outline"
        label={t('compass.bearings.delete')}
        onPress={deleteBearing}
      />
    </ValueSheet>
  );
}
