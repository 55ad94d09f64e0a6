import * as firebase from '@react-native-firebase/crashlytics';
import {TurboModuleRegistry} from 'react-native';
import {noOpCrashReporter} from '../../src/services/CrashReporter';
import {createCrashReporter} from '../../src/services/native/createCrashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  deleteUnsentReports: jest.fn(),
  recordError: jest.fn(),
  setCrashlyticsCollectionEnabled: jest.fn(),
}));

function createReporter({isLinked = true, wasEnabled = false} = {}) {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(isLinked ? {} : null);
  firebase.getCrashlytics.mockReturnValue({
    isCrashlyticsCollectionEnabled: wasEnabled,
  });
  return createCrashReporter();
}

function recordError(error) {
  const reporter = createReporter();
  reporter.setEnabled(true);
  reporter.recordError('sync', error);
  return firebase.recordError.mock.lastCall[1];
}

beforeEach(() => jest.clearAllMocks());

test('a build without Firebase gets the no-op reporter', () => {
  expect(createReporter({isLinked: false})).toBe(noOpCrashReporter);
});

test('nothing is recorded until reporting is enabled', () => {
  createReporter().recordError('sync', new Error('timeout'));

  expect(firebase.recordError).not.toHaveBeenCalled();
});

test('disabling switches collection off', () => {
  createReporter({wasEnabled: true}).setEnabled(false);

  expect(firebase.setCrashlyticsCollectionEnabled).toHaveBeenCalledWith(
    expect.anything(),
    false,
  );
});

test('enabling deletes the crashes that were cached without consent', () => {
  createReporter().setEnabled(true);

  expect(firebase.deleteUnsentReports).toHaveBeenCalledTimes(1);
});

test('a launch with reporting already enabled keeps the cached crashes', () => {
  createReporter({wasEnabled: true}).setEnabled(true);

  expect(firebase.deleteUnsentReports).not.toHaveBeenCalled();
});

test("a report has the error's name, codes and stack frames", () => {
  const actual = recordError(
    Object.assign(new TypeError('failed'), {
      code: 'ERR_BAD_RESPONSE',
      status: 502,
    }),
  );

  expect(actual.message).toBe(
    'sync: TypeError {"code":"ERR_BAD_RESPONSE","status":502}',
  );
  expect(actual.stack).toContain('createCrashReporter.test.ts');
});

test('a report has no message, header or body', () => {
  const error = Object.assign(new Error('invalid input\n at SECRET'), {
    config: {headers: {Authorization: 'Bearer SECRET'}, data: 'SECRET'},
    code: 'SECRET in a sentence',
  });

  const actual = recordError(error);

  expect(
    JSON.stringify(actual, Object.getOwnPropertyNames(actual)),
  ).not.toContain('SECRET');
});

test('a thrown string is reported by its type alone', () => {
  expect(recordError('SECRET').message).toBe('sync: string {}');
});
