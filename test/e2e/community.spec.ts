import {
  createCredentials,
  submitCredentials,
} from '../../dev/browser/accountSteps';
import {addPhoto} from '../../dev/browser/communitySteps';
import {expect, test} from '../../dev/browser/fixtures';
import type {Phone} from '../../dev/browser/Phone';
import {DEMO_LOGINS} from '../../dev/demo/demoLogins';
import {loadDemoData} from '../../dev/demo/loadDemoData';

const POST_TEXT = 'First walk on the new pad 🚶';

/** Priya is a demo user, who has points to spend. */
async function signInAsPriya(phone: Phone, serverUrl: string) {
  await phone.launch({serverUrl});
  await submitCredentials(phone, 'Sign in', DEMO_LOGINS[1]);
}

async function publishFirstPost(phone: Phone) {
  await phone.tap('New post');
  await phone.fill('Your post', POST_TEXT);
  await addPhoto(phone);
  await phone.tap('Post');
  await phone.fill('Display name', 'Noor');
  await phone.tap('Agree and post');
}

test.beforeAll(({serverUrl}) => loadDemoData(serverUrl));

test('a post with a photo reaches another user live, who likes and reports it', async ({
  phone: author,
  secondPhone: reader,
  serverUrl,
}) => {
  await signInAsPriya(reader, serverUrl);
  await reader.tap('Community');
  await expect(reader.getText(/^A month of meetings/)).toBeVisible();
  await author.launch({serverUrl});
  await submitCredentials(author, 'Create account', createCredentials());
  await author.tap('Community');

  await publishFirstPost(author);
  await reader.tap('New posts');
  await expect(reader.getText(POST_TEXT)).toBeVisible();
  await expect(
    reader.getControl('Open Noor’s photo').locator('img'),
  ).toHaveJSProperty('naturalWidth', 900);

  await reader.tap('Like, 0 likes');
  await expect(
    author.page.getByRole('button', {name: /^Like, /}).first(),
  ).toHaveAccessibleName('Like, 1 like');

  await reader.tap('Options for Noor’s post');
  await reader.tap('Report post');
  await reader.tap('Report');
  await expect(reader.getText(POST_TEXT)).toBeHidden();
  await expect(author.getText(POST_TEXT)).toBeVisible();

  await author.tap('Options for your post');
  await author.tap('Delete post');
  await author.tap('Delete');
  await expect(author.getText(POST_TEXT)).toBeHidden();
});

test('a redemption spends points, and another user sees the stock fall', async ({
  phone: buyer,
  secondPhone: observer,
  serverUrl,
}) => {
  await observer.launch({serverUrl});
  await submitCredentials(observer, 'Create account', createCredentials());
  await observer.tap('Rewards');
  await expect(observer.getControl('Redeem Coffee voucher')).toBeDisabled();
  const stockLine = await observer.getText(/^50 points to go/).innerText();
  const stock = Number(/(\d+) left$/.exec(stockLine)?.[1]);

  await signInAsPriya(buyer, serverUrl);
  await buyer.tap('Rewards');
  await buyer.tap('Redeem Coffee voucher');
  await buyer.tap('Redeem');
  await buyer.tap('See my rewards');
  await expect(buyer.getText('Being prepared')).toBeVisible();
  await buyer.tap('Back');
  await buyer.tap('Points');
  await expect(buyer.getText('−50')).toBeVisible();

  await expect(
    observer.getText(`50 points to go · ${stock - 1} left`),
  ).toBeVisible();
});

test('loading the demo data again adds no posts', async ({
  phone,
  serverUrl,
}) => {
  await loadDemoData(serverUrl);
  await signInAsPriya(phone, serverUrl);
  await phone.tap('Community');
  await expect(phone.page.getByText(/^A month of meetings/)).toHaveCount(1);
});
