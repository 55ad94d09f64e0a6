import type {ReactElement} from 'react';
import {z} from 'zod';
import {Banner} from '../../components/Banner';
import {TextField} from '../../components/TextField';
import {useTasks} from '../../contexts/RuntimeContext';
import {formatCount} from '../../domain/format';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectIsSessionActive} from '../../store/sessionSlice';
import {selectSyncStatus} from '../../store/syncSlice';
import {showToast} from '../../store/toastSlice';
import {PASSWORD_FIELD} from '../auth/fieldProps';
import {useAuthForm} from '../auth/useAuthForm';
import {SubmitDialog} from '../forms/SubmitDialog';
import {useSubmission} from '../forms/useSubmission';

const deletionSchema = z.object({
  password: z.string().min(1, 'Enter your password.'),
});

/** A success changes the user, which closes every screen and its dialog. */
interface Props {
  onClose: () => void;
}

export function SignOutDialog({onClose}: Props): ReactElement {
  const {account} = useTasks();
  const {pendingCount, rejectedCount} = useAppSelector(selectSyncStatus);
  const submission = useSubmission(
    () => account.signOut(),
    useAppSelector(selectIsSessionActive),
  );
  return (
    <SubmitDialog
      title="Sign out?"
      message="Your backed-up workouts leave this phone, and come back when you sign in again."
      submitLabel="Sign out"
      submission={submission}
      onClose={onClose}>
      {pendingCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(pendingCount, 'change')} not backed up yet`}
          message="Whatever can’t be backed up now waits on this phone until you sign in here again."
        />
      )}
      {rejectedCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(rejectedCount, 'workout')} couldn’t be backed up`}
          message="The only copy stays on this phone, for when you sign in here again."
        />
      )}
    </SubmitDialog>
  );
}

export function DeleteAccountDialog({onClose}: Props): ReactElement {
  const {account} = useTasks();
  const dispatch = useAppDispatch();
  const {form, submission} = useAuthForm(
    deletionSchema,
    {password: ''},
    async ({password}) => {
      await account.deleteAccount(password);
      dispatch(showToast('Your account has been deleted.'));
    },
  );
  return (
    <SubmitDialog
      isDestructive
      title="Delete your account?"
      message="This erases your workouts, points, posts and photos, from Treadle and from this phone. It can’t be undone."
      submitLabel="Delete for good"
      submission={submission}
      isDirty={form.formState.isDirty}
      onClose={onClose}>
      <TextField
        {...PASSWORD_FIELD}
        control={form.control}
        enterKeyHint="done"
      />
    </SubmitDialog>
  );
}

export function EraseDataDialog({onClose}: Props): ReactElement {
  const {account} = useTasks();
  const dispatch = useAppDispatch();
  const submission = useSubmission(async () => {
    await account.eraseGuestData();
    dispatch(showToast('Your data has been erased.'));
  }, useAppSelector(selectIsSessionActive));
  return (
    <SubmitDialog
      isDestructive
      title="Erase your data?"
      message="This erases your workouts, programs and profile from this phone. It can’t be undone. Your devices and reminders stay."
      submitLabel="Erase"
      submission={submission}
      onClose={onClose}
    />
  );
}
