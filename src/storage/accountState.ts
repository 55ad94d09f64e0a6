import {z} from 'zod';
import type {KeyValueStore} from '../services/KeyValueStore';
import {StoredValue} from './StoredValue';

const accountStateSchema = z.object({
  /** Absent on the Welcome screen. */
  activeUserId: z.string().optional(),
  /** The phone's guest, whose data outlives a declined merge. */
  guestId: z.string().optional(),
  /** A merge of the guest into `activeUserId` that is offered or unfinished. */
  merge: z.object({isAccepted: z.boolean()}).optional(),
  /** The user whose account this phone has asked the server to delete. */
  deletionUserId: z.string().optional(),
  /** A removal of local data that is unfinished. */
  removal: z
    .object({userId: z.string(), scope: z.enum(['synced', 'all'])})
    .optional(),
});

/** Who uses the phone, and the steps that the next launch resumes after a crash. */
export type AccountState = z.infer<typeof accountStateSchema>;

export function createAccountState(
  storage: KeyValueStore,
): StoredValue<AccountState> {
  return new StoredValue(storage, 'account', accountStateSchema, {});
}
