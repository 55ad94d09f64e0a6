import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement, ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {Banner} from '../../components/Banner';
import {ConfirmDialog} from '../../components/Dialog';
import {TextField} from '../../components/TextField';
import {profileChangesSchema, type ProfileChanges} from '../../domain/profile';
import {selectProfile} from '../../store/accountSlice';
import {useAppSelector} from '../../store/hooks';
import {useAction} from '../forms/useAction';
import {useConfirmedProfileUpdate} from './useConfirmedProfileUpdate';

const nameFormSchema = z.object({
  displayName: profileChangesSchema.shape.displayName
    .unwrap()
    .min(1, 'Enter the name that others will see.'),
});

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  /** Saved when the user confirms. */
  changes: ProfileChanges;
  onAccepted: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** Asks before the user becomes visible to others, and for a display name if there is none. */
export function ConsentDialog({
  changes,
  onAccepted,
  children,
  ...dialogProps
}: Props): ReactElement {
  const updateProfile = useConfirmedProfileUpdate();
  const displayName = useAppSelector(selectProfile)?.displayName ?? '';
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: {displayName},
  });
  const {run, isRunning, errorMessage} = useAction(
    handleSubmit(async name => {
      await updateProfile({...changes, ...name});
      onAccepted();
    }),
  );
  return (
    <ConfirmDialog {...dialogProps} isLoading={isRunning} onConfirm={run}>
      {children}
      {!displayName && (
        <TextField
          control={control}
          name="displayName"
          label="Display name"
          hint="Others see this, never your e-mail address."
          autoCapitalize="words"
          autoComplete="given-name"
        />
      )}
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
    </ConfirmDialog>
  );
}
