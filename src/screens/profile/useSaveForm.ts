import {zodResolver} from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type {z} from 'zod';
import {useAction} from '../auth/useAction';
import type {Submission} from '../auth/useAuthForm';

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

/** The progress and the failure of a dialog's action. */
export function useSubmission(
  perform: () => Promise<void>,
  isBlocked = false,
): Submission {
  const {run, isRunning, errorMessage} = useAction(perform);

  function submit(): void {
    // The keyboard's Done key submits even while the button is disabled.
    if (!isRunning) {
      void run();
    }
  }

  return {submit, isSubmitting: isRunning, isBlocked, errorMessage};
}
