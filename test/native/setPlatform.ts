import {Platform} from 'react-native';

/** Overrides `Platform` for code that reads it after this call. */
export function setPlatform(os, version = 36) {
  Object.defineProperties(Platform, {
    OS: {value: os, configurable: true},
    Version: {value: version, configurable: true},
  });
}
