import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useDevice } from '@/core/device/deviceContext';
import { createStyleHook } from '@/core/theme/createStyleHook';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { useModalLayer } from '@/shared/hooks/useModalLayer';

import { useBidding } from '../application/biddingService';
import type { RequestAlert } from '../domain/biddingState';
import { AlertHeader } from './AlertHeader';
import { AlertMap } from './AlertMap';
import { BidPanel } from './BidPanel';

/** Shows the current request above every screen and sheet. */
export function RequestAlertHost(): ReactNode {
  const alert = useStore(useBidding().store, (state) => state.alert);
  return alert && <AlertDialog alert={alert} />;
}

function AlertDialog({ alert }: { alert: RequestAlert }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { soundPlayer } = useDevice();
  useModalLayer();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  /** Returns false, so that the touch still reaches its target. */
  function handleTouchCapture(): boolean {
    soundPlayer.stopRingtone();
    return false;
  }

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={t(`alert.title.${alert.request.vehicleType}`)}
      onStartShouldSetResponderCapture={handleTouchCapture}
      style={styles.dialog}
    >
      <StatusBar style="light" />
      {/* The key gives each queued request its own fare, countdown and tap guard. */}
      <AlertContent key={alert.request.id} alert={alert} />
    </View>
  );
}

function AlertContent({ alert }: { alert: RequestAlert }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { passengerFirstName: name, pickup, dropoff } = alert.request;
  useAnnouncement(t('alert.announcement', { name, pickup: pickup.label, dropoff: dropoff.label }));
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.content, { paddingTop: insets.top }]}
    >
      <AlertHeader alert={alert} />
      <AlertMap request={alert.request} />
      <BidPanel request={alert.request} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  dialog: { ...StyleSheet.absoluteFill, backgroundColor: colors.brand },
  content: { flex: 1 },
}));
