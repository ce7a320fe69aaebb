import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import type { z } from 'zod';

export interface ValidatedForm<Values extends FieldValues, Output = unknown> {
  values: Values;
  errors: FieldErrors<Values>;
  isDirty: boolean;
  setField: <Name extends Path<Values>>(name: Name, value: PathValue<Values, Name>) => void;
  /** Calls `onValid` with the parsed values, or sets `errors`. */
  submitForm: (onValid: (output: Output) => void) => void;
}

/** A controlled form that `schema` validates on each change and on submission. */
export function useValidatedForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  initialValues: NoInfer<Values>,
): ValidatedForm<Values, Output> {
  const { control, formState, setValue, handleSubmit } = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: initialValues as DefaultValues<Values>,
  });
  return {
    values: useWatch({ control }) as Values,
    errors: formState.errors,
    isDirty: formState.isDirty,
    setField: useCallback(
      (name, value) => setValue(name, value, { shouldDirty: true, shouldValidate: true }),
      [setValue],
    ),
    submitForm: (onValid) => void handleSubmit((output) => onValid(output))(),
  };
}
