import type { SessionEndReason } from '@/core/http/generated/types.gen';

/** `requested` is the driver's own sign-out, and `unspecified` a rejection without a reason. */
export type SignOutReason = SessionEndReason | 'requested' | 'unspecified';

export interface SignOutNotice {
  reason: SignOutReason;
  /** The queue holds a trip command, which only the driver's next sign-in on this phone sends. */
  hasUnsentTrip: boolean;
  hasUnsentSosAlert: boolean;
}
