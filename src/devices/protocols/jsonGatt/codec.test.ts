import {Buffer} from 'buffer';
import {decodeCapabilities, decodeStatus, encodeCommand} from './codec';

const toBytes = message => Buffer.from(JSON.stringify(message));
const STATUS = {
  state: 'running',
  speedKmh: 3.2,
  elapsedSec: 61,
  steps: 70,
  distanceM: 54,
};
const PLATE = {type: 'vibration', model: 'V1', capabilities: ['burn']};

test('a command is its JSON text', () => {
  const actual = Buffer.from(encodeCommand({cmd: 'setSpeed', value: 2.5}));
  expect(actual.toString()).toBe('{"cmd":"setSpeed","value":2.5}');
});

test('a status needs none of the optional fields', () => {
  expect(decodeStatus(toBytes(STATUS))).toEqual(STATUS);
});

test.each([
  ['an unknown state', {state: 'flying'}],
  ['a negative counter', {steps: -1}],
  ['a speed as text', {speedKmh: '3'}],
  ['an impossible speed', {speedKmh: 300}],
  ['more than 512 bytes', {padding: 'x'.repeat(512)}],
])('a status with %s is rejected', (_name, change) => {
  expect(decodeStatus(toBytes({...STATUS, ...change}))).toBeUndefined();
});

test('an unknown capability is dropped', () => {
  const actual = decodeCapabilities(
    toBytes({...PLATE, capabilities: ['heating', 'burn']}),
  );
  expect(actual?.capabilities).toEqual(['burn']);
});

test.each(['speed', 'incline'])(
  'the %s capability without its range is rejected',
  capability => {
    const message = {...PLATE, capabilities: [capability]};
    expect(decodeCapabilities(toBytes(message))).toBeUndefined();
  },
);
