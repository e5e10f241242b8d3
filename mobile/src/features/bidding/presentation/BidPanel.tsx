import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type TextInput,
} from 'react-native';
import { useStore } from 'zustand';

import { spacing } from '@/core/theme/theme';
import { useTracking } from '@/features/tracking/application/trackingService';
import { BottomPanel } from '@/shared/components/BottomPanel';
import { ScrollFrame } from '@/shared/components/ScrollFrame';
import { useHardwareBack } from '@/shared/hooks/useHardwareBack';
import { useIsShortScreen } from '@/shared/hooks/useIsShortScreen';
import { useTapGuard } from '@/shared/hooks/useTapGuard';

import { useBidding } from '../application/biddingService';
import { useSubmitBid } from '../application/bidMutations';
import { useOpenBidsTab } from '../application/useOpenBidsTab';
import { findActiveBid, isAtBidLimit } from '../domain/biddingState';
import type { RequestPreview } from '../domain/requestPreview';
import { AlertActions, DrivingActions } from './AlertActions';
import { BidLimitList } from './BidLimitList';
import { FareControls } from './FareControls';
import { FarePresets, SuggestedRange } from './FarePresets';
import { RequestDetails } from './RequestDetails';
import { StatusLine } from './StatusLine';
import { useFareField } from './useFareField';

const MIN_DRIVING_SPEED_MPS = 15 / 3.6;
/** The header, the map, both stops and the buttons. Controls that leave less scroll with the stops. */
const RESERVED_HEIGHT = 420;

interface BidPanelProps {
  preview: RequestPreview;
  /** False when the driver opened the request from the list, to choose a fare. */
  isNew: boolean;
  hasPresets: boolean;
}

export function BidPanel({ preview, isNew, hasPresets }: BidPanelProps): ReactNode {
  const { request, pickupLeg } = preview;
  const { t } = useTranslation();
  const bidding = useBidding();
  const tracking = useTracking();
  const write = useStore(bidding.store, (state) => findActiveBid(state, request.id)?.write ?? null);
  const isLimited = useStore(bidding.store, isAtBidLimit) && !write;
  // Chosen once, so that braking or pulling away never moves a button.
  const [isDriving, setIsDriving] = useState(
    () => isNew && !isLimited && (tracking.getTrustedFix()?.speedMps ?? 0) > MIN_DRIVING_SPEED_MPS,
  );
  const field = useFareField(request.suggestedFare.defaultLkr);
  const submission = useSubmitBid(request.id, useOpenBidsTab());
  // A tap meant for the previous screen, request or layout must not reach a control.
  const isGuarded = useTapGuard([isLimited, isDriving].join());
  const isShortScreen = useIsShortScreen();
  const { height: windowHeight } = useWindowDimensions();
  const [canPinControls, setCanPinControls] = useState(true);
  const areControlsPinned = canPinControls && !isDriving;
  const scrollViewRef = useRef<ScrollView>(null);
  const inputRef = useRef<TextInput>(null);
  const fareOffsetRef = useRef(0);
  useHardwareBack(handleSkip);

  function handleSkip(): void {
    if (!write?.isSending) bidding.skipRequest(request.id);
  }

  function handleSubmit(): void {
    field.finishEditing();
    if (field.fareLkr === null) scrollToFare();
    else submission.mutate(field.fareLkr);
  }

  function scrollToFare(): void {
    scrollViewRef.current?.scrollTo({ y: fareOffsetRef.current, animated: false });
  }

  function handleControlsLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    fareOffsetRef.current = areControlsPinned ? 0 : layout.y;
    // Moving the controls remounts them, which would close the keyboard.
    if (inputRef.current?.isFocused()) return;
    setCanPinControls(windowHeight - layout.height >= RESERVED_HEIGHT);
  }

  const fareControls = isDriving ? (
    <SuggestedRange request={request} />
  ) : (
    <View style={styles.fareControls}>
      <FareControls request={request} pickupLeg={pickupLeg} field={field} inputRef={inputRef} />
      {hasPresets && <FarePresets request={request} field={field} />}
    </View>
  );
  const controls = (
    <View onLayout={handleControlsLayout}>{isLimited ? <BidLimitList /> : fareControls}</View>
  );
  const actionProps = { write, onSkip: handleSkip, onSubmit: handleSubmit };

  return (
    <BottomPanel
      onAccessibilityEscape={handleSkip}
      style={[isShortScreen && styles.compactPanel, isGuarded && styles.guarded]}
    >
      <ScrollFrame hasFooter style={styles.scrollFrame}>
        {(scrollProps) => (
          <ScrollView
            {...scrollProps}
            ref={scrollViewRef}
            alwaysBounceVertical={false}
            persistentScrollbar
            keyboardShouldPersistTaps="handled"
            onLayout={() => inputRef.current?.isFocused() && scrollToFare()}
            contentContainerStyle={[styles.content, isShortScreen && styles.compactContent]}
          >
            <RequestDetails {...preview} />
            {!areControlsPinned && controls}
          </ScrollView>
        )}
      </ScrollFrame>
      {areControlsPinned && controls}
      {write?.isSending === false && (
        <StatusLine tone="warning" icon="sync" message={t('bids.status.checkingBid')} />
      )}
      {isDriving ? (
        <DrivingActions
          {...actionProps}
          fareLkr={request.suggestedFare.defaultLkr}
          onChooseFare={() => setIsDriving(false)}
        />
      ) : (
        <AlertActions {...actionProps} fareLkr={field.fareLkr} isAtBidLimit={isLimited} />
      )}
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  compactPanel: { gap: spacing.sm, paddingTop: spacing.sm },
  guarded: { pointerEvents: 'none' },
  // The scroll bar lies in the panel's padding, where it covers no control.
  scrollFrame: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  compactContent: { gap: spacing.sm },
  fareControls: { gap: spacing.sm },
});
