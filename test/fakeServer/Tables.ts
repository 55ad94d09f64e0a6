import {randomUUID} from 'node:crypto';
import type {
  AuthSession,
  Credentials,
  PointsEntry,
  Post,
  Redemption,
  Reward,
  User,
  Workout,
} from '../../src/api/generated';
import type {Clock} from '../../src/services/Clock';

interface WorkoutRow {
  revision: number;
  isDeleted: boolean;
  /** Absent in the tombstone of an id that was never uploaded. */
  workout?: Workout;
}

export interface PostRow extends Pick<
  Post,
  'id' | 'text' | 'imageUrl' | 'createdAt'
> {
  sequenceNumber: number;
  author: Account;
  likerIds: Set<string>;
  reporterIds: Set<string>;
}

/** One user's rows in every table. */
export interface Account {
  user: User;
  password: string;
  tokens: Set<string>;
  resetCode?: string;
  workouts: Map<string, WorkoutRow>;
  /** The revision of the latest upload or deletion. */
  workoutRevision: number;
  /** Newest first. */
  ledger: PointsEntry[];
  /** Newest first. */
  redemptions: Redemption[];
  blockedUserIds: Set<string>;
  /** Uploads that no post uses yet. */
  unusedMediaUrls: Set<string>;
}

export class Tables {
  /** By e-mail address. */
  readonly accounts = new Map<string, Account>();
  /** The tokens that the accounts had when they were deleted. */
  readonly deletedAccountTokens = new Set<string>();
  /** Newest first. */
  posts: PostRow[] = [];
  readonly rewards: Reward[] = [];
  private sequenceNumber = 0;

  constructor(private readonly clock: Clock) {}

  getTimestamp(): string {
    return new Date(this.clock.now()).toISOString();
  }

  takeSequenceNumber(): number {
    this.sequenceNumber += 1;
    return this.sequenceNumber;
  }

  addAccount({email, password}: Credentials, fields?: Partial<User>): Account {
    const account: Account = {
      user: {
        id: randomUUID(),
        email,
        displayName: '',
        weightKg: 70,
        strideCm: 70,
        units: 'km',
        goalSteps: 6000,
        goalMinutes: 60,
        leaderboardOptIn: false,
        communityRulesAccepted: false,
        createdAt: this.getTimestamp(),
        updatedAt: this.getTimestamp(),
        ...fields,
      },
      password,
      tokens: new Set(),
      workouts: new Map(),
      workoutRevision: 0,
      ledger: [],
      redemptions: [],
      blockedUserIds: new Set(),
      unusedMediaUrls: new Set(),
    };
    this.accounts.set(email, account);
    return account;
  }

  deleteAccount({user, tokens}: Account): void {
    this.accounts.delete(user.email);
    tokens.forEach(token => this.deletedAccountTokens.add(token));
  }

  findAccountByToken(token: string): Account | undefined {
    return [...this.accounts.values()].find(({tokens}) => tokens.has(token));
  }

  createSession(account: Account): AuthSession {
    const token = `token-${this.takeSequenceNumber()}`;
    account.tokens.add(token);
    return {token, user: account.user};
  }

  addPost(author: Account, fields: Partial<PostRow> & {text: string}): PostRow {
    const row = {
      id: randomUUID(),
      sequenceNumber: this.takeSequenceNumber(),
      author,
      createdAt: this.getTimestamp(),
      likerIds: new Set<string>(),
      reporterIds: new Set<string>(),
      ...fields,
    };
    this.posts.unshift(row);
    return row;
  }

  addReward(fields: Partial<Reward> & Pick<Reward, 'title' | 'cost'>): Reward {
    const reward = {
      id: randomUUID(),
      description: '',
      stock: 10,
      active: true,
      ...fields,
    };
    this.rewards.push(reward);
    return reward;
  }

  addPointsEntry(
    account: Account,
    entry: Pick<PointsEntry, 'amount' | 'reason' | 'refId'>,
  ): void {
    const createdAt = this.getTimestamp();
    account.ledger.unshift({id: randomUUID(), createdAt, ...entry});
  }
}

export function getBalance({ledger}: Account): number {
  return ledger.reduce((balance, {amount}) => balance + amount, 0);
}

/** The name that other users see. */
export function getPublicName({user}: Account): string {
  return user.displayName || 'Walker';
}

/** The workouts that are not deleted. */
export function listWorkouts({workouts}: Account): Workout[] {
  return [...workouts.values()].flatMap(({workout, isDeleted}) =>
    workout && !isDeleted ? [workout] : [],
  );
}
