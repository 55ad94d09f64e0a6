/** The user of one sync. `signal` aborts before another user's token is set. */
export interface SyncTarget {
  userId: string;
  signal: AbortSignal;
}
