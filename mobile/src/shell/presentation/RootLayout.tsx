import { PortalProvider } from '@gorhom/portal';
import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { useDiagnostics } from '@/core/diagnostics/diagnostics';
import { ThemeProvider } from '@/core/theme/ThemeProvider';
import { useAppFonts } from '@/core/theme/useAppFonts';
import { RequestAlertHost } from '@/features/bidding/presentation/RequestAlertHost';
import { useSos } from '@/features/safety/application/sosService';
import { SosSheet } from '@/features/safety/presentation/SosSheet';
import { usePreference } from '@/features/settings/application/preferencesService';
import { ErrorBoundary } from '@/shared/components/ErrorBoundary';
import { ModalUnderlay } from '@/shared/components/ModalUnderlay';
import { Toaster } from '@/shared/components/Toaster';
import { LayerIndexContext } from '@/shared/hooks/useHardwareBack';

import { CrashScreen } from './CrashScreen';
import { SplashScreen } from './SplashScreen';
import { StageNavigator } from './StageNavigator';

export function RootLayout(): ReactElement {
  const appearance = usePreference('appearance');
  const diagnostics = useDiagnostics();

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider appearance={appearance}>
          <ErrorBoundary
            onError={diagnostics.reportError}
            fallback={<CrashScreen onRestart={() => void reloadAppAsync()} />}
          >
            <ScreenLayers />
          </ErrorBoundary>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** From back to front: the screen, its sheets, the request alert, the SOS sheet and the toast. */
function ScreenLayers(): ReactElement {
  const areFontsLoaded = useAppFonts();
  const isSosSheetOpen = useStore(useSos().sheetStore, (state) => state.isOpen);
  if (!areFontsLoaded) return <SplashScreen />;

  return (
    <>
      <PortalProvider>
        <ModalUnderlay>
          <StageNavigator />
        </ModalUnderlay>
      </PortalProvider>
      <LayerIndexContext value={1}>
        <RequestAlertHost isCovered={isSosSheetOpen} />
      </LayerIndexContext>
      <LayerIndexContext value={2}>
        <SosSheet />
      </LayerIndexContext>
      <Toaster />
    </>
  );
}
