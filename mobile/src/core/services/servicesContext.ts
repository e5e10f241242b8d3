import { createContext, useContext } from 'react';

// eslint-disable-next-line no-restricted-imports -- A type import adds no dependency at run time.
import type { Services } from '@/shell/services';

export const ServicesContext = createContext<Services | null>(null);

/** Call this beside the service, so that a feature can reach only the services it may import. */
export function createServiceHook<Name extends keyof Services>(name: Name): () => Services[Name] {
  return function useService() {
    const services = useContext(ServicesContext);
    if (!services) throw new Error(`The ${name} service is used outside ServicesProvider.`);
    return services[name];
  };
}
