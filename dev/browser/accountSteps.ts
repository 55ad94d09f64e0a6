import {randomUUID} from 'node:crypto';
import type {Credentials} from '../../src/api/generated';
import type {Phone} from './Phone';

export function createCredentials(): Credentials {
  return {email: `${randomUUID()}@example.com`, password: 'a long password'};
}

/** Opens the form with the `action` button, fills it in and submits it. */
export async function submitCredentials(
  phone: Phone,
  action: 'Sign in' | 'Create account',
  {email, password}: Credentials,
): Promise<void> {
  await phone.tap(action);
  await phone.fill('E-mail', email);
  await phone.fill('Password', password);
  await phone.tap(action);
}
