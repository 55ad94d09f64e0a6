import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import type {IconName} from '../../components/Icon';

interface Props {
  icon: IconName;
  title: string;
  message: string;
}

/** Shown to a guest in place of content that needs an account. */
export function SignInPrompt(props: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState {...props}>
      <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
      <Button
        label="Create account"
        variant="tonal"
        onPress={() => navigation.navigate('CreateAccount')}
      />
    </EmptyState>
  );
}
