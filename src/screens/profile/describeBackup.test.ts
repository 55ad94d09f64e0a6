import {syncSlice} from '../../store/syncSlice';
import {describeBackup} from './describeBackup';

test.each([
  [{}, 'All workouts backed up'],
  [{pendingCount: 1}, '1 change waiting'],
  [{isOnline: false}, 'You’re offline'],
  [{isOnline: false, pendingCount: 2}, 'Offline · 2 changes waiting'],
  [{lastError: 'No connection.'}, 'Backup paused'],
  [{rejectedCount: 1}, '1 workout not backed up'],
])('the sync status %j is labelled "%s"', (status, expected) => {
  const actual = describeBackup({...syncSlice.getInitialState(), ...status});
  expect(actual.label).toBe(expected);
});
