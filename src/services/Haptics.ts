export interface Haptics {
  /** A light impact that confirms a press on a control. */
  tap(): void;
  /** A pattern that announces a change, such as a speed increase. */
  cue(): void;
  success(): void;
}
