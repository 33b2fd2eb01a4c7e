import { AxiosError } from 'axios';
import type { ServerConnection } from '../../src/platform/ServerConnection';

/** Fails every request without using the network. */
export const unreachableServer: ServerConnection = {
  url: 'http://server.invalid',
  httpAdapter: async () => {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  },
  openSocket: () => ({ send: () => {}, close: () => {} }),
};
