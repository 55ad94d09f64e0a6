import {PROGRAM_LIMITS} from '../../src/domain/program';
import {pairDevice, startSession, tapRepeatedly} from '../browser/deviceSteps';
import {test} from '../browser/fixtures';
import type {Phone} from '../browser/Phone';
import {disableReads, SCENE_TIME} from './historyData';

const MINUTE_MS = 60_000;

async function addPrograms(phone: Phone, programCount: number): Promise<void> {
  const programs = Array.from({length: programCount}, (_, index) => ({
    id: `sample-${index}`,
    name: `Long afternoon of back-to-back calls ${index + 1}`,
    segments: [2, 3.5, 2.5, 4.5, 3, 5.5, 2].map((speedKmh, segmentIndex) => ({
      durationSec: 150 * ((segmentIndex % 3) + 1),
      speedKmh,
    })),
  }));
  await phone.page.evaluate(
    samples => window.preview.runtime.tasks.programs.restore(samples),
    programs,
  );
}

test.beforeEach(async ({phone}) => {
  await phone.launchAsGuest({now: SCENE_TIME});
  await pairDevice(phone, /Treadle Pad Pro/);
  await phone.tap('Start');
});

test('a built-in program', async ({phone}) => {
  await phone.capture('programs-entry');
  await phone.tap(/Plan your walk/);
  await phone.capture('programs-list');
  await phone.tap(/^3-minute intervals, /);
  await phone.capture('programs-chosen');
  await startSession(phone);
  await phone.skip(4 * MINUTE_MS);
  await phone.capture('programs-running');
});

test('a completed program', async ({phone}) => {
  await phone.page.evaluate(() =>
    window.preview.runtime.tasks.programs.save({
      id: 'sample',
      name: 'Quick stretch',
      segments: [2.5, 4].map(speedKmh => ({durationSec: 45, speedKmh})),
    }),
  );
  await phone.tap(/Plan your walk/);
  await phone.tap(/^Quick stretch, /);
  await startSession(phone);
  await phone.skip(MINUTE_MS);
  await phone.capture('programs-last-segment');
  await phone.skip(MINUTE_MS);
  await phone.capture('programs-completed');
});

test('a target from the picker to the Summary', async ({phone}) => {
  await phone.tap(/Plan your walk/);
  await phone.tap('Target');
  await phone.tap('Steps');
  await phone.tap('Preset 2,000 steps');
  await phone.capture('target-picker');
  await tapRepeatedly(phone, 'Decrease target', 17);
  await phone.tap('Set target');
  await phone.capture('target-chosen');
  await startSession(phone);
  await phone.tap(/Preset 5/);
  await phone.skip(1.5 * MINUTE_MS);
  await phone.capture('target-running');
  await phone.skip(2 * MINUTE_MS);
  await phone.capture('target-reached');
});

test('the editor', async ({phone}) => {
  await addPrograms(phone, 1);
  await phone.tap(/Plan your walk/);
  await phone.capture('programs-custom');
  await phone.tap(/^Edit Long/);
  await phone.tap(/^Segment 2,/);
  await phone.fill('Speed (km/h)', '11');
  await phone.capture('programs-editor');
  await phone.tap('Delete program');
  await phone.capture('programs-delete');
  await phone.tap('Delete');
  await phone.tap('New program');
  await phone.tap(/^Segment 1,/);
  await phone.fill('Speed (km/h)', '45');
  await phone.tap('Save');
  await phone.capture('programs-editor-errors');
  await phone.tap('Back');
  await phone.capture('programs-discard');
});

test('miles', async ({phone}) => {
  await phone.page.evaluate(() =>
    window.preview.runtime.tasks.account.updateProfile({units: 'mi'}),
  );
  await phone.tap(/Plan your walk/);
  await phone.capture('programs-miles');
  await phone.tap('Target');
  await phone.tap('Distance');
  await phone.capture('target-miles');
});

test('a full list', async ({phone}) => {
  await addPrograms(phone, PROGRAM_LIMITS.programCount);
  await phone.tap(/Plan your walk/);
  await phone.capture('programs-full');
});

test('programs that cannot be read', async ({phone}) => {
  await disableReads(phone, 'fail');
  await phone.tap(/Plan your walk/);
  await phone.capture('programs-error');
});
