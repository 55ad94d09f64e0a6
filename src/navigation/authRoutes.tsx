import {CreateAccountScreen} from '../screens/auth/CreateAccountScreen';
import {ForgotPasswordScreen} from '../screens/auth/ForgotPasswordScreen';
import {ResetPasswordScreen} from '../screens/auth/ResetPasswordScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {Stack} from './Stack';

/** `email` is the address that the user typed on the previous screen. */
export type AuthParamList = {
  Welcome: undefined;
  SignIn: {email: string} | undefined;
  CreateAccount: {email: string} | undefined;
  ForgotPassword: {email: string};
  ResetPassword: {email: string};
};

export const authRoutes = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
    <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </Stack.Group>
);
