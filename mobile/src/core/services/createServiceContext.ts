import { createContext, useContext, type Provider } from 'react';

/** Returns the provider of one service and the hook that reads it. */
export function createServiceContext<Service>(
  serviceName: string,
): [Provider<Service | null>, () => Service] {
  const ServiceContext = createContext<Service | null>(null);

  function useService(): Service {
    const service = useContext(ServiceContext);
    if (service === null) throw new Error(`The ${serviceName} service has no provider.`);
    return service;
  }

  return [ServiceContext.Provider, useService];
}
