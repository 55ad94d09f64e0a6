import {parseHex} from '../../../../test/support/hex';
import * as codec from './codec';

const createReply = hex =>
  codec.encodeFrame([...parseHex(hex)], codec.REPLY_HEADER);
/** 509 s, 2530 m and 65789 steps; the trailer byte occurs in each counter. */
const createStatusFrame = (stateAndSpeed: string) =>
  createReply(`A2 ${stateAndSpeed} 01 0001FD 0000FD 0100FD 00 00 00 00`);
const decodeMessages = frame => codec.createMessageDecoder()(frame);

test.each([
  ['status', codec.STATUS_FRAME, 'F7 A2 00 00 A2 FD'],
  ['3.0 km/h', codec.encodeSpeed(30), 'F7 A2 01 1E C1 FD'],
  ['speed zero', codec.encodeSpeed(0), 'F7 A2 01 00 A3 FD'],
  ['auto', codec.encodeMode('auto'), 'F7 A2 02 00 A4 FD'],
  ['manual', codec.encodeMode('manual'), 'F7 A2 02 01 A5 FD'],
  ['standby', codec.encodeMode('standby'), 'F7 A2 02 02 A6 FD'],
  ['start', codec.START_FRAME, 'F7 A2 04 01 A7 FD'],
  ['settings', codec.SETTINGS_FRAME, 'F7 A6 00 00 00 00 00 A6 FD'],
])('the %s frame has its documented bytes', (_name, actual, expected) => {
  expect(actual).toEqual(parseHex(expected));
});

test('a status may contain the trailer byte', () => {
  expect(decodeMessages(createStatusFrame('01 20'))).toEqual([
    {
      type: 'status',
      mode: 'manual',
      status: {
        state: 'running',
        speedKmh: 3.2,
        elapsedSec: 509,
        distanceM: 2530,
        steps: 65789,
      },
    },
  ]);
});

test.each([
  ['02 20', 'running', undefined],
  ['00 03', 'running', 'decelerating'],
  ['04 00', 'idle', undefined],
  ['08 00', 'idle', 'countdown'],
  ['02 00', 'idle', 'countdown'],
])('state and speed %s are %s, %s', (hex, state, transition) => {
  const [{status}] = decodeMessages(createStatusFrame(hex));
  expect([status.state, status.transition]).toEqual([state, transition]);
});

test.each(['', '00 00 00 00'])(
  'settings with padding "%s" hold the speeds and the unit',
  padding => {
    const frame = createReply(`A6 0000000000 3C 14 00000000 01 ${padding}`);
    expect(decodeMessages(frame)).toEqual([
      {type: 'settings', maxSpeedKmh: 6, startSpeedKmh: 2, isImperial: true},
    ]);
  },
);

test('a frame of an unknown group is skipped', () => {
  const stream = Uint8Array.of(
    ...createReply('B2 01 02 03'),
    ...createStatusFrame('01 20'),
  );
  expect(decodeMessages(stream)).toHaveLength(1);
});

test('a frame with a wrong checksum is rejected', () => {
  const frame = createStatusFrame('01 20');
  frame[3] = 0;
  expect(decodeMessages(frame)).toEqual([]);
});
