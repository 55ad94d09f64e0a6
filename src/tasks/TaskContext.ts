import type {AxiosInstance} from 'axios';
import type {Services} from '../services/Services';
import type {WorkoutRepository} from '../storage/WorkoutRepository';
import type {AppStore} from '../store/store';

/** What every task depends on. Tasks run without a mounted screen. */
export interface TaskContext {
  services: Services;
  store: AppStore;
  workouts: WorkoutRepository;
  http: AxiosInstance;
}
