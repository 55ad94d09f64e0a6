import {z} from 'zod';
import {
  applyProfileChanges,
  profileChangesSchema,
  profileSchema,
  type ProfileChanges,
  type UserProfile,
} from '../domain/profile';
import type {KeyValueStore} from '../services/KeyValueStore';
import {StoredValue} from './StoredValue';
import {getProfileKey} from './userKeys';

const recordSchema = z.object({
  /** The server's latest copy, or a guest's defaults. Absent after sign-out. */
  base: profileSchema.optional(),
  /** Edits on top of `base` that the server has not confirmed. */
  pendingChanges: profileChangesSchema,
});

type ProfileRecord = z.infer<typeof recordSchema>;

/** Every user's profile. A returned profile includes the pending changes. */
export class ProfileRepository {
  private readonly records = new Map<string, StoredValue<ProfileRecord>>();

  constructor(private readonly storage: KeyValueStore) {}

  /** Rejects when `userId` has no stored profile. */
  async get(userId: string): Promise<UserProfile> {
    return toProfile(userId, await this.getRecord(userId).read());
  }

  async getPendingChanges(userId: string): Promise<ProfileChanges> {
    return (await this.getRecord(userId).read()).pendingChanges;
  }

  /** A field of `sentChanges` stays pending only if it was edited again. */
  async saveBase(
    base: UserProfile,
    sentChanges: ProfileChanges = {},
  ): Promise<UserProfile> {
    const record = await this.getRecord(base.id).update(({pendingChanges}) => ({
      base,
      pendingChanges: subtractChanges(pendingChanges, sentChanges),
    }));
    return toProfile(base.id, record);
  }

  async addChanges(
    userId: string,
    changes: ProfileChanges,
  ): Promise<UserProfile> {
    const record = await this.getRecord(userId).update(current => ({
      ...current,
      base: requireBase(userId, current),
      pendingChanges: {...current.pendingChanges, ...changes},
    }));
    return toProfile(userId, record);
  }

  async discardChanges(userId: string, changes: ProfileChanges): Promise<void> {
    await this.getRecord(userId).update(record => ({
      ...record,
      pendingChanges: subtractChanges(record.pendingChanges, changes),
    }));
  }

  /** Keeps only the pending changes. */
  async removeSynced(userId: string): Promise<void> {
    const record = this.getRecord(userId);
    const {pendingChanges} = await record.update(current => ({
      pendingChanges: current.pendingChanges,
    }));
    if (Object.keys(pendingChanges).length === 0) {
      await record.remove();
    }
  }

  private getRecord(userId: string): StoredValue<ProfileRecord> {
    const record =
      this.records.get(userId) ??
      new StoredValue(this.storage, getProfileKey(userId), recordSchema, {
        pendingChanges: {},
      });
    this.records.set(userId, record);
    return record;
  }
}

function requireBase(userId: string, {base}: ProfileRecord): UserProfile {
  if (!base) {
    throw new Error(`no profile is stored for userId ${userId}`);
  }
  return base;
}

function toProfile(userId: string, record: ProfileRecord): UserProfile {
  return applyProfileChanges(
    requireBase(userId, record),
    record.pendingChanges,
  );
}

function subtractChanges(
  changes: ProfileChanges,
  subtrahend: Record<string, unknown>,
): ProfileChanges {
  return Object.fromEntries(
    Object.entries(changes).filter(
      ([field, value]) => subtrahend[field] !== value,
    ),
  );
}
