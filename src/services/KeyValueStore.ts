/** Persistent string storage. Every method rejects on an I/O failure. */
export interface KeyValueStore {
  /** A missing key maps to `null`. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}
