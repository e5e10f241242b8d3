import { act, renderRouter } from 'expo-router/testing-library';

import { ServicesProvider } from '@/shell/presentation/ServicesProvider';

import { flushPromises, type LaunchedApp } from './launchApp';

/** Renders the real routes and screens on the services of a launched app. */
export async function renderApp({ services }: LaunchedApp, initialUrl = '/') {
  const router = renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await act(flushPromises);
  return router;
}
