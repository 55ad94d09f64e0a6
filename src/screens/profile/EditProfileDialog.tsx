import {useState, type ReactElement} from 'react';
import {z} from 'zod';
import {TextField} from '../../components/TextField';
import {useTasks} from '../../contexts/RuntimeContext';
import {displayNameSchema, type UserProfile} from '../../domain/profile';
import {AvatarPicker, type AvatarEdit} from './AvatarPicker';
import {SubmitDialog} from './SubmitDialog';
import {useSaveForm} from './useSaveForm';

const formSchema = z.object({displayName: displayNameSchema});

interface Props {
  profile: UserProfile;
  onClose: () => void;
}

/** A guest has no photo, because a picked file is temporary and only an upload lasts. */
export function EditProfileDialog({profile, onClose}: Props): ReactElement {
  const {account} = useTasks();
  const [avatarEdit, setAvatarEdit] = useState<AvatarEdit>();
  const [upload] = useState(() => new AbortController());
  const {form, submission} = useSaveForm(
    formSchema,
    {displayName: profile.displayName},
    save,
  );

  async function save({displayName}: {displayName: string}): Promise<void> {
    if (avatarEdit === 'remove') {
      await account.updateProfile({avatarUrl: ''});
    } else if (avatarEdit) {
      await account.uploadAvatar(avatarEdit, upload.signal);
    }
    if (displayName !== profile.displayName) {
      await account.updateProfile({displayName});
    }
    onClose();
  }

  function cancel(): void {
    upload.abort();
    onClose();
  }

  return (
    <SubmitDialog
      isAbortable
      title="Edit profile"
      submission={submission}
      isDirty={form.formState.isDirty || avatarEdit !== undefined}
      onClose={cancel}>
      {!profile.isGuest && (
        <AvatarPicker
          profile={profile}
          edit={avatarEdit}
          isDisabled={submission.isSubmitting}
          onChange={setAvatarEdit}
        />
      )}
      <TextField
        control={form.control}
        name="displayName"
        label="Display name"
        hint={
          profile.isGuest
            ? 'With an account you can add a photo too.'
            : 'Other walkers see only your name and photo.'
        }
        autoFocus={profile.isGuest}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
    </SubmitDialog>
  );
}
