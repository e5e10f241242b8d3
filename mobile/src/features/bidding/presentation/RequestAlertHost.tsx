import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { createStyleHook } from '@/core/theme/createStyleHook';
import { DenseLayout } from '@/shared/components/DenseLayout';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { useModalLayer } from '@/shared/hooks/useModalLayer';

import { useBidding } from '../application/biddingService';
import { useRequestPreview } from '../application/useRequestPreviews';
import type { RequestAlert } from '../domain/biddingState';
import { AlertHeader } from './AlertHeader';
import { AlertMap } from './AlertMap';
import { BidPanel } from './BidPanel';
import { MissedRequestsNotice } from './MissedRequestsNotice';

/** With less height, as above a keyboard, the map and the fare presets give way to the fare field. */
const MIN_FULL_LAYOUT_HEIGHT = 570;

interface HostProps {
  /** Hides the alert from screen readers while a higher layer is open. */
  isCovered: boolean;
}

/** Shows the current request above every screen and its sheets. */
export function RequestAlertHost({ isCovered }: HostProps): ReactNode {
  const alert = useStore(useBidding().store, (state) => state.alert);
  return alert ? <AlertDialog alert={alert} isCovered={isCovered} /> : <MissedRequestsNotice />;
}

function AlertDialog({ alert, isCovered }: HostProps & { alert: RequestAlert }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const bidding = useBidding();
  useModalLayer();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  /** Returns false, so that the touch still reaches its target. */
  function handleTouchCapture(): boolean {
    bidding.silenceAlert();
    return false;
  }

  return (
    <View
      testID="request-alert"
      aria-modal={!isCovered}
      aria-hidden={isCovered}
      aria-label={t(`alert.title.${alert.request.vehicleType}`)}
      onStartShouldSetResponderCapture={handleTouchCapture}
      style={styles.dialog}
    >
      <StatusBar style="light" />
      <DenseLayout>
        {/* The key gives each queued request its own fare, countdown and tap guard. */}
        <AlertContent key={alert.request.id} alert={alert} />
      </DenseLayout>
    </View>
  );
}

function AlertContent({ alert }: { alert: RequestAlert }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { passengerFirstName: name, pickup, dropoff } = alert.request;
  const preview = useRequestPreview(alert.request);
  const [isCollapsed, setIsCollapsed] = useState(false);
  useAnnouncement(t('alert.announcement', { name, pickup: pickup.label, dropoff: dropoff.label }));
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.content, { paddingTop: insets.top }]}
    >
      <View
        onLayout={({ nativeEvent }) =>
          setIsCollapsed(nativeEvent.layout.height < MIN_FULL_LAYOUT_HEIGHT)
        }
        style={styles.content}
      >
        <AlertHeader alert={alert} />
        <AlertMap
          request={alert.request}
          pickupRoute={preview.pickupLeg?.route}
          canCollapse={isCollapsed}
        />
        <BidPanel preview={preview} isNew={alert.shouldRing} hasPresets={!isCollapsed} />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  dialog: { ...StyleSheet.absoluteFill, backgroundColor: colors.brand },
  content: { flex: 1 },
}));
