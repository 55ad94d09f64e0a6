import {hasSetupDefaults, type UserProfile} from '../../domain/profile';
import type {AccountState} from '../../storage/accountState';
import {refreshProfile, setMergeOffer} from '../../store/accountSlice';
import type {AccountContext} from './AccountContext';
import {finishRemoval} from './finishRemoval';

/** Moves the guest's data into the signed-in account. */
export class GuestMerge {
  constructor(private readonly context: AccountContext) {}

  /**
   * The merge to record for a sign-in. A guest in use with no workouts has nothing
   * to decide: an account that is not set up takes their settings without a prompt.
   */
  async plan(account: UserProfile): Promise<AccountState['merge']> {
    const {guestId, activeUserId} = await this.context.state.read();
    if (!guestId) {
      return undefined;
    }
    if ((await this.countWorkouts(guestId)) > 0) {
      return {isAccepted: false};
    }
    return hasSetupDefaults(account) && activeUserId === guestId
      ? {isAccepted: true}
      : undefined;
  }

  /** Finishes an accepted merge. One that is unanswered, or fails, is offered. */
  async resume(): Promise<void> {
    const {services, store} = this.context;
    const {merge, guestId} = await this.context.state.read();
    if (!merge || !guestId) {
      return;
    }
    if (merge.isAccepted) {
      try {
        return await this.moveData();
      } catch (error) {
        services.crashReporter.recordError('storage', error);
      }
    }
    const workoutCount = await this.countWorkouts(guestId);
    if (workoutCount > 0) {
      store.dispatch(setMergeOffer({workoutCount}));
    }
  }

  async accept(): Promise<void> {
    await this.context.state.update(state => ({
      ...state,
      merge: state.merge && {isAccepted: true},
    }));
    await this.moveData();
    this.context.store.dispatch(setMergeOffer(null));
  }

  async decline(): Promise<void> {
    await this.context.state.update(state => ({...state, merge: undefined}));
    this.context.store.dispatch(setMergeOffer(null));
  }

  /** The guest is removed only after the copy, which keeps ids and so is safe to repeat. */
  private async moveData(): Promise<void> {
    const {workouts, workoutTask, state} = this.context;
    const {merge, guestId, activeUserId: userId} = await state.read();
    if (merge && guestId && userId) {
      await this.copySettings(guestId, userId);
      await workoutTask.releaseUser(guestId, userId);
      await workouts.forEachChunk(guestId, chunk =>
        workouts.add(userId, chunk, 'merge'),
      );
      await state.update(() => ({
        activeUserId: userId,
        removal: {userId: guestId, scope: 'all'},
      }));
    }
    await finishRemoval(this.context);
  }

  /** An account that is set up keeps its own settings. */
  private async copySettings(guestId: string, userId: string): Promise<void> {
    const {profiles, store, sync} = this.context;
    const account = await profiles.get(userId);
    if (!hasSetupDefaults(account)) {
      return;
    }
    const {displayName, weightKg, strideCm, units, goalSteps, goalMinutes} =
      await profiles.get(guestId);
    const profile = await profiles.addChanges(userId, {
      displayName: account.displayName || displayName,
      weightKg,
      strideCm,
      units,
      goalSteps,
      goalMinutes,
    });
    store.dispatch(refreshProfile(profile));
    sync.requestSync();
  }

  private async countWorkouts(userId: string): Promise<number> {
    return (await this.context.workouts.getCounts(userId)).workoutCount;
  }
}
