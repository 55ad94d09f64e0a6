import {useState, type ReactElement} from 'react';
import {z} from 'zod';
import {TextField} from '../../components/TextField';
import {useTasks} from '../../contexts/RuntimeContext';
import {displayNameSchema, type UserProfile} from '../../domain/profile';
import {SubmitDialog} from '../forms/SubmitDialog';
import {useSaveForm} from '../forms/useSaveForm';
import {AvatarPicker, type AvatarEdit} from './AvatarPicker';

const formSchema = z.object({displayName: displayNameSchema});

interface Props {
  profile: UserProfile;
  onClose: () => void;
}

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
    if (avatarEdit?.image) {
      await account.uploadAvatar(avatarEdit.image, upload.signal);
    } else if (avatarEdit) {
      await account.updateProfile({avatarUrl: avatarEdit.uri});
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
      <AvatarPicker
        profile={profile}
        edit={avatarEdit}
        isDisabled={submission.isSubmitting}
        onChange={setAvatarEdit}
      />
      <TextField
        control={form.control}
        name="displayName"
        label="Display name"
        hint={
          profile.isGuest
            ? 'Saved on this phone only.'
            : 'Other walkers see only your name and photo.'
        }
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={submission.submit}
      />
    </SubmitDialog>
  );
}
