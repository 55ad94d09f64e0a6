import {
  createSampleHistory,
  createSampleWorkout,
} from '../../../dev/sampleWorkouts';
import {createFakeServices} from '../../../test/support/createFakeServices';
import {ANN, launchDataApp} from '../../../test/support/launchDataApp';
import {MAX_HEALTH_JOB_COUNT} from './healthQueue';

const walk = createSampleWorkout({localDate: '2027-06-16', steps: 5000});
const earlierWalk = createSampleWorkout({localDate: '2027-06-15'});

async function launchEnabled(healthOverrides = {}) {
  const phone = createFakeServices();
  Object.assign(phone.health, healthOverrides);
  const app = await launchDataApp(phone);
  await app.tasks.health.enable();
  await app.advance(0);
  return {...app, health: phone.health};
}

async function returnToForeground(app) {
  app.phone.lifecycle.setForeground(true);
  await app.advance(0);
}

describe('writing', () => {
  test('writes nothing until the user enables the export', async () => {
    const app = await launchDataApp();
    await app.record(walk);
    await app.tasks.health.enable();
    await app.advance(0);
    expect(app.phone.health.writeCount).toBe(0);
  });

  test('writes a walk on a pad once', async () => {
    const app = await launchEnabled();
    await app.pair();
    await app.walk(120_000);
    await app.stop();
    await returnToForeground(app);
    const [{id, startedAt, endedAt, steps, distanceM, calories}] =
      await app.listWorkouts();
    expect(app.health.writeCount).toBe(1);
    expect([...app.health.walks.values()]).toEqual([
      {id, startedAt, endedAt, steps, distanceM, calories},
    ]);
  });

  test.each(['pet', 'burn'])('skips a workout with mode %s', async mode => {
    const app = await launchEnabled();
    await app.record(createSampleWorkout({mode}));
    expect(app.health.writeCount).toBe(0);
  });

  test('does not write a walk again after a guest merge', async () => {
    const app = await launchEnabled();
    await app.record(walk);
    await app.tasks.account.register(ANN);
    await app.tasks.account.acceptGuestMerge();
    await returnToForeground(app);
    expect(app.health.writeCount).toBe(1);
  });

  test('does not write a downloaded walk', async () => {
    const app = await launchEnabled();
    const other = await app.launchSecondPhone();
    await other.tasks.account.register(ANN);
    await other.record(walk);
    await app.tasks.account.signIn(ANN);
    await returnToForeground(app);
    expect(await app.listWorkouts()).toHaveLength(1);
    expect(app.health.writeCount).toBe(0);
  });
});

describe('after a failure', () => {
  test('stores exactly one walk with its steps and distance', async () => {
    const app = await launchEnabled({pendingFailureCount: 1});
    await app.record(walk);
    await app.advance(3_600_000);
    expect(app.health.writeCount).toBe(1);
    expect([...app.health.walks.values()]).toMatchObject([
      {steps: 5000, distanceM: 3150},
    ]);
  });

  test('doubles the retry delay', async () => {
    const app = await launchEnabled({pendingFailureCount: 2});
    await app.record(walk);
    await app.advance(29_999);
    expect(app.health.writeCount).toBe(0);
    await app.advance(1);
    expect(app.health.writeCount).toBe(1);
  });

  test('retries on a return to the foreground', async () => {
    const app = await launchEnabled({pendingFailureCount: 1});
    await app.record(walk);
    await returnToForeground(app);
    expect(app.health.writeCount).toBe(1);
  });

  test('still writes the other walks', async () => {
    const app = await launchEnabled({pendingFailureCount: 1});
    await app.record(earlierWalk, walk);
    expect([...app.health.walks.keys()]).toEqual([walk.id]);
  });

  test('writes at the next launch when the process ends right after the save', async () => {
    const app = await launchEnabled();
    let nextPhone;
    const unsubscribe = app.workouts.onChange(() => {
      nextPhone = app.copyPhone();
      unsubscribe();
    });
    await app.record(walk);
    nextPhone.health.permission = 'granted';
    await launchDataApp(nextPhone);
    expect([...nextPhone.health.walks.keys()]).toEqual([walk.id]);
  });
});

