import {createTestPhone} from '../../../test/support/renderApp';
import {BUILT_IN_PROGRAMS, PROGRAM_LIMITS} from '../../domain/program';
import {createRuntime} from '../../runtime';

function createProgram(id: string, name = id) {
  return {id, name, segments: [{durationSec: 60, speedKmh: 3}]};
}

function createPrograms(programCount: number) {
  return Array.from({length: programCount}, (_, index) =>
    createProgram(`program-${index}`),
  );
}

async function launchTasks(phone = createTestPhone()) {
  const {tasks} = createRuntime(phone);
  await phone.clock.advance(0);
  return {...tasks, phone};
}

test('a saved program survives a relaunch', async () => {
  const {programs, phone} = await launchTasks();
  await programs.save(createProgram('a'));

  const relaunched = await launchTasks(phone);

  expect(await relaunched.programs.list()).toEqual([createProgram('a')]);
});

test('an invalid stored program does not block the valid ones', async () => {
  const {programs, phone} = await launchTasks();
  const stored = [{id: 'invalid'}, createProgram('a')];

  await phone.storage.setMany({programs: JSON.stringify(stored)});

  expect(await programs.list()).toEqual([createProgram('a')]);
});

test('removeAll also removes the quarantined text', async () => {
  const {programs, phone} = await launchTasks();
  await phone.storage.setMany({programs: '[{"name":"Truncated'});
  await programs.load();

  await programs.removeAll();

  expect([...phone.storage.values].join()).not.toContain('Truncated');
});

test('a program beyond the limit is refused', async () => {
  const {programs} = await launchTasks();
  await programs.restore(createPrograms(PROGRAM_LIMITS.programCount));

  await expect(programs.save(createProgram('extra'))).rejects.toThrow();

  expect(await programs.list()).toHaveLength(PROGRAM_LIMITS.programCount);
});

test('a restore adds each new id once and replaces nothing', async () => {
  const {programs} = await launchTasks();
  await programs.save(createProgram('a', 'Edited'));

  await programs.restore([
    ...['a', 'b', 'b'].map(id => createProgram(id)),
    ...BUILT_IN_PROGRAMS,
  ]);

  const actual = (await programs.list()).map(({name}) => name);
  expect(actual).toEqual(['Edited', 'b']);
});

test('a restore counts the programs that exceed the limit', async () => {
  const {programs} = await launchTasks();
  await programs.save(createProgram('a'));

  const actual = await programs.restore(createPrograms(31));

  expect(actual).toEqual({addedCount: 29, omittedCount: 2});
});

test("erasing a guest's data removes the programs", async () => {
  const {programs, account} = await launchTasks();
  await account.continueAsGuest();
  await programs.save(createProgram('a'));

  await account.eraseGuestData();

  expect(await programs.list()).toEqual([]);
});
