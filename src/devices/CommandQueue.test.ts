import {SuspendableClock} from '../../dev/standIns/SuspendableClock';
import {createTestClock} from '../../test/support/createTestClock';
import {CommandQueue} from './CommandQueue';

const INTERVAL_MS = 400;

function createQueue() {
  const clock = createTestClock();
  const appClock = new SuspendableClock(clock);
  const queue = new CommandQueue(appClock, INTERVAL_MS);
  const startMs = clock.now();
  const writes: string[] = [];
  const createCommand = (
    key: string,
    label = key,
    complete = () => Promise.resolve(),
  ) => ({
    key,
    write: () => {
      writes.push(`${label}@${clock.now() - startMs}`);
      return complete();
    },
  });
  const startPolling = () =>
    queue.startPolling({intervalMs: 500, write: createCommand('poll').write});
  return {clock, appClock, queue, writes, createCommand, startPolling};
}

const neverComplete = () => new Promise<void>(() => {});

test('an idle queue writes synchronously', () => {
  const {queue, writes, createCommand} = createQueue();
  queue.enqueue(createCommand('start'));
  expect(writes).toEqual(['start@0']);
});

test('different commands are written in order, one interval apart', async () => {
  const {clock, queue, writes, createCommand} = createQueue();
  ['a', 'b', 'c'].forEach(key => queue.enqueue(createCommand(key)));
  await clock.advance(2000);
  expect(writes).toEqual(['a@0', 'b@400', 'c@800']);
});

test('a burst writes its first and its final value', async () => {
  const {clock, queue, writes, createCommand} = createQueue();
  for (const value of ['1', '2', '3', '4']) {
    queue.enqueue(createCommand('speed', value));
    await clock.advance(100);
  }
  await clock.advance(2000);
  expect(writes).toEqual(['1@0', '4@400']);
});

test('an urgent command discards queued ones and takes the next slot', async () => {
  const {clock, queue, writes, createCommand} = createQueue();
  ['a', 'b', 'c'].forEach(key => queue.enqueue(createCommand(key)));
  queue.enqueueUrgent(createCommand('stop'));
  await clock.advance(2000);
  expect(writes).toEqual(['a@0', 'stop@400']);
});

test('an urgent command goes before a poll', async () => {
  const {clock, queue, writes, createCommand, startPolling} = createQueue();
  startPolling();
  queue.enqueueUrgent(createCommand('stop'));
  await clock.advance(1000);
  expect(writes).toEqual(['poll@0', 'stop@400', 'poll@900']);
});

test('repeats of an urgent command alternate with polls', async () => {
  const {clock, queue, writes, createCommand, startPolling} = createQueue();
  startPolling();
  for (let index = 0; index < 12; index++) {
    queue.enqueueUrgent(createCommand('stop'));
    await clock.advance(100);
  }
  expect(writes).toEqual(['poll@0', 'stop@400', 'poll@800', 'stop@1200']);
});

test('an urgent command does not wait for a write that never completes', async () => {
  const {clock, queue, writes, createCommand} = createQueue();
  queue.enqueue(createCommand('speed', 'speed', neverComplete));
  queue.enqueueUrgent(createCommand('stop'));
  await clock.advance(INTERVAL_MS);
  expect(writes).toEqual(['speed@0', 'stop@400']);
});

test('other commands wait 2 s for a write that never completes', async () => {
  const {clock, queue, writes, createCommand} = createQueue();
  queue.enqueue(createCommand('a', 'a', neverComplete));
  queue.enqueue(createCommand('b'));
  await clock.advance(3000);
  expect(writes).toEqual(['a@0', 'b@2000']);
});

test('a failed write is not repeated', async () => {
  const {clock, queue, writes, createCommand} = createQueue();
  queue.enqueue(
    createCommand('start', 'start', () => Promise.reject(new Error('GATT'))),
  );
  await clock.advance(10000);
  expect(writes).toEqual(['start@0']);
});

test('a command that declines its slot leaves it to the next', async () => {
  const {clock, queue, writes, createCommand} = createQueue();
  queue.enqueue(createCommand('a'));
  queue.enqueue({key: 'declined', write: () => undefined});
  queue.enqueue(createCommand('b'));
  await clock.advance(1000);
  expect(writes).toEqual(['a@0', 'b@400']);
});

test('polling continues while a command is not ready', async () => {
  const {clock, queue, writes, createCommand, startPolling} = createQueue();
  queue.enqueue({...createCommand('start'), isReady: () => false});
  startPolling();
  await clock.advance(1000);
  expect(writes).toEqual(['poll@0', 'poll@500', 'poll@1000']);
});

test('drain writes a due command while timers are suspended', async () => {
  const {clock, appClock, queue, writes, createCommand} = createQueue();
  appClock.suspend();
  ['a', 'b'].forEach(key => queue.enqueue(createCommand(key)));
  await clock.advance(1000);
  queue.drain();
  expect(writes).toEqual(['a@0', 'b@1000']);
});

test('a command is not written after a long suspension', async () => {
  const {clock, appClock, queue, writes, createCommand} = createQueue();
  appClock.suspend();
  ['a', 'start'].forEach(key => queue.enqueue(createCommand(key)));
  await clock.advance(60000);
  appClock.resume();
  expect(writes).toEqual(['a@0']);
});

test('an urgent command is still written after a long suspension', async () => {
  const {clock, appClock, queue, writes, createCommand} = createQueue();
  appClock.suspend();
  queue.enqueue(createCommand('a'));
  queue.enqueueUrgent(createCommand('stop'));
  await clock.advance(60000);
  appClock.resume();
  expect(writes).toEqual(['a@0', 'stop@60000']);
});

test('setting the system time back delays a write by one interval at most', async () => {
  const {clock, appClock, queue, writes, createCommand} = createQueue();
  queue.enqueue(createCommand('a'));
  await clock.advance(100);
  appClock.now = () => clock.now() - 3600000;
  queue.enqueueUrgent(createCommand('stop'));
  await clock.advance(INTERVAL_MS);
  expect(writes).toEqual(['a@0', 'stop@500']);
});

test('a closed queue writes nothing', async () => {
  const {clock, queue, writes, createCommand, startPolling} = createQueue();
  startPolling();
  queue.close();
  queue.enqueueUrgent(createCommand('stop'));
  await clock.advance(2000);
  expect(writes).toEqual(['poll@0']);
});
