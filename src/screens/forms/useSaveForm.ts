import {zodResolver} from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type {z} from 'zod';
import {useSubmission, type Submission} from './useSubmission';

/** A form of settings, which can be saved during a session too. */
export function useSaveForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<Values>,
  onSave: (output: Output) => Promise<void>,
): {form: UseFormReturn<Values, unknown, Output>; submission: Submission} {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const submission = useSubmission(() => form.handleSubmit(onSave)());
  return {form, submission};
}
