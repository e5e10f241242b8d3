import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Services } from './createServices';
import { ServicesProvider } from './ServicesProvider';

const routes = require.context('./app');

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
