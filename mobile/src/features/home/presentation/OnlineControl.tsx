import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAvailability } from '@/features/availability/application/availabilityService';
import { isPermissionMissing } from '@/features/availability/domain/onlineRequirements';
import { useBidding } from '@/features/bidding/application/biddingService';
import { useTracking } from '@/features/tracking/application/trackingService';
import { useTapGuard } from '@/shared/hooks/useTapGuard';

import { OnlineSwitch } from './OnlineSwitch';
import { PermissionSheet } from './PermissionSheet';
import { useDisplayedPhase } from './useDisplayedPhase';

/** The online switch, with the explanation that precedes the system's permission prompts. */
export function OnlineControl({ isBlocked }: { isBlocked: boolean }): ReactNode {
  const availability = useAvailability();
  const tracking = useTracking();
  const { status, offlineCause } = useStore(availability.store);
  const phase = useDisplayedPhase();
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  // Neither a double tap nor a tap meant for an alert that has just closed may flip the switch.
  const alertRequestId = useStore(useBidding().store, ({ alert }) => alert?.request.id);
  const isGuarded = useTapGuard(alertRequestId ?? status);

  function goOnline(): void {
    setIsExplanationOpen(false);
    void availability.goOnline();
  }

  function handlePress(): void {
    const isGuidanceShown = offlineCause?.kind === 'requirement_unmet';
    const willPrompt = isPermissionMissing(tracking.store.getState().deviceStatus);
    if (status !== 'offline') availability.goOffline();
    else if (willPrompt && !isGuidanceShown) setIsExplanationOpen(true);
    else goOnline();
  }

  return (
    <>
      <OnlineSwitch
        phase={phase === 'reconnecting' ? 'no_signal' : phase}
        isBlocked={isBlocked}
        isGuarded={isGuarded}
        onPress={handlePress}
      />
      <PermissionSheet
        isOpen={isExplanationOpen}
        onContinue={goOnline}
        onClose={() => setIsExplanationOpen(false)}
      />
    </>
  );
}
