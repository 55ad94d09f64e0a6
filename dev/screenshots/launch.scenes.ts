import {test} from '../browser/fixtures';

test('launch failure', async ({phone}) => {
  await phone.page.addInitScript(() =>
    localStorage.setItem('app/settings', 'truncated'),
  );
  await phone.launch();
  await phone.getControl('Retry').waitFor();
  await phone.capture('launch-failed');
});
