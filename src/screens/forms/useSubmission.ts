import {useAction} from './useAction';

export interface Submission {
  submit: () => void;
  isSubmitting: boolean;
  /** True during a workout session, when the action is not allowed. */
  isBlocked: boolean;
  /** A failure that belongs to no field. */
  errorMessage?: string;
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
