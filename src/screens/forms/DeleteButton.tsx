import {useState, type ReactElement} from 'react';
import {IconButton} from '../../components/IconButton';
import {SubmitDialog} from './SubmitDialog';
import {useSubmission} from './useSubmission';

interface Props {
  /** What is deleted, in lower case: "program". */
  noun: string;
  message?: string;
  onDelete: () => Promise<void>;
}

/** An editor's header button, which deletes its item after a confirmation. */
export function DeleteButton({noun, message, onDelete}: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const submission = useSubmission(onDelete);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={`Delete ${noun}`}
        color="error"
        backgroundColor="surface"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <SubmitDialog
          isDestructive
          title={`Delete this ${noun}?`}
          message={message}
          submitLabel="Delete"
          submission={submission}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
