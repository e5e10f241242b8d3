import type { AxiosAdapter } from 'axios';

/**
 * Gives each call a new connection. A carrier drops pooled connections silently, and a call on one
 * of those hangs until its timeout.
 */
export function withoutKeepAlive(adapter: AxiosAdapter): AxiosAdapter {
  return (config) => {
    config.headers.set('Connection', 'close');
    return adapter(config);
  };
}
