import {MIN_PASSWORD_LENGTH} from '../../domain/credentials';

/** `username` lets password managers pair the address with the password. */
export const EMAIL_FIELD = {
  name: 'email',
  label: 'E-mail',
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const PASSWORD_FIELD = {
  name: 'password',
  label: 'Password',
  isPassword: true,
  autoComplete: 'current-password',
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'go',
} as const;

export const NEW_PASSWORD_FIELD = {
  ...PASSWORD_FIELD,
  autoComplete: 'new-password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
} as const;

/** For a field that passes the focus on without closing the keyboard. */
export const NEXT_FIELD = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;
