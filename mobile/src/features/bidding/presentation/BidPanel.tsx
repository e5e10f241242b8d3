import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent, type TextInput } from 'react-native';
import { useStore } from 'zustand';

import type { RideRequest } from '@/core/http/generated/types.gen';
import { describeError } from '@/core/i18n/describeError';
import { spacing } from '@/core/theme/theme';
import { Banner } from '@/shared/components/Banner';
import { BottomPanel } from '@/shared/components/BottomPanel';
import { ScrollFrame } from '@/shared/components/ScrollFrame';
import { useHardwareBack } from '@/shared/hooks/useHardwareBack';
import { useTapGuard } from '@/shared/hooks/useTapGuard';

import { useBidding } from '../application/biddingService';
import { usePickupRoute } from '../application/usePickupRoute';
import { useSubmitBid } from '../application/useSubmitBid';
import { countOpenBids, MAX_OPEN_BID_COUNT } from '../domain/biddingState';
import { AlertActions } from './AlertActions';
import { BidLimitList } from './BidLimitList';
import { FareControls } from './FareControls';
import { RequestDetails } from './RequestDetails';
import { useFareField } from './useFareField';

export function BidPanel({ request }: { request: RideRequest }): ReactNode {
  const bidding = useBidding();
  const isAtBidLimit = useStore(
    bidding.store,
    (state) => countOpenBids(state) >= MAX_OPEN_BID_COUNT,
  );
  const pickupRoute = usePickupRoute(request);
  const field = useFareField(request.suggestedFare.defaultLkr);
  const submission = useSubmitBid(request);
  // A tap meant for the previous screen, request or list of bids must not reach a control.
  const isGuarded = useTapGuard(isAtBidLimit ? 'bid_limit' : 'fare');
  const scrollViewRef = useRef<ScrollView>(null);
  const inputRef = useRef<TextInput>(null);
  const fareOffsetRef = useRef(0);
  useHardwareBack(handleSkip);

  function handleSkip(): void {
    if (!submission.isPending) bidding.skipRequest(request.id);
  }

  function handleSubmit(): void {
    field.finishEditing();
    if (field.fareLkr === null) scrollToFare();
    else submission.mutate(field.fareLkr);
  }

  function scrollToFare(): void {
    scrollViewRef.current?.scrollTo({ y: fareOffsetRef.current, animated: false });
  }

  function handleFareLayout({ nativeEvent }: LayoutChangeEvent): void {
    fareOffsetRef.current = nativeEvent.layout.y;
  }

  return (
    <BottomPanel
      onAccessibilityEscape={handleSkip}
      style={[styles.panel, isGuarded && styles.guarded]}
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
            contentContainerStyle={styles.content}
          >
            <RequestDetails request={request} pickupRoute={pickupRoute} />
            <View onLayout={handleFareLayout}>
              {isAtBidLimit ? (
                <BidLimitList />
              ) : (
                <FareControls
                  request={request}
                  pickupRoute={pickupRoute}
                  field={field}
                  inputRef={inputRef}
                />
              )}
            </View>
          </ScrollView>
        )}
      </ScrollFrame>
      {submission.error && <Banner tone="danger" message={describeError(submission.error)} />}
      <AlertActions
        fareLkr={field.fareLkr}
        submissionStatus={submission.status}
        isAtBidLimit={isAtBidLimit}
        onSkip={handleSkip}
        onSubmit={handleSubmit}
      />
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: spacing.md },
  guarded: { pointerEvents: 'none' },
  // The scroll bar lies in the panel's padding, where it covers no control.
  scrollFrame: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
