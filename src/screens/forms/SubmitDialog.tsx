import type {ReactElement, ReactNode} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import type {Submission} from './useSubmission';

interface Props {
  title: string;
  message?: string;
  submitLabel?: string;
  isDestructive?: boolean;
  submission: Submission;
  /** While true, only Cancel closes the dialog, so that a stray tap loses nothing. */
  isDirty?: boolean;
  /** True when `onClose` aborts a running submission. */
  isAbortable?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

/** A dialog that stays open, with its fields, until its action succeeds. */
export function SubmitDialog({
  submitLabel = 'Save',
  isDestructive = false,
  submission: {submit, isSubmitting, isBlocked, errorMessage},
  isDirty = false,
  isAbortable = false,
  onClose,
  children,
  ...text
}: Props): ReactElement {
  return (
    <Dialog {...text} onDismiss={isDirty || isSubmitting ? undefined : onClose}>
      {children}
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
      {isBlocked && <Banner message="Finish your workout first." />}
      <Button
        label={submitLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isSubmitting}
        isDisabled={isBlocked}
        onPress={submit}
      />
      <Button
        label="Cancel"
        variant="tonal"
        isDisabled={isSubmitting && !isAbortable}
        onPress={onClose}
      />
    </Dialog>
  );
}
