import type { ReactNode } from 'react';
import { Field, type FieldProps } from '@/ui/field';
import { DateTimeInput } from './input';
import type { DateTimeInputProps } from './types';

/** The device's own date or time picker, with its label and its error. */
export function DateTimeField(props: DateTimeInputProps & FieldProps): ReactNode {
  return (
    <Field {...props}>
      <DateTimeInput {...props} />
    </Field>
  );
}
