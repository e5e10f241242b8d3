import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/core/theme/theme';

import { DevApi } from '../api/devApi';
import { OperatorApi } from '../api/operatorApi';
import { PassengerApi } from '../api/passengerApi';
import { Label } from './controls';
import { DriveSection } from './DriveSection';
import { LogSection } from './LogSection';
import { OperatorSection } from './OperatorSection';
import { PanelContext, type Panel } from './panelContext';
import { PassengerSection } from './PassengerSection';
import { PermissionsSection } from './PermissionsSection';
import { PhoneSection } from './PhoneSection';
import { useActiveTrip, useDriver } from './queries';
import { SignInSection } from './SignInSection';

const POLL_INTERVAL_MS = 1500;

const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { refetchInterval: POLL_INTERVAL_MS, retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({ onSuccess: () => queryClient.invalidateQueries() }),
});

/** Plays the passenger, the operator and the phone's hardware. */
export function SimulatorPanel({ phone, apiUrl }: Pick<Panel, 'phone' | 'apiUrl'>): ReactNode {
  const panel = useMemo(
    () => ({
      apiUrl,
      phone,
      dev: new DevApi(apiUrl),
      operator: new OperatorApi(apiUrl),
      passenger: new PassengerApi(apiUrl, randomUUID),
    }),
    [apiUrl, phone],
  );

  return (
    <QueryClientProvider client={queryClient}>
      <PanelContext value={panel}>
        <ScrollView contentContainerStyle={styles.content}>
          <View>
            <Label variant="heading">AkuHire simulator</Label>
            <Label variant="caption" color="textSecondary">
              {apiUrl} · Real roads © OpenStreetMap contributors
            </Label>
          </View>
          <PanelSections />
        </ScrollView>
      </PanelContext>
    </QueryClientProvider>
  );
}

function PanelSections(): ReactNode {
  const driver = useDriver();
  const trip = useActiveTrip(driver);
  // On a phone, permissions, sounds and notifications are the real ones.
  const isBrowser = Platform.OS === 'web';

  return (
    <View style={styles.columns}>
      <View style={styles.column}>
        <SignInSection />
        <PassengerSection driver={driver} trip={trip} />
        <OperatorSection driver={driver} trip={trip} />
      </View>
      <View style={styles.column}>
        <DriveSection />
        <PhoneSection />
      </View>
      {isBrowser && (
        <View style={styles.column}>
          <PermissionsSection />
          <LogSection />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 290, gap: spacing.md },
});
