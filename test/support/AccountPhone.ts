import {createSampleWorkout} from '../../dev/sampleWorkouts';
import type {SimulatedClock} from '../../dev/standIns/SimulatedClock';
import {shiftLocalDate} from '../../src/domain/localDate';
import type {Workout} from '../../src/domain/workout';
import {createRuntime, type Runtime} from '../../src/runtime';
import {getUserKeyPrefix} from '../../src/storage/userKeys';
import {readAllWorkouts} from '../../src/tasks/export/workoutTransfer';
import {FakeServer} from '../fakeServer/FakeServer';
import {createTestClock} from './createTestClock';
import {createFakeServices} from './createFakeServices';
import {toDiscoveredDevice} from './FakeDeviceConnector';

export const SAM = {email: 'sam@example.com', password: 'sam-password'};
export const PRIYA = {email: 'priya@example.com', password: 'priya-password'};

/** The app without its screens, on one of several phones that share a server. */
class AccountPhone {
  readonly services;
  private runtime!: Runtime;

  constructor(
    readonly server: FakeServer,
    readonly clock: SimulatedClock,
  ) {
    this.services = createFakeServices(clock, server);
  }

  get store() {
    return this.runtime.store;
  }

  get workouts() {
    return this.runtime.workouts;
  }

  get account() {
    return this.runtime.tasks.account;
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
    this.runtime = createRuntime(this.services);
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

  /** Starts a pad by its remote, and returns once it has run for `durationSec`. */
  async startSession(durationSec = 3) {
    const pad = this.services.connector.addDevice();
    await this.runtime.tasks.devices.pair(toDiscoveredDevice(pad));
    await this.clock.advance(1000);
    pad.pressRemote({cmd: 'start'});
    await this.clock.advance(durationSec * 1000);
  }

  async stopSession() {
    this.runtime.tasks.workout.stop();
    await this.clock.advance(5000);
  }

  listWorkouts(userId = this.profile!.id) {
    return readAllWorkouts(this.workouts, userId);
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

/** As `createAccountFixture`, with Sam signed in on `phone`. */
export async function createSignedInFixture() {
  const fixture = await createAccountFixture();
  await fixture.phone.signIn();
  return fixture;
}

/** 45-minute walks on consecutive dates, oldest first. */
export function createWalks(count: number) {
  return Array.from({length: count}, (_, index) =>
    createSampleWorkout({
      localDate: shiftLocalDate('2027-06-16', index + 1 - count),
    }),
  );
}
