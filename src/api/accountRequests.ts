import type {AxiosInstance} from 'axios';
import {fetchJson} from './fetchJson';
import type {
  AccountDeletion,
  AuthSession,
  Credentials,
  PasswordResetConfirmation,
  PasswordResetRequest,
  ProfileUpdate,
  User,
} from './generated';
import {zAuthSession, zUser} from './generated/zod.gen';

export function postRegistration(
  http: AxiosInstance,
  data: Credentials,
): Promise<AuthSession> {
  const url = '/auth/register';
  return fetchJson(http, zAuthSession, {method: 'POST', url, data});
}

export function postLogin(
  http: AxiosInstance,
  data: Credentials,
): Promise<AuthSession> {
  const url = '/auth/login';
  return fetchJson(http, zAuthSession, {method: 'POST', url, data});
}

export async function postResetRequest(
  http: AxiosInstance,
  data: PasswordResetRequest,
): Promise<void> {
  await http.post('/auth/password-reset', data);
}

export function postResetConfirmation(
  http: AxiosInstance,
  data: PasswordResetConfirmation,
): Promise<AuthSession> {
  const url = '/auth/password-reset/confirm';
  return fetchJson(http, zAuthSession, {method: 'POST', url, data});
}

export function getUser(
  http: AxiosInstance,
  signal?: AbortSignal,
): Promise<User> {
  return fetchJson(http, zUser, {url: '/me', signal});
}

export function patchUser(
  http: AxiosInstance,
  data: ProfileUpdate,
  signal?: AbortSignal,
): Promise<User> {
  return fetchJson(http, zUser, {method: 'PATCH', url: '/me', data, signal});
}

export async function deleteUser(
  http: AxiosInstance,
  data: AccountDeletion,
): Promise<void> {
  await http.delete('/account', {data});
}
