import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { Field } from '../molecules/Field';
import { FormActions } from './FormActions';
import { Sheet } from './Sheet';

interface Props<Value> {
  title: string;
  label: string;
  unit?: string;
  hint?: string;
  initial: string;
  /** From `createNumberSchema` or `createTextSchema`. */
  schema: z.ZodMiniType<Value, string>;
  inputMode?: 'decimal' | 'numeric';
  onSave: (value: Value) => void;
  onClose: () => void;
  /** Further controls, under the field. */
  children?: ReactNode;
}

/** A form with one field. */
export function ValueSheet<Value>({
  title,
  initial,
  schema,
  onSave,
  onClose,
  children,
  ...field
}: Props<Value>) {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { value: initial },
    resolver: zodResolver(z.object({ value: schema })),
  });
  const saveValue = handleSubmit(({ value }) => {
    onSave(value);
    onClose();
  });
  const actions = <FormActions onCancel={onClose} onSave={saveValue} />;
  return (
    <Sheet title={title} onClose={onClose} dirty={formState.isDirty} actions={actions}>
      <Field
        control={control}
        name="value"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void saveValue()}
        {...field}
      />
      {children}
    </Sheet>
  );
}
