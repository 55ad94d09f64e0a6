import {parseHex} from '../../../../test/support/hex';
import * as codec from './codec';
import {createTreadmillDataDecoder} from './treadmillData';

const decodeRecord = hex => createTreadmillDataDecoder()(parseHex(hex));

describe('Treadmill Data', () => {
  test('flagged fields are read in order', () => {
    const actual = decodeRecord(
      '8C 25  40 01  E8 03 00  F1 FF 00 00  2A 00 FF FF FF  5A  2C 01  70 11 01',
    );
    expect(actual).toEqual({
      speedKmh: 3.2,
      distanceM: 1000,
      inclinePercent: -1.5,
      calories: 42,
      elapsedSec: 300,
      steps: 70000,
    });
  });

  test('a step field can have two bytes', () => {
    expect(decodeRecord('00 20  64 00  39 05')?.steps).toBe(1337);
  });

  test('energy with all bits set is absent', () => {
    expect(decodeRecord('80 00  64 00  FF FF FF FF FF')).toEqual({speedKmh: 1});
  });

  test.each(['11', '11 00'])('a pace of "%s" is skipped', pace => {
    expect(decodeRecord(`20 04  64 00  ${pace}  3C 00`)?.elapsedSec).toBe(60);
  });

  test('fragments merge until one carries the speed', () => {
    const decode = createTreadmillDataDecoder();
    const actual = ['01 04  3C 00', '04 00  64 00  0A 00 00'].map(hex =>
      decode(parseHex(hex)),
    );
    expect(actual).toEqual([
      undefined,
      {speedKmh: 1, elapsedSec: 60, distanceM: 10},
    ]);
  });

  test('a speed is read although More Data is set', () => {
    expect(decodeRecord('01 04  64 00  3C 00')).toEqual({
      speedKmh: 1,
      elapsedSec: 60,
    });
  });

  test.each([
    ['is empty', ''],
    ['is truncated', '00 04  64 00  3C'],
    ['is oversized', '00 04  64 00  3C 00  00'],
    ['has undefined flags', '00 80  64 00'],
    ['has an impossible speed', '00 00  FF 7F'],
  ])('a frame that %s is rejected', (_name, hex) => {
    expect(decodeRecord(hex)).toBeUndefined();
  });
});

test('a speed target is little-endian hundredths', () => {
  expect(codec.encodeSpeed(350)).toEqual(parseHex('02 5E 01'));
});

test('an incline target is signed tenths', () => {
  expect(codec.encodeIncline(-2)).toEqual(parseHex('03 EC FF'));
});

test('the KingSmith handshake derives from the end of the name', () => {
  expect(codec.encodeHandshake('KS-HD-Z1D')).toEqual(
    parseHex('71 00 05 01 2E 5A 31 44 74'),
  );
});

test('a range has a minimum, a maximum and an increment', () => {
  expect(codec.decodeRange(parseHex('32 00 58 02 0A 00'), 100)).toEqual({
    min: 0.5,
    max: 6,
    increment: 0.1,
  });
});

test('a range of zeros is absent', () => {
  expect(codec.decodeRange(new Uint8Array(6), 10)).toBeUndefined();
});

test('a response may have trailing bytes', () => {
  expect(codec.decodeControlResponse(parseHex('80 02 03 00'))).toEqual({
    opcode: 2,
    result: 3,
  });
});

test.each([
  ['02 01', 'stopped'],
  ['02 02 00 00', 'paused'],
  ['03', 'stopped'],
  ['04', 'started'],
  ['FF', 'controlLost'],
  ['05 64 00', undefined],
])('Machine Status %s means %s', (hex, expected) => {
  expect(codec.decodeMachineStatus(parseHex(hex))).toBe(expected);
});
