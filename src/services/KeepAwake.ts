export interface KeepAwake {
  /** Keeps the screen on until every caller has called its release function. */
  acquire(): () => void;
}
