import {parseHex} from '../../../../test/support/hex';
import {calculateByteSum} from '../../bytes';
import * as codec from './codec';
import {findModel} from './models';

/** Speed 2.0, incline -3, 515 s, 770 m and 1000 steps. */
const RUNNING_BODY = '51 03 14 FD 0302 0203 6400 E803 00 00';

const decodeBody = (hex, unit = 'kmh') =>
  codec.decodeMessage(codec.encodeFrame(...parseHex(hex)), unit);

test.each([
  ['speed range', codec.SPEED_RANGE_FRAME, '02 50 02 52 03'],
  ['incline range', codec.INCLINE_RANGE_FRAME, '02 50 03 53 03'],
  ['status', codec.STATUS_FRAME, '02 51 51 03'],
  ['start', codec.START_FRAME, '02 53 01 00 00 00 00 00 00 00 00 52 03'],
  ['target', codec.encodeTarget(30, -1), '02 53 02 1E FF B0 03'],
  ['stop', codec.STOP_FRAME, '02 53 03 50 03'],
  ['pause', codec.PAUSE_FRAME, '02 53 0A 59 03'],
])('the %s frame has its documented bytes', (_name, actual, expected) => {
  expect(actual).toEqual(parseHex(expected));
});

test('a status may contain the header and trailer bytes', () => {
  expect(decodeBody(RUNNING_BODY).status).toEqual({
    state: 'running',
    speedKmh: 2,
    inclinePercent: -3,
    elapsedSec: 515,
    distanceM: 770,
    steps: 1000,
  });
});

test('an imperial status has its speed converted and no distance', () => {
  expect(decodeBody(RUNNING_BODY, 'mph').status).toMatchObject({
    speedKmh: 3.218688,
    distanceM: undefined,
  });
});

test('an idle status has no counters', () => {
  expect(decodeBody('51 00').status).toEqual({state: 'idle', speedKmh: 0});
});

test.each(['07', '08'])('state %s confirms no stationary belt', code => {
  expect(decodeBody(`51 ${code}`)).toBeUndefined();
});

test.each([
  ['unit byte 0', '50 02 64 08 00', 'kmh'],
  ['another unit byte', '50 02 64 08 01', 'mph'],
  ['no unit byte', '50 02 64 08', 'mph'],
  ['a maximum of 3.8', '50 02 26 06 00', 'mph'],
])('a speed range with %s (%s) is in %s', (_name, hex, expected) => {
  expect(decodeBody(hex).unit).toBe(expected);
});

test('an echoed incline query means no incline and no pause', () => {
  expect(decodeBody('50 03')).toEqual({
    type: 'inclineRange',
    min: 0,
    max: 0,
    hasPause: false,
  });
});

test.each([RUNNING_BODY, `${RUNNING_BODY} 00 00`, '51 00 00'])(
  'body %s with the Urevo checksum is rejected',
  hex => {
    const body = parseHex(hex);
    const frame = Uint8Array.of(2, ...body, calculateByteSum(body) ^ 0x5a, 3);
    expect(codec.decodeMessage(frame, 'kmh')).toBeUndefined();
  },
);

test('a Tunturi console counts minutes and seconds', () => {
  const {status} = decodeBody(RUNNING_BODY);
  const actual = findModel('TUNTURI T80-1').correctCounters(status);
  expect(actual.elapsedSec).toBe(3 * 60 + 2);
});
