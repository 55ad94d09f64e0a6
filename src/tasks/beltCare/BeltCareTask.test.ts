import {createSampleWorkout} from '../../../dev/sampleWorkouts';
import {ANN, launchDataApp} from '../../../test/support/launchDataApp';
import {getBeltCare} from '../../domain/beltCare';
import {DEFAULT_REMINDERS} from '../../domain/reminder';

async function launchWithPad() {
  const app = await launchDataApp();
  await app.pair();
  const [pad] = app.store.getState().devices.saved;
  return {
    ...app,
    pad,
    createWalk: (overrides = {}) =>
      createSampleWorkout({
        deviceId: pad.id,
        localDate: '2027-06-16',
        ...overrides,
      }),
    getCare: (source = app) =>
      getBeltCare(source.store.getState().beltCare.byDevice, pad.id),
  };
}

describe('the totals', () => {
  test('include walks and pet walks, but no vibration', async () => {
    const {record, createWalk, getCare} = await launchWithPad();
    await record(createWalk(), createWalk({mode: 'burn'}));
    await record(createWalk({mode: 'pet', durationSec: 600}));
    expect(getCare()).toEqual({
      durationSec: 3300,
      distanceM: 3450,
      intervalHours: 50,
    });
  });

  test("exclude another pad's walks", async () => {
    const {record, createWalk, getCare} = await launchWithPad();
    await record(createWalk({deviceId: 'other-pad'}));
    expect(getCare().durationSec).toBe(0);
  });

  test('count a walk once through a repeated save, a merge and a deletion', async () => {
    const app = await launchWithPad();
    const walk = app.createWalk();
    await app.record(walk);
    await app.record(walk);
    await app.tasks.account.register(ANN);
    await app.tasks.account.acceptGuestMerge();
    await app.remove(walk);
    await app.tasks.beltCare.refresh();
    expect(app.getCare().durationSec).toBe(2700);
  });

  test('include a walk that the next launch recovers', async () => {
    const app = await launchWithPad();
    await app.walk(120_000);
    const relaunched = await launchDataApp(app.copyPhone());
    const [{durationSec}] = await relaunched.listWorkouts();
    expect(app.getCare(relaunched).durationSec).toBe(durationSec);
  });

  test('restart from zero when the care is marked as done', async () => {
    const {tasks, pad, phone, record, createWalk, getCare} =
      await launchWithPad();
    await tasks.beltCare.setIntervalHours(pad.id, 30);
    await record(createWalk());
    await tasks.beltCare.markDone(pad.id);
    expect(getCare()).toEqual({
      durationSec: 0,
      distanceM: 0,
      intervalHours: 30,
      lubricatedAt: new Date(phone.clock.now()).toISOString(),
    });
  });

  test('are removed with the device', async () => {
    const app = await launchWithPad();
    await app.record(app.createWalk());
    await app.tasks.devices.removeDevice(app.pad.id);
    await app.advance(0);
    expect(app.phone.storage.values.get('beltCare/current')).toBe('{}');
  });
});

describe('the device reminder', () => {
  const reminder = DEFAULT_REMINDERS.find(({kind}) => kind === 'device');

  async function launchWithUse(durationSec) {
    const app = await launchWithPad();
    await app.tasks.reminders.save({...reminder, enabled: true});
    await app.tasks.beltCare.setIntervalHours(app.pad.id, 5);
    await app.record(app.createWalk({durationSec}));
    return {...app, scheduled: app.phone.reminders.scheduled};
  }

  test('is not scheduled one second before the interval ends', async () => {
    const {scheduled} = await launchWithUse(5 * 3600 - 1);
    expect(scheduled.size).toBe(0);
  });

  test('names the pad once the interval has ended', async () => {
    const {scheduled, pad} = await launchWithUse(5 * 3600);
    expect(scheduled.get(reminder.id).body).toContain(pad.name);
  });

  test('is cancelled when the care is marked as done', async () => {
    const {scheduled, pad, tasks, advance} = await launchWithUse(5 * 3600);
    await tasks.beltCare.markDone(pad.id);
    await advance(0);
    expect(scheduled.size).toBe(0);
  });
});
