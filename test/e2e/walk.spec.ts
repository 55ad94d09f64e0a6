import {
  pairDevice,
  startSession,
  tapRepeatedly,
} from '../../dev/browser/deviceSteps';
import {expect, test} from '../../dev/browser/fixtures';

const MINUTE_MS = 60_000;

// A fixed time of day keeps every workout clear of midnight.
test.beforeEach(({phone}) =>
  phone.launchAsGuest({now: new Date(2027, 5, 17, 9)}),
);

test('a guest walks on the FTMS pad and finds the workout after a reload', async ({
  phone,
}) => {
  await pairDevice(phone, /Stride S1/);
  await phone.tap('Start');
  await startSession(phone);
  await phone.tap('Preset 4.0 km/h');
  await phone.skip(5 * MINUTE_MS);
  await expect(phone.page.getByLabel('4.0 km/h', {exact: true})).toBeVisible();

  await phone.tap('Stop');
  await expect(phone.getText('Nice walk!')).toBeVisible();
  const duration = await phone.getText('Time').locator('+ *').innerText();
  await phone.tap('Done');
  await phone.page.reload();
  await phone.tap('History');

  await expect(phone.getText(`Walk · ${duration}`)).toBeVisible();
});

test('a vibration session ends on its timer and appears in History', async ({
  phone,
}) => {
  await pairDevice(phone, /Treadle Plate/);
  await phone.tap('Start');
  await phone.tap('Burn');
  await tapRepeatedly(phone, 'Decrease timer', 8);

  await startSession(phone, 'left of 2 min');
  await phone.skip(2 * MINUTE_MS);
  await phone.tap('Done');

  await expect(phone.getText('Burn · 2:00')).toBeVisible();
});

test('holding + in a pet walk takes the belt to the cap and no further', async ({
  phone,
}) => {
  await pairDevice(phone, /Treadle Pad Pro/);
  await phone.tap('Start');
  await phone.tap('Pet');
  await phone.tap('I understand');
  await startSession(phone);

  await phone.getControl('Faster').hover();
  await phone.page.mouse.down();
  await expect(phone.getText('3.0')).toBeVisible();
  await phone.skip(2 * MINUTE_MS);
  await phone.page.mouse.up();

  const beltSpeedKmh = await phone.page.evaluate(
    () => window.preview.bluetooth.getDevice('fullPad').getState().speedKmh,
  );
  expect(beltSpeedKmh).toBe(3);
  await phone.tap('Stop');
  await phone.tap('Done');
  await expect(phone.getText(/^Pet walk · /)).toBeVisible();
});

test('on a small phone Stop is in view and keeps its position through Start', async ({
  phone,
}) => {
  await phone.page.setViewportSize({width: 360, height: 640});
  await pairDevice(phone, /Treadle Pad Pro/);
  await phone.tap('Start');
  const stop = phone.getControl('Stop');
  await expect(stop).toBeInViewport({ratio: 1});
  const expected = await stop.boundingBox();

  await startSession(phone);

  expect(await stop.boundingBox()).toEqual(expected);
});
