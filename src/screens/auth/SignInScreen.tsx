import type {ReactElement} from 'react';
import {TextField} from '../../components/TextField';
import {useTasks} from '../../contexts/RuntimeContext';
import {credentialsSchema} from '../../domain/credentials';
import type {RootScreenProps} from '../../navigation/routes';
import {AuthForm} from './AuthForm';
import {AuthLink} from './AuthLink';
import {EMAIL_FIELD, NEXT_FIELD, PASSWORD_FIELD} from './fieldProps';
import {useAuthForm} from './useAuthForm';

export function SignInScreen({
  navigation,
  route,
}: RootScreenProps<'SignIn'>): ReactElement {
  const {account} = useTasks();
  const {form, submission} = useAuthForm(
    credentialsSchema,
    {email: route.params?.email ?? '', password: ''},
    credentials => account.signIn(credentials),
  );
  const getParams = (): {email: string} => ({email: form.getValues('email')});
  return (
    <AuthForm
      icon="walk"
      title="Welcome back"
      message="Sign in to pick up your workouts and points."
      submitLabel="Sign in"
      submission={submission}
      links={
        <>
          <AuthLink
            label="Forgot password?"
            onPress={() => navigation.navigate('ForgotPassword', getParams())}
          />
          <AuthLink
            question="New to Treadle?"
            label="Create account"
            onPress={() => navigation.replace('CreateAccount', getParams())}
          />
        </>
      }>
      <TextField
        {...EMAIL_FIELD}
        {...NEXT_FIELD}
        control={form.control}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        {...PASSWORD_FIELD}
        control={form.control}
        onSubmitEditing={submission.submit}
      />
    </AuthForm>
  );
}
