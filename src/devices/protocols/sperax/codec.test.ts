import {parseHex} from '../../../../test/support/hex';
import * as codec from './codec';
import {encodeFrame} from './framing';

/** 757 s, 250 m, 12 kcal, 1018 steps, incline 2. Three of its bytes are escaped. */
function createStatusFrame(stateCode: string, speed = '20') {
  return encodeFrame(
    codec.COMMAND.status,
    ...parseHex(
      `00 00 ${stateCode} 00 00 02F5 0019 000C 03FA ${speed} 02 00 F0`,
    ),
  );
}

const decodeMessages = frame => codec.createMessageDecoder()(frame);

test.each([
  ['device information', codec.DEVICE_INFO_FRAME, 'F5 07 00 01 26 D8 FA'],
  ['status', codec.STATUS_FRAME, 'F5 08 00 19 F0 0A 59 FA'],
  ['unit', codec.METRIC_UNIT_FRAME, 'F5 09 00 13 01 00 89 B8 FA'],
  ['start', codec.START_FRAME, 'F5 0A 00 15 01 02 00 BE 98 FA'],
  ['3.0 km/h', codec.encodeRun(30, 0), 'F5 0A 00 15 01 1E 00 6A D9 FA'],
  ['pause', codec.PAUSE_FRAME, 'F5 0A 00 15 02 00 00 C3 19 FA'],
  ['stop', codec.STOP_FRAME, 'F5 0A 00 15 00 00 00 D3 01 FA'],
  ['level 1', codec.encodeVibration(1), 'F5 09 00 16 01 01 55 EA FA'],
  ['vibration off', codec.VIBRATION_OFF_FRAME, 'F5 09 00 16 00 00 34 6D FA'],
])('the %s frame has its documented bytes', (_name, actual, expected) => {
  expect(actual).toEqual(parseHex(expected));
});

test('a status is unescaped, and its counters are big-endian', () => {
  expect(decodeMessages(createStatusFrame('10'))[0].status).toEqual({
    state: 'running',
    speedKmh: 3.2,
    inclinePercent: 2,
    elapsedSec: 757,
    distanceM: 250,
    calories: 12,
    steps: 1018,
  });
});

test.each([
  ['01', {state: 'paused'}],
  ['02', {state: 'idle'}],
  ['0F', {state: 'running', transition: 'decelerating'}],
  ['12', {state: 'idle', transition: 'countdown'}],
  ['50', {state: 'running', isVibrating: true}],
])('state %s is %j', (code, expected) => {
  const [{status}] = decodeMessages(createStatusFrame(code, '00'));
  expect(status).toMatchObject(expected);
});

test('a frame with one changed byte is rejected', () => {
  const frame = createStatusFrame('10');
  frame[6] = 0x00;
  expect(decodeMessages(frame)).toEqual([]);
});

test('the connection preamble and an acknowledgement are skipped', () => {
  const stream = Uint8Array.of(
    ...parseHex('12 13 14'),
    ...encodeFrame(0xd0, 0x15, 0x01, 0x00),
    ...createStatusFrame('10'),
  );
  expect(decodeMessages(stream).map(({type}) => type)).toEqual(['status']);
});

test('device information holds the speed and level ranges', () => {
  const frame = encodeFrame(
    codec.COMMAND.deviceInfo,
    ...new Uint8Array(8),
    ...parseHex('05 50 03 32 00 0A 01 03 00'),
  );
  expect(decodeMessages(frame)).toEqual([
    {
      type: 'deviceInfo',
      minSpeedKmh: 0.5,
      maxSpeedKmh: 8,
      minLevel: 1,
      maxLevel: 3,
    },
  ]);
});
