import {createSampleWorkout} from '../../dev/sampleWorkouts';
import {createStandIns} from '../../dev/standIns/createStandIns';
import type {SimulatedClock} from '../../dev/standIns/SimulatedClock';
import {AccessToken} from '../../src/api/AccessToken';
import {createHttpClient} from '../../src/api/createHttpClient';
import {shiftLocalDate} from '../../src/domain/localDate';
import type {Workout} from '../../src/domain/workout';
import {createWorkoutRepository} from '../../src/storage/createWorkoutRepository';
import {getUserKeyPrefix} from '../../src/storage/userKeys';
import {setSession} from '../../src/store/sessionSlice';
import {createStore} from '../../src/store/store';
import {AccountTask} from '../../src/tasks/account/AccountTask';
import {FakeServer} from '../fakeServer/FakeServer';
import {createTestClock} from './createTestClock';

export const SAM = {email: 'sam@example.com', password: 'sam-password'};
export const PRIYA = {email: 'priya@example.com', password: 'priya-password'};

/** The account and sync tasks of one phone, without devices or screens. */
export class AccountPhone {
  readonly services;
  readonly workouts;
  readonly http;
  readonly store;
  readonly account;

  constructor(
    readonly server: FakeServer,
    readonly clock: SimulatedClock,
  ) {
    const services = {
      ...createStandIns(),
      clock,
      serverUrl: 'https://treadle.test',
      httpAdapter: server.adapter,
    };
    const accessToken = new AccessToken(services.tokenStore);
    this.services = services;
    this.workouts = createWorkoutRepository(services.storage);
    this.http = createHttpClient(services, accessToken);
    this.store = createStore(this);
    this.account = new AccountTask(this, accessToken);
  }

  get profile() {
    return this.store.getState().account.profile;
  }

  get mergeOffer() {
    return this.store.getState().account.mergeOffer;
  }

  get syncStatus() {
    return this.store.getState().sync;
  }

  async launch() {
    await this.account.load();
    await this.settle();
    return this;
  }

  /** Terminates this process and returns the next one, before its launch. */
  terminate() {
    const next = new AccountPhone(this.server, this.clock);
    const {storage, tokenStore, network} = this.services;
    storage.values.forEach((value, key) =>
      next.services.storage.values.set(key, value),
    );
    next.services.tokenStore.token = tokenStore.token;
    next.services.network.setOnline(network.isOnline);
    void this.account.sync.stop();
    return next;
  }

  relaunch() {
    return this.terminate().launch();
  }

  /** Runs everything that is due without moving the clock. */
  settle() {
    return this.clock.advance(0);
  }

  async setOnline(isOnline: boolean) {
    this.server.isOffline = !isOnline;
    this.services.network.setOnline(isOnline);
    await this.settle();
  }

  async signIn(credentials = SAM) {
    await this.account.signIn(credentials);
    await this.settle();
    return this;
  }

  async record(workouts: Workout[]) {
    await this.workouts.add(this.profile!.id, workouts);
    await this.settle();
  }

  /** Returns the function that ends the session. */
  startSession() {
    this.store.dispatch(
      setSession({id: 'session', userId: this.profile!.id, mode: 'manual'}),
    );
    return async () => {
      this.store.dispatch(setSession(null));
      await this.settle();
    };
  }

  async listWorkouts(userId = this.profile!.id) {
    const workouts: Workout[] = [];
    await this.workouts.forEachChunk(userId, chunk => {
      workouts.push(...chunk);
    });
    return workouts;
  }

  async listWorkoutIds(userId?: string) {
    return (await this.listWorkouts(userId)).map(({id}) => id);
  }

  listUserKeys(userId: string) {
    return [...this.services.storage.values.keys()].filter(key =>
      key.startsWith(getUserKeyPrefix(userId)),
    );
  }
}

/** A launched phone on Welcome, and a server with the accounts of Sam and Priya. */
export async function createAccountFixture() {
  const clock = createTestClock();
  const server = new FakeServer(clock);
  const launchPhone = () => new AccountPhone(server, clock).launch();
  return {
    clock,
    server,
    sam: server.tables.addAccount(SAM),
    priya: server.tables.addAccount(PRIYA),
    phone: await launchPhone(),
    launchPhone,
  };
}

/** 45-minute walks on consecutive dates, oldest first. */
export function createWalks(count: number) {
  return Array.from({length: count}, (_, index) =>
    createSampleWorkout({
      localDate: shiftLocalDate('2027-06-16', index + 1 - count),
    }),
  );
}
