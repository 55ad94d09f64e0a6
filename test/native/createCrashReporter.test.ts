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

describe('an uncaught error', () => {
  function throwUncaught(error, {isDebug}) {
    const crashlyticsHandler = jest.fn();
    let globalHandler = crashlyticsHandler;
    jest.replaceProperty(global, '__DEV__', isDebug);
    jest.replaceProperty(global, 'ErrorUtils', {
      getGlobalHandler: () => globalHandler,
      setGlobalHandler: handler => (globalHandler = handler),
    });
    createReporter();
    globalHandler(error, true);
    return crashlyticsHandler.mock.lastCall;
  }

  afterEach(() => jest.restoreAllMocks());

  test('reaches Crashlytics without its message', () => {
    const [actual] = throwUncaught(new TypeError('SECRET'), {isDebug: false});

    expect(actual.message).toBe('uncaught: TypeError {}');
    expect(actual.stack).not.toContain('SECRET');
  });

  test('stays fatal', () => {
    const [, isFatal] = throwUncaught(new Error(), {isDebug: false});

    expect(isFatal).toBe(true);
  });

  test('keeps its message in a debug build', () => {
    const expected = new Error('failed');

    expect(throwUncaught(expected, {isDebug: true})[0]).toBe(expected);
  });
});
