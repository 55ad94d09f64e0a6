import {Mutex} from 'async-mutex';
import {v4 as createUuid} from 'uuid';
import type {AuthSession} from '../../api/generated';
import {serverApi} from '../../api/serverApi';
import {toUserProfile} from '../../api/toUserProfile';
import {createGuestProfile, type UserProfile} from '../../domain/profile';
import type {AccountState} from '../../storage/accountState';
import {setProfile} from '../../store/accountSlice';
import {waitUntilSessionEnds} from '../workout/waitUntilSessionEnds';
import type {AccountContext} from './AccountContext';
import {finishRemoval} from './finishRemoval';

/**
 * Switches the user in storage, in the keychain, in the store and in the sync.
 * The writes are ordered so that no crash pairs one user with another's token.
 */
export class ActiveUser {
  private readonly mutex = new Mutex();

  constructor(private readonly context: AccountContext) {}

  /** Runs one account change at a time, and none during a workout session. */
  runChange(change: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await waitUntilSessionEnds(this.context.store);
      await finishRemoval(this.context);
      await change();
    });
  }

  /** Shows the user of the previous launch. */
  async restore(): Promise<void> {
    await this.finishRemovalOrReport();
    const {activeUserId, guestId} = await this.context.state.read();
    if (activeUserId === undefined || activeUserId === guestId) {
      // The iOS keychain survives an uninstall, so it can hold an earlier install's token.
      await this.clearTokenOrReport();
    } else if (await this.isTokenMissing()) {
      return this.deactivate();
    }
    if (activeUserId) {
      await this.publish(await this.context.profiles.get(activeUserId));
    }
  }

  async activateGuest(): Promise<void> {
    const {state, services, profiles} = this.context;
    const {guestId} = await state.read();
    const now = new Date(services.clock.now());
    const profile = guestId
      ? await profiles.get(guestId)
      : await profiles.saveBase(createGuestProfile(createUuid(), now));
    const {id} = profile;
    await state.update(() => ({activeUserId: id, guestId: id}));
    await this.publish(profile);
  }

  async activateAccount(
    {token, user}: AuthSession,
    merge: AccountState['merge'],
  ): Promise<void> {
    const {sync, accessToken, profiles, state} = this.context;
    await sync.stop();
    await accessToken.clear();
    const profile = await profiles.saveBase(toUserProfile(user));
    await state.update(current => ({
      ...current,
      activeUserId: user.id,
      merge,
    }));
    await accessToken.set(token);
    await this.publish(profile);
  }

  /** Returns to Welcome, then carries out `removal`. The next launch resumes it. */
  async deactivate(removal?: AccountState['removal']): Promise<void> {
    await this.context.state.update(state => ({
      guestId: state.guestId === removal?.userId ? undefined : state.guestId,
      removal: removal ?? state.removal,
    }));
    await this.context.sync.stop();
    await this.clearTokenOrReport();
    await this.publish(null);
    await this.finishRemovalOrReport();
  }

  /** A failed removal is repeated at the next launch or sign-in. */
  clearTokenOrReport(): Promise<void> {
    return this.context.accessToken.clear().catch(this.reportStorageError);
  }

  /** A failed read does not sign the user out: the next request reads again. */
  private async isTokenMissing(): Promise<boolean> {
    return (
      (await this.context.accessToken.get().catch(() => undefined)) === null
    );
  }

  private finishRemovalOrReport(): Promise<void> {
    return finishRemoval(this.context).catch(this.reportStorageError);
  }

  private async publish(profile: UserProfile | null): Promise<void> {
    const {store} = this.context;
    // The remote can start a session while a change is under way.
    await waitUntilSessionEnds(store);
    store.dispatch(serverApi.util.resetApiState());
    store.dispatch(setProfile(profile));
    if (profile && !profile.isGuest) {
      this.context.sync.start(profile.id);
    }
  }

  private readonly reportStorageError = (error: unknown): void =>
    this.context.services.crashReporter.recordError('storage', error);
}
