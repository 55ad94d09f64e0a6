import type {AccessToken} from '../../api/AccessToken';
import type {AccountState} from '../../storage/accountState';
import type {ProfileRepository} from '../../storage/ProfileRepository';
import type {StoredValue} from '../../storage/StoredValue';
import type {SyncTask} from '../sync/SyncTask';
import type {TaskContext} from '../TaskContext';
import type {WorkoutTask} from '../workout/WorkoutTask';

/** What the parts of `AccountTask` share. */
export interface AccountContext extends TaskContext {
  accessToken: AccessToken;
  state: StoredValue<AccountState>;
  profiles: ProfileRepository;
  sync: SyncTask;
  /** Owns the checkpoint, which holds personal data outside the user's keys. */
  workoutTask: WorkoutTask;
}
