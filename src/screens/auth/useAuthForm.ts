import {zodResolver} from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type {z} from 'zod';
import {describeError, toRequestFailure} from '../../api/RequestError';
import {useAppSelector} from '../../store/hooks';
import {selectIsSessionActive} from '../../store/sessionSlice';
import type {Submission} from '../forms/useSubmission';

/** A form that shows the server's refusal beside the field at fault. */
export function useAuthForm<Values extends Record<string, string>>(
  schema: z.ZodType<Values, Values>,
  defaultValues: DefaultValues<Values>,
  onSubmit: (values: Values) => Promise<void>,
): {form: UseFormReturn<Values>; submission: Submission} {
  const form = useForm<Values>({resolver: zodResolver(schema), defaultValues});
  const isBlocked = useAppSelector(selectIsSessionActive);
  const {isSubmitting, errors} = form.formState;

  function showError(error: unknown): void {
    const {field} = toRequestFailure(error);
    const message = describeError(error);
    if (field && field in defaultValues) {
      form.setError(field as Path<Values>, {message}, {shouldFocus: true});
    } else {
      form.setError('root', {message});
    }
  }

  function submit(): void {
    // The keyboard's Go key submits even while the button is disabled.
    if (!isSubmitting && !isBlocked) {
      void form.handleSubmit(values => onSubmit(values).catch(showError))();
    }
  }

  const errorMessage = errors.root?.message;
  return {form, submission: {submit, isSubmitting, isBlocked, errorMessage}};
}
