import type {AuthSession, User} from '../../src/api/generated';
import {
  zAccountDeletion,
  zCredentials,
  zPasswordResetConfirmation,
  zPasswordResetRequest,
  zProfileUpdate,
} from '../../src/api/generated/zod.gen';
import {parseBody, Refusal, type Route} from './route';

export const accountRoutes: Route[] = [
  {
    method: 'POST',
    path: '/auth/register',
    status: 201,
    handlePublic({tables, body}): AuthSession {
      const credentials = parseBody(zCredentials, body);
      if (tables.accounts.has(credentials.email)) {
        throw new Refusal(409, {
          code: 'email_taken',
          message: 'An account with this e-mail address already exists.',
          field: 'email',
        });
      }
      return tables.createSession(tables.addAccount(credentials));
    },
  },
  {
    method: 'POST',
    path: '/auth/login',
    handlePublic({tables, body}): AuthSession {
      const {email, password} = parseBody(zCredentials, body);
      const account = tables.accounts.get(email);
      if (account?.password !== password) {
        throw new Refusal(403, {
          code: 'invalid_credentials',
          message: 'The e-mail address or password is incorrect.',
          field: 'password',
        });
      }
      return tables.createSession(account);
    },
  },
  {
    method: 'POST',
    path: '/auth/password-reset',
    handlePublic({tables, body}) {
      const {email} = parseBody(zPasswordResetRequest, body);
      const account = tables.accounts.get(email);
      if (account) {
        account.resetCode = String(100000 + tables.takeSequenceNumber());
      }
    },
  },
  {
    method: 'POST',
    path: '/auth/password-reset/confirm',
    handlePublic({tables, body}): AuthSession {
      const {email, code, password} = parseBody(
        zPasswordResetConfirmation,
        body,
      );
      const account = tables.accounts.get(email);
      if (account?.resetCode !== code) {
        throw new Refusal(403, {
          code: 'invalid_reset_code',
          message: 'That code is incorrect or has expired.',
          field: 'code',
        });
      }
      account.resetCode = undefined;
      account.password = password;
      account.tokens.clear();
      return tables.createSession(account);
    },
  },
  {method: 'GET', path: '/me', handle: (_request, {user}): User => user},
  {
    method: 'PATCH',
    path: '/me',
    handle({tables, body}, account): User {
      const user = {...account.user, ...parseBody(zProfileUpdate, body)};
      account.user = {
        ...user,
        avatarUrl: user.avatarUrl || undefined,
        updatedAt: tables.getTimestamp(),
      };
      return account.user;
    },
  },
  {
    method: 'DELETE',
    path: '/account',
    handle({tables, body}, account) {
      if (parseBody(zAccountDeletion, body).password !== account.password) {
        throw new Refusal(403, {
          code: 'invalid_credentials',
          message: 'The password is incorrect.',
          field: 'password',
        });
      }
      tables.deleteAccount(account);
    },
  },
];
