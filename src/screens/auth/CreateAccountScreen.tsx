import type {ReactElement} from 'react';
import {TextField} from '../../components/TextField';
import {useTasks} from '../../contexts/RuntimeContext';
import {credentialsSchema} from '../../domain/credentials';
import type {RootScreenProps} from '../../navigation/routes';
import {AuthForm} from './AuthForm';
import {AuthLink} from './AuthLink';
import {EMAIL_FIELD, NEW_PASSWORD_FIELD, NEXT_FIELD} from './fieldProps';
import {useAuthForm} from './useAuthForm';

export function CreateAccountScreen({
  navigation,
  route,
}: RootScreenProps<'CreateAccount'>): ReactElement {
  const {account} = useTasks();
  const {form, submission} = useAuthForm(
    credentialsSchema,
    {email: route.params?.email ?? '', password: ''},
    credentials => account.register(credentials),
  );
  return (
    <AuthForm
      icon="account-plus"
      title="Create your account"
      message="Back up your workouts and earn points."
      submitLabel="Create account"
      submission={submission}
      links={
        <AuthLink
          question="Already have an account?"
          label="Sign in"
          onPress={() =>
            navigation.replace('SignIn', {email: form.getValues('email')})
          }
        />
      }>
      <TextField
        {...EMAIL_FIELD}
        {...NEXT_FIELD}
        control={form.control}
        hint="Other people never see it."
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        {...NEW_PASSWORD_FIELD}
        control={form.control}
        onSubmitEditing={submission.submit}
      />
    </AuthForm>
  );
}
