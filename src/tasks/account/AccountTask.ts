import type {AccessToken} from '../../api/AccessToken';
import {
  deleteUser,
  postLogin,
  postRegistration,
  postResetConfirmation,
  postResetRequest,
} from '../../api/accountRequests';
import type {
  AuthSession,
  Credentials,
  PasswordResetConfirmation,
} from '../../api/generated';
import {toUserProfile} from '../../api/toUserProfile';
import {uploadMedia} from '../../api/uploadMedia';
import {
  profileChangesSchema,
  type ProfileChanges,
  type UserProfile,
} from '../../domain/profile';
import type {PickedImage} from '../../services/ImagePicker';
import {
  createAccountState,
  type AccountState,
} from '../../storage/accountState';
import {ProfileRepository} from '../../storage/ProfileRepository';
import type {StoredValue} from '../../storage/StoredValue';
import {refreshProfile, selectProfile} from '../../store/accountSlice';
import {selectIsOnline} from '../../store/syncSlice';
import {showToast} from '../../store/toastSlice';
import type {ProgramTask} from '../programs/ProgramTask';
import {SyncTask} from '../sync/SyncTask';
import type {TaskContext} from '../TaskContext';
import type {WorkoutTask} from '../workout/WorkoutTask';
import {ActiveUser} from './ActiveUser';
import {GuestMerge} from './GuestMerge';

/**
 * The account actions of the screens. One that changes the user waits until an
 * active session ends. `describeError` turns any rejection into text for the user.
 */
export class AccountTask {
  readonly sync: SyncTask;
  private readonly profiles: ProfileRepository;
  private readonly state: StoredValue<AccountState>;
  private readonly activeUser: ActiveUser;
  private readonly guestMerge: GuestMerge;

  constructor(
    private readonly context: TaskContext,
    accessToken: AccessToken,
    workoutTask: WorkoutTask,
    private readonly programs: ProgramTask,
  ) {
    const {storage, crashReporter} = context.services;
    this.profiles = new ProfileRepository(storage);
    this.state = createAccountState(storage);
    this.sync = new SyncTask(context, this.profiles);
    const accountContext = {
      ...context,
      accessToken,
      workoutTask,
      state: this.state,
      profiles: this.profiles,
      sync: this.sync,
    };
    this.activeUser = new ActiveUser(accountContext);
    this.guestMerge = new GuestMerge(accountContext);
    accessToken.onUnauthorized(code => {
      this.handleUnauthorized(code).catch(error =>
        crashReporter.recordError('storage', error),
      );
    });
  }

  /** Restores the user at launch, without waiting for the network. */
  async load(): Promise<void> {
    await this.activeUser.restore();
    await this.guestMerge.resume();
  }

  continueAsGuest(): Promise<void> {
    return this.activeUser.runChange(() => this.activeUser.activateGuest());
  }

  signIn(credentials: Credentials): Promise<void> {
    const {http} = this.context;
    return this.authenticate(() => postLogin(http, credentials));
  }

  register(credentials: Credentials): Promise<void> {
    const {http} = this.context;
    return this.authenticate(() => postRegistration(http, credentials));
  }

  requestPasswordReset(email: string): Promise<void> {
    return postResetRequest(this.context.http, {email});
  }

  /** Sets the new password and signs in. */
  confirmPasswordReset(confirmation: PasswordResetConfirmation): Promise<void> {
    const {http} = this.context;
    return this.authenticate(() => postResetConfirmation(http, confirmation));
  }

  /**
   * Resolves once the changes are stored on the phone. Follow it with
   * `sync.syncNow()` where the server must know them before the next request.
   */
  async updateProfile(changes: ProfileChanges): Promise<void> {
    await this.saveChanges(this.requireProfile().id, changes);
  }

  /** Uploads `image` as the avatar. It needs the network, and rejects for a guest. */
  async uploadAvatar(image: PickedImage, signal?: AbortSignal): Promise<void> {
    const {id} = this.requireProfile({isGuest: false});
    const avatarUrl = await uploadMedia(this.context.http, image, {signal});
    await this.saveChanges(id, {avatarUrl});
  }

  acceptGuestMerge(): Promise<void> {
    return this.activeUser.runChange(() => this.guestMerge.accept());
  }

  declineGuestMerge(): Promise<void> {
    return this.activeUser.runChange(() => this.guestMerge.decline());
  }

  /** Syncs first, and keeps on the phone only what could not be uploaded. */
  signOut(): Promise<void> {
    return this.activeUser.runChange(async () => {
      const {id} = this.requireProfile({isGuest: false});
      if (selectIsOnline(this.context.store.getState())) {
        await this.sync.syncNow();
      }
      await this.activeUser.deactivate({userId: id, scope: 'synced'});
    });
  }

  /** Erases the account on the server, then its data on the phone. */
  deleteAccount(password: string): Promise<void> {
    return this.activeUser.runChange(async () => {
      const {id} = this.requireProfile({isGuest: false});
      await this.state.update(state => ({...state, deletionUserId: id}));
      await deleteUser(this.context.http, {password});
      await this.activeUser.deactivate({userId: id, scope: 'all'});
    });
  }

  eraseGuestData(): Promise<void> {
    return this.activeUser.runChange(async () => {
      const {id} = this.requireProfile({isGuest: true});
      // Programs belong to the phone, so the removal of a user's keys misses them.
      await this.programs.removeAll();
      await this.activeUser.deactivate({userId: id, scope: 'all'});
    });
  }

  private async saveChanges(
    userId: string,
    changes: ProfileChanges,
  ): Promise<void> {
    const profile = await this.profiles.addChanges(
      userId,
      profileChangesSchema.parse(changes),
    );
    this.context.store.dispatch(refreshProfile(profile));
    this.sync.requestSync();
  }

  private authenticate(
    requestSession: () => Promise<AuthSession>,
  ): Promise<void> {
    return this.activeUser.runChange(async () => {
      const session = await requestSession();
      const merge = await this.guestMerge.plan(toUserProfile(session.user));
      await this.activeUser.activateAccount(session, merge);
      await this.guestMerge.resume();
    });
  }

  /** Returns to Welcome. The data stays unless the account no longer exists. */
  private async handleUnauthorized(code: string | undefined): Promise<void> {
    const {store} = this.context;
    const profile = selectProfile(store.getState());
    if (!profile || profile.isGuest) {
      return;
    }
    await this.activeUser.clearTokenOrReport();
    await this.activeUser.runChange(async () => {
      if (selectProfile(store.getState())?.id !== profile.id) {
        return;
      }
      if (code === 'account_deleted') {
        await this.removeDeletedAccount(profile.id);
      } else {
        await this.activeUser.deactivate();
        store.dispatch(
          showToast('Please sign in again. Your workouts are safe.'),
        );
      }
    });
  }

  /**
   * A server with an older database also reports an account as deleted, so
   * unsynced data is erased only where the user asked for the deletion.
   */
  private async removeDeletedAccount(userId: string): Promise<void> {
    const {deletionUserId} = await this.state.read();
    const scope = deletionUserId === userId ? 'all' : 'synced';
    await this.activeUser.deactivate({userId, scope});
    this.context.store.dispatch(showToast('This account has been deleted.'));
  }

  private requireProfile(expected?: {isGuest: boolean}): UserProfile {
    const profile = selectProfile(this.context.store.getState());
    if (!profile) {
      throw new Error('the action requires a user, but profile is null');
    }
    if (expected && profile.isGuest !== expected.isGuest) {
      throw new Error(`the action requires isGuest to be ${expected.isGuest}`);
    }
    return profile;
  }
}
