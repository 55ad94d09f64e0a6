import {pairDevice, startSession} from '../../dev/browser/deviceSteps';
import {expect, test} from '../../dev/browser/fixtures';

test('a program from the editor runs to its end and stops the belt', async ({
  phone,
}) => {
  const getBelt = () =>
    phone.page.evaluate(() =>
      window.preview.bluetooth.getDevice('ftmsPad').getState(),
    );
  await phone.page.setViewportSize({width: 360, height: 640});
  await phone.launchAsGuest({now: new Date(2027, 5, 17, 9)});
  await pairDevice(phone, /Stride S1/);
  await phone.tap('Start');
  await phone.tap(/Plan your walk/);
  await phone.tap('New program');
  await phone.fill('Name', 'Quick loop');
  await phone.tap(/^Segment 3,/);
  await phone.tap('Remove segment');
  await phone.tap(/^Segment 1,/);
  await phone.fill('Minutes', '0,5');
  await phone.tap(/^Segment 2,/);
  await phone.fill('Minutes', '1');
  await phone.fill('Seconds', '30');
  await phone.fill('Speed (km/h)', '4,5');
  await phone.tap('Save');
  await phone.tap(/^Quick loop, 2 min/);
  expect(await getBelt()).toMatchObject({phase: 'idle'});

  await startSession(phone);
  await phone.skip(60_000);
  await expect(phone.getText('Segment 2 of 2')).toBeInViewport();
  await expect(phone.getControl('Stop')).toBeInViewport({ratio: 1});
  expect(await getBelt()).toMatchObject({speedKmh: 4.5});
  await phone.skip(80_000);

  await expect(phone.getText('Program completed')).toBeVisible();
  expect(await getBelt()).toMatchObject({phase: 'idle', speedKmh: 0});
});
