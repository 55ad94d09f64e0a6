import {
  createCredentials,
  submitCredentials,
} from '../../dev/browser/accountSteps';
import {expect, test} from '../../dev/browser/fixtures';
import type {Phone} from '../../dev/browser/Phone';

async function openNewAccountProfile(phone: Phone, serverUrl: string) {
  const credentials = createCredentials();
  await phone.launch({serverUrl});
  await submitCredentials(phone, 'Create account', credentials);
  await phone.tap('Profile');
  return credentials;
}

/** Picks a PNG screenshot of the page as the photo. */
async function pickPhoto(phone: Phone) {
  const buffer = await phone.page.screenshot();
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Add a photo');
  await (
    await chooser
  ).setFiles({name: 'photo.png', mimeType: 'image/png', buffer});
}

test('an edited profile and avatar reach a second phone after sign-out', async ({
  phone,
  secondPhone,
  serverUrl,
}) => {
  const credentials = await openNewAccountProfile(phone, serverUrl);
  await phone.tap('Edit profile');
  await pickPhoto(phone);
  await phone.fill('Display name', 'Sam Lee');
  await phone.tap('Save');
  await phone.tap(/^Units/);
  await phone.tap('Miles');
  await phone.tap('Save');
  await phone.tap(/^Weight/);
  await phone.fill('Weight', '176');
  await phone.tap('Save');
  await phone.tap('Sign out');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await expect(phone.getControl('Continue as guest')).toBeVisible();

  await secondPhone.launch({serverUrl});
  await submitCredentials(secondPhone, 'Sign in', credentials);
  await secondPhone.tap('Profile');
  await expect(secondPhone.getText('Sam Lee')).toBeVisible();
  await expect(secondPhone.getText('176 lb')).toBeVisible();
  const avatar = secondPhone.page.locator(`img[src^="${serverUrl}"]`).last();
  await expect(avatar).not.toHaveJSProperty('naturalWidth', 0);
});

test('a deleted account can no longer sign in', async ({phone, serverUrl}) => {
  const credentials = await openNewAccountProfile(phone, serverUrl);
  await phone.tap('Delete account');
  await phone.fill('Password', 'not the password');
  await phone.tap('Delete for good');
  await expect(phone.getText(/password is incorrect/)).toBeVisible();

  await phone.fill('Password', credentials.password);
  await phone.tap('Delete for good');
  await expect(phone.getText('Your account has been deleted.')).toBeVisible();
  await phone.tap('Dismiss');

  await submitCredentials(phone, 'Sign in', credentials);
  await expect(phone.getText(/password is incorrect/)).toBeVisible();
});
