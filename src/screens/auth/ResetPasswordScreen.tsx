import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {TextField} from '../../components/TextField';
import {useTasks} from '../../contexts/RuntimeContext';
import {
  RESET_CODE_LENGTH,
  resetConfirmationSchema,
} from '../../domain/credentials';
import type {RootScreenProps} from '../../navigation/routes';
import {useAppDispatch} from '../../store/hooks';
import {showToast} from '../../store/toastSlice';
import {useAction} from '../forms/useAction';
import {AuthForm} from './AuthForm';
import {AuthLink} from './AuthLink';
import {NEW_PASSWORD_FIELD, NEXT_FIELD} from './fieldProps';
import {useAuthForm} from './useAuthForm';

export function ResetPasswordScreen({
  route,
}: RootScreenProps<'ResetPassword'>): ReactElement {
  const {email} = route.params;
  const {account} = useTasks();
  const dispatch = useAppDispatch();
  const {form, submission} = useAuthForm(
    resetConfirmationSchema,
    {code: '', password: ''},
    async values => {
      await account.confirmPasswordReset({email, ...values});
      dispatch(showToast('Your password has been changed.'));
    },
  );
  const resend = useAction(async () => {
    await account.requestPasswordReset(email);
    form.resetField('code');
    dispatch(showToast('A new code is on its way.'));
  });
  return (
    <AuthForm
      icon="email-fast"
      title="Check your e-mail"
      message={`If there’s an account for ${email}, a code is on its way.`}
      submitLabel="Set new password"
      submission={submission}
      links={
        <>
          {resend.errorMessage ? (
            <Banner tone="error" message={resend.errorMessage} />
          ) : null}
          <AuthLink
            question="No e-mail?"
            label="Send a new code"
            isLoading={resend.isRunning}
            onPress={resend.run}
          />
        </>
      }>
      <TextField
        {...NEXT_FIELD}
        control={form.control}
        name="code"
        label="Code"
        hint={`${RESET_CODE_LENGTH} digits. It works for 30 minutes.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        {...NEW_PASSWORD_FIELD}
        control={form.control}
        label="New password"
        onSubmitEditing={submission.submit}
      />
    </AuthForm>
  );
}
