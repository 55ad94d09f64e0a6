import NetInfo from '@react-native-community/netinfo';
import {deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {AppState, TurboModuleRegistry} from 'react-native';
import {appStateLifecycle} from '../../src/services/native/appStateLifecycle';
import {createKeepAwake} from '../../src/services/native/createKeepAwake';
import {createNetworkMonitor} from '../../src/services/native/createNetworkMonitor';
import {getServerUrl} from '../../src/services/native/getServerUrl';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('the lifecycle treats the inactive state as the foreground', () => {
  AppState.currentState = 'active';
  const actual = [];
  appStateLifecycle.onChange(isForeground => actual.push(isForeground));
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  for (const state of [
    'inactive',
    'active',
    'inactive',
    'background',
    'active',
  ]) {
    AppState.currentState = state;
    emitChange(state);
  }

  expect(actual).toEqual([false, true]);
});

test('the network monitor runs no reachability check', () => {
  createNetworkMonitor();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('the network monitor reports changes only, and an unknown state as online', () => {
  const actual = [];
  createNetworkMonitor().onChange(isOnline => actual.push(isOnline));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  [null, true, false, false, true].forEach(isConnected =>
    emitState({isConnected}),
  );

  expect(actual).toEqual([true, false, true]);
});

test('the screen stays on until the last lock is released', () => {
  const keepAwake = createKeepAwake();
  const releaseFirst = keepAwake.acquire();
  const releaseSecond = keepAwake.acquire();

  releaseFirst();
  releaseFirst();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  releaseSecond();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('a configured server address loses its trailing slash', () => {
  expect(getServerUrl('https://api.example.com/')).toBe(
    'https://api.example.com',
  );
});

test.each([
  [
    'http://192.168.1.20:8081/index.bundle?platform=ios',
    'http://192.168.1.20:8080',
  ],
  ['file:///Treadle.app/main.jsbundle', 'http://localhost:8080'],
])(
  'without a server address, the bundle URL %s gives %s',
  (scriptURL, expected) => {
    jest
      .spyOn(TurboModuleRegistry, 'getEnforcing')
      .mockReturnValueOnce({getConstants: () => ({scriptURL})});

    expect(getServerUrl(undefined)).toBe(expected);
  },
);
