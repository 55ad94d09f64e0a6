export type FaultArea =
  'bluetooth' | 'sync' | 'storage' | 'render' | 'service' | 'uncaught';

/** Reports hold no token, request body or health data. */
export interface CrashReporter {
  setEnabled(isEnabled: boolean): void;
  recordError(area: FaultArea, error: unknown): void;
}

export const noOpCrashReporter: CrashReporter = {
  setEnabled() {},
  recordError() {},
};