describe('deletion', () => {
  test('removes the walk', async () => {
    const app = await launchEnabled();
    await app.record(earlierWalk, walk);
    await app.remove(walk);
    expect([...app.health.walks.keys()]).toEqual([earlierWalk.id]);
  });

  test('removes a walk that is deleted while it is being written', async () => {
    const app = await launchEnabled();
    const writeWalk = app.health.writeWalk.bind(app.health);
    app.health.writeWalk = async written => {
      await app.workouts.delete(app.getProfile().id, walk);
      await writeWalk(written);
    };
    await app.record(walk);
    expect(app.health.walks.size).toBe(0);
  });

  test('removes a walk that another phone deleted', async () => {
    const app = await launchEnabled();
    const other = await app.launchSecondPhone();
    await app.tasks.account.register(ANN);
    await app.record(walk);
    await other.tasks.account.signIn(ANN);
    await other.advance(0);
    await other.remove(walk);
    await returnToForeground(app);
    expect(app.health).toMatchObject({writeCount: 1, walks: new Map()});
  });
});

describe('while the permission is denied', () => {
  const launchDenied = () => launchEnabled({promptResult: 'denied'});

  async function grantPermission(app) {
    app.health.permission = 'granted';
    await returnToForeground(app);
  }

  test('keeps a walk through a guest merge and writes it once access is granted', async () => {
    const app = await launchDenied();
    await app.record(walk);
    await app.tasks.account.register(ANN);
    await app.tasks.account.acceptGuestMerge();
    await grantPermission(app);
    expect(app.health.writeCount).toBe(1);
  });

  test("erases the pending walks with the guest's data", async () => {
    const app = await launchDenied();
    await app.record(walk);
    await app.tasks.account.eraseGuestData();
    expect([...app.phone.storage.values].join()).not.toContain(walk.id);
  });

  test('keeps only the latest walks beyond the queue limit', async () => {
    const app = await launchDenied();
    const walks = createSampleHistory({
      workoutCount: MAX_HEALTH_JOB_COUNT + 1,
      lastDate: '2027-06-16',
      workoutsPerDay: 2,
    });
    await app.record(...walks);
    await grantPermission(app);
    expect([...app.health.walks.keys()]).toEqual(
      walks.slice(1).map(({id}) => id),
    );
  });
});

describe('while the export is disabled', () => {
  /** `walk` has a pending write when the export is disabled. */
  async function launchWithPendingWrite() {
    const app = await launchEnabled({pendingFailureCount: 1});
    await app.record(walk);
    await app.tasks.health.disable();
    return app;
  }

  async function enableExport(app) {
    await app.tasks.health.enable();
    await app.advance(0);
  }

  test('runs no pending job', async () => {
    const app = await launchWithPendingWrite();
    await app.advance(3_600_000);
    expect(app.health.writeCount).toBe(0);
  });

  test('keeps a pending write, and queues no new one', async () => {
    const app = await launchWithPendingWrite();
    await app.record(earlierWalk);
    await enableExport(app);
    expect([...app.health.walks.keys()]).toEqual([walk.id]);
  });

  test('keeps a pending removal', async () => {
    const app = await launchEnabled();
    await app.record(walk);
    app.health.pendingFailureCount = 1;
    await app.remove(walk);
    await app.tasks.health.disable();
    await enableExport(app);
    expect(app.health.walks.size).toBe(0);
  });

  test('cancels the pending write of a deleted walk', async () => {
    const app = await launchWithPendingWrite();
    await app.remove(walk);
    await enableExport(app);
    expect(app.health.writeCount).toBe(0);
  });

  test("erases a pending write with the guest's data", async () => {
    const app = await launchWithPendingWrite();
    await app.tasks.account.eraseGuestData();
    expect([...app.phone.storage.values].join()).not.toContain(walk.id);
  });
});
