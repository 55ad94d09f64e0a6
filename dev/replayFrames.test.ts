import {ftms} from '../src/devices/protocols/ftms';
import {frameLogSchema, replayFrames} from './replayFrames';

/** 1.00 km/h at 60 s. */
const ENTRY = {
  hex: '000464003c00',
  direction: 'notify',
  characteristic: '2acd',
};

const replay = (...entries) =>
  replayFrames(ftms, frameLogSchema.parse(entries));

test('each notify entry yields its status or null', () => {
  const {statuses} = replay(
    ENTRY,
    {...ENTRY, direction: 'write'},
    {...ENTRY, characteristic: '2ada'},
  );
  expect(statuses).toEqual([
    {state: 'running', speedKmh: 1, elapsedSec: 60},
    null,
  ]);
});

test('a differing counter is a mismatch', () => {
  const {mismatches} = replay({
    ...ENTRY,
    expected: {speedKmh: 1, elapsedSec: 61},
  });
  expect(mismatches).toEqual(['entry 0: elapsedSec is 60, expected 61']);
});

test('an undecodable status frame is a mismatch', () => {
  const {mismatches} = replay({...ENTRY, hex: '00', expected: {speedKmh: 1}});
  expect(mismatches).toEqual(['entry 0: speedKmh is undefined, expected 1']);
});

test('an incomplete frame is not compared', () => {
  const entry = {...ENTRY, frameFormat: 'prefix', expected: {speedKmh: 9}};
  expect(replay(entry).mismatches).toEqual([]);
});

test('a log with invalid hex is refused', () => {
  expect(() => replay({...ENTRY, hex: '0g'})).toThrow('expected hex bytes');
});
