import {AxiosError, getAdapter, type AxiosAdapter} from 'axios';
import type {FakeNetworkMonitor} from '../standIns/FakeNetworkMonitor';

/** The browser's HTTP transport, which fails while `network` is switched off. */
export function createHttpAdapter(network: FakeNetworkMonitor): AxiosAdapter {
  const send = getAdapter('xhr');
  return async config => {
    if (!network.isOnline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return send(config);
  };
}
