import {test} from '../browser/fixtures';

test('launch failure', async ({phone}) => {
  await phone.page.addInitScript(() =>
    localStorage.setItem('app/settings', 'truncated'),
  );
  await phone.launch();
  await phone.getControl('Retry').waitFor();
  await phone.capture('launch-failed');
});

test('launch while it loads and with data of a newer version', async ({
  phone,
}) => {
  await phone.launch();
  await phone.getControl('Continue as guest').waitFor();
  for (const status of ['loading', 'outdated']) {
    await phone.page.evaluate(payload => {
      window.preview.runtime.store.dispatch({
        type: 'launch/setLaunchStatus',
        payload,
      });
    }, status);
    await phone.capture(`launch-${status}`);
  }
});
