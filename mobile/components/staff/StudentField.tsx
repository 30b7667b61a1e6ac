import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldProps } from '../forms/TextField';
import { StudentChoice } from './StudentChoice';

interface Props<Fields extends FieldValues> extends Pick<
  FieldProps<Fields>,
  'control' | 'name' | 'label'
> {
  currency: string;
  fixed?: boolean;
}

/** A form's choice of one active student. */
export function StudentField<Fields extends FieldValues>({
  control,
  name,
  fixed = false,
  ...choice
}: Props<Fields>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <StudentChoice
      {...choice}
      status="active"
      value={field.value}
      onChange={fixed ? undefined : field.onChange}
      invalid={fieldState.error?.message}
    />
  );
}
