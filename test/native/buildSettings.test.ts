import {spawnSync} from 'node:child_process';

/** Evaluates `expression` with the Metro configuration, in a process that has `serverUrl` set. */
function evaluateConfig(serverUrl, expression) {
  const script = `const config = require('./metro.config.js'); Promise.resolve(${expression}).then(console.log)`;
  return spawnSync(process.execPath, ['--eval', script], {
    env: {...process.env, TREADLE_SERVER_URL: serverUrl},
    encoding: 'utf8',
  });
}

const startBundle = (serverUrl, {dev}) =>
  evaluateConfig(
    serverUrl,
    `config.transformer.getTransformOptions([], {dev: ${dev}})`,
  );

test.each(['', 'http://api.example.com', 'https://'])(
  'a release bundle is refused for the server address "%s"',
  serverUrl => {
    const {status, stderr} = startBundle(serverUrl, {dev: false});

    expect(status).toBe(1);
    expect(stderr).toContain(`to be an https:// URL, but it is "${serverUrl}"`);
  },
);

test('a release bundle accepts an HTTPS server address', () => {
  expect(startBundle('https://api.example.com', {dev: false}).status).toBe(0);
});

test('a debug bundle needs no server address', () => {
  expect(startBundle('', {dev: true}).status).toBe(0);
});

test("the server address is part of Metro's cache key", () => {
  const {stdout} = evaluateConfig(
    'https://api.example.com',
    'config.cacheVersion',
  );

  expect(stdout).toContain('https://api.example.com');
});

test('Crashlytics collects nothing until the app enables it', () => {
  const settings = require('../../firebase.json')['react-native'];

  expect(settings.crashlytics_auto_collection_enabled).toBe(false);
});
