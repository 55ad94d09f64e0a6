import type {ReactElement} from 'react';
import {TextField} from '../../components/TextField';
import {useTasks} from '../../contexts/RuntimeContext';
import {resetRequestSchema} from '../../domain/credentials';
import type {RootScreenProps} from '../../navigation/routes';
import {AuthForm} from './AuthForm';
import {EMAIL_FIELD} from './fieldProps';
import {useAuthForm} from './useAuthForm';

export function ForgotPasswordScreen({
  navigation,
  route,
}: RootScreenProps<'ForgotPassword'>): ReactElement {
  const {account} = useTasks();
  const {form, submission} = useAuthForm(
    resetRequestSchema,
    route.params,
    async ({email}) => {
      await account.requestPasswordReset(email);
      if (navigation.isFocused()) {
        navigation.navigate('ResetPassword', {email});
      }
    },
  );
  return (
    <AuthForm
      icon="lock-reset"
      title="Forgot your password?"
      message="We’ll e-mail you a code to set a new one."
      submitLabel="Send code"
      submission={submission}>
      <TextField
        {...EMAIL_FIELD}
        control={form.control}
        enterKeyHint="send"
        onSubmitEditing={submission.submit}
      />
    </AuthForm>
  );
}
