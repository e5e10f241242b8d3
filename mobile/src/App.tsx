import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { routes } from '@/routes';
import { ServicesProvider } from '@/shell/presentation/ServicesProvider';
import type { Services } from '@/shell/services';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
