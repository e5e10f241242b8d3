import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useAuth } from '@/features/auth/application/authService';

import { useConnection } from '../connectionService';
import { LaunchErrorScreen } from './LaunchErrorScreen';
import { SplashScreen } from './SplashScreen';
import { UpdateScreen } from './UpdateScreen';
import { useAppStage } from './useAppStage';

export function StageNavigator(): ReactElement {
  const stage = useAppStage();
  const auth = useAuth();
  const connection = useConnection();

  if (stage === 'loading') return <SplashScreen />;
  if (stage === 'update') return <UpdateScreen />;
  if (stage === 'storage_failed') {
    return <LaunchErrorScreen reason="storage" onRetry={auth.restoreSession} />;
  }
  if (stage === 'server_failed') {
    return <LaunchErrorScreen reason="server" onRetry={connection.resync} />;
  }

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={stage === 'home'}>
        <Stack.Screen name="(driver)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'trip'}>
        <Stack.Screen name="trip" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'trip_summary'}>
        <Stack.Screen name="trip-summary" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'sign_in'}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'review'}>
        <Stack.Screen name="review" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'registration' || stage === 'review'}>
        <Stack.Screen name="register" />
      </Stack.Protected>
    </Stack>
  );
}
