import { useState } from 'react';

import type { Range } from '../../domain/settings';
import { t } from '../../i18n';
import { typedNumber } from '../../presentation/typedInput';
import { ValueSheet } from '../dialogs/ValueSheet';
import { GroupRow } from '../molecules/GroupRow';

interface Props {
  title: string;
  hint?: string;
  unit: string;
  value: number;
  range: Range;
  onChange: (value: number) => void;
}

/** A row that shows a whole number and opens a sheet to change it. */
export function NumberRow({ title, hint, unit, value, range, onChange }: Props) {
  const [editing, setEditing] = useState(false);
  return (
    <>
      <GroupRow
        title={title}
        hint={hint}
        value={`${value} ${unit}`}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <ValueSheet
          title={title}
          label={title}
          unit={unit}
          hint={t('common.input.range', { ...range, unit })}
          initial={String(value)}
          inputMode="numeric"
          schema={typedNumber(range, { whole: true })}
          onSave={onChange}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
