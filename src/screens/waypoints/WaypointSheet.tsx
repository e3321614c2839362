import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '../../components/atoms/RoundButton';
import { FormActions } from '../../components/dialogs/FormActions';
import { Sheet } from '../../components/dialogs/Sheet';
import { Field } from '../../components/molecules/Field';
import { findUnusedName } from '../../domain/navigation/search';
import type { Waypoint } from '../../domain/navigation/waypoint';
import { useApp } from '../../hooks/useApp';
import { createWaypointFormSchema, formatCoordinateInputs } from '../../presentation/waypointForm';
import { CoordinateFields } from './CoordinateFields';

interface Props {
  /** With an `id`, that saved waypoint is edited. Without a `name`, one is suggested. */
  initial: Partial<Waypoint>;
  onSaved?: (waypoint: Waypoint) => void;
  onClose: () => void;
}

/** The form for a new or saved waypoint. */
export function WaypointSheet({ onSaved, onClose, ...props }: Props) {
  const { t } = useTranslation();
  const { services, stores } = useApp();
  const [initial] = useState(props.initial);
  const [defaultValues] = useState(() => ({
    name:
      initial.name ??
      findUnusedName(stores.waypoints.getState().items, (number) =>
        t('waypoints.defaultName', { number }),
      ),
    note: initial.note ?? '',
    ...formatCoordinateInputs(initial),
  }));
  const { control, handleSubmit, formState } = useForm({
    defaultValues,
    resolver: zodResolver(createWaypointFormSchema(initial)),
  });
  const { id } = initial;

  const saveWaypoint = handleSubmit(async (fields) => {
    // The waypoint can be deleted on another tab while an alarm has hidden this form.
    const updated = id ? services.waypoints.updateItem(id, fields) : null;
    const saved = updated ?? (await services.waypoints.addItem({ ...fields, id }));
    if (!saved) return;
    if (!updated) void services.waypoints.confirmSaved(t('waypoints.saved'));
    onClose();
    onSaved?.(saved);
  });

  function deleteWaypoint(savedId: string): void {
    onClose();
    services.waypoints.deleteItem(savedId);
  }

  const actions = (
    <>
      {id && (
        <RoundButton
          icon="trash-can-outline"
          label={t('common.delete')}
          onPress={() => deleteWaypoint(id)}
        />
      )}
      <FormActions onCancel={onClose} onSave={saveWaypoint} />
    </>
  );

  return (
    <Sheet
      title={t(id ? 'waypoints.editTitle' : 'waypoints.new')}
      onClose={onClose}
      dirty={formState.isDirty}
      actions={actions}
    >
      <Field
        control={control}
        name="name"
        label={t('waypoints.form.name')}
        selectTextOnFocus={!id}
      />
      <CoordinateFields control={control} initial={initial} />
      <Field control={control} name="note" label={t('waypoints.form.note')} multiline />
    </Sheet>
  );
}
