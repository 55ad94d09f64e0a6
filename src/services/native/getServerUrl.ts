import {TurboModuleRegistry, type TurboModule} from 'react-native';

const DEV_SERVER_PORT = 8080;

interface SourceCodeModule extends TurboModule {
  getConstants(): {scriptURL: string};
}

/**
 * Returns `configuredUrl` without a trailing slash. Without it, returns the
 * host that served the bundle, which a phone can reach in a debug build.
 * metro.config.js refuses to build a release without an HTTPS address.
 */
export function getServerUrl(configuredUrl: string | undefined): string {
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  const {scriptURL} =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>(
      'SourceCode',
    ).getConstants();
  // An iOS debug build falls back to an embedded bundle with a file URL.
  const host = /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1] ?? 'localhost';
  return `http://${host}:${DEV_SERVER_PORT}`;
}
