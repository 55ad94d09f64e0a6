import {TurboModuleRegistry} from 'react-native';
import {z} from 'zod';
import {
  noOpCrashReporter,
  type CrashReporter,
  type FaultArea,
} from '../CrashReporter';

type Crashlytics = typeof import('@react-native-firebase/crashlytics');

/** The codes of Bluetooth, HTTP and native module errors. */
const errorCodesSchema = z.object({
  code: z
    .string()
    .regex(/^\w{1,40}$/)
    .optional()
    .catch(undefined),
  errorCode: z.number().optional().catch(undefined),
  status: z.number().optional().catch(undefined),
});

/**
 * Keeps the name, codes and stack frames. The message is dropped, because
 * parsers and servers quote their input in it.
 */
function redactError(area: FaultArea, error: unknown): Error {
  const name = error instanceof Error ? error.name : typeof error;
  const codes = JSON.stringify(errorCodesSchema.safeParse(error).data ?? {});
  const redacted = new Error(`${area}: ${name} ${codes}`);
  if (error instanceof Error && error.stack) {
    const frames = error.stack
      .replace(error.message, '')
      .split('\n')
      .filter(line => line.trimStart().startsWith('at '));
    redacted.stack = [redacted.message, ...frames].join('\n');
  }
  return redacted;
}

/**
 * Wraps the global handler that `getCrashlytics` installs. That handler reports
 * the message, and so does the native crash that follows it.
 */
function redactUncaughtErrors(): void {
  const reportError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportError(redactError('uncaught', error), isFatal),
  );
}

/** firebase.json keeps collection off until `setEnabled(true)`. */
export function createCrashReporter(): CrashReporter {
  // Firebase is linked only when its configuration file exists, and importing
  // it without its native module throws.
  if (!TurboModuleRegistry.get('NativeRNFBTurboApp')) {
    return noOpCrashReporter;
  }
  const firebase: Crashlytics = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();
  // Crashlytics collects nothing in a debug build, where LogBox needs the message.
  if (!__DEV__) {
    redactUncaughtErrors();
  }
  let isEnabled = false;
  return {
    setEnabled(shouldEnable) {
      isEnabled = shouldEnable;
      if (shouldEnable && !crashlytics.isCrashlyticsCollectionEnabled) {
        // Crashlytics caches crashes while disabled and would upload them now.
        void firebase.deleteUnsentReports(crashlytics);
      }
      void firebase.setCrashlyticsCollectionEnabled(crashlytics, shouldEnable);
    },
    recordError(area, error) {
      if (isEnabled) {
        firebase.recordError(crashlytics, redactError(area, error), area);
      }
    },
  };
}
