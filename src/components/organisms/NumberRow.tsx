import { useState } from 'react';
import type * as z from 'zod/mini';

import type { Range } from '../../domain/settings';
import { convertRangeFromMetres } from '../../domain/units';
import { useUnits } from '../../hooks/useUnits';
import { formatValue, type FixedUnit, type FormattedValue } from '../../presentation/quantities';
import {
  createLengthSchema,
  createNumberSchema,
  formatRangeHint,
} from '../../presentation/typedInput';
import { ValueSheet } from '../dialogs/ValueSheet';
import { GroupRow } from '../molecules/GroupRow';

interface RowProps {
  title: string;
  hint?: string;
  onChange: (value: number) => void;
}

interface EditableRowProps extends RowProps {
  value: FormattedValue;
  /** In the displayed unit. */
  range: Range;
  schema: z.ZodMiniType<number, string>;
}

function EditableRow({ title, hint, value, range, schema, onChange }: EditableRowProps) {
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <GroupRow title={title} hint={hint} value={value.text} onPress={() => setEditing(true)} />
      {isEditing && (
        <ValueSheet
          title={title}
          label={title}
          unit={value.unit}
          hint={formatRangeHint(range, value.unit)}
          initial={value.digits}
          inputMode="numeric"
          schema={schema}
          onSave={onChange}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}

/** A row that shows a whole number and opens a sheet to change it. */
export function NumberRow({
  value,
  unit,
  range,
  ...row
}: RowProps & { value: number; unit: FixedUnit; range: Range }) {
  return (
    <EditableRow
      {...row}
      value={formatValue(value, 0, unit)}
      range={range}
      schema={createNumberSchema(range, { whole: true })}
    />
  );
}

/** A `NumberRow` in the user's length unit. `onChange` receives metres. */
export function LengthRow({
  valueM,
  rangeM,
  ...row
}: RowProps & { valueM: number; rangeM: Range }) {
  const { formatLength, lengthUnit } = useUnits();
  return (
    <EditableRow
      {...row}
      value={formatLength(valueM)}
      range={convertRangeFromMetres(rangeM, lengthUnit)}
      schema={createLengthSchema(rangeM, lengthUnit, { whole: true })}
    />
  );
}
