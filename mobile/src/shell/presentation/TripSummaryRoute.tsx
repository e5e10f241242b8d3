import type { ReactElement } from 'react';

import { OpenRequestsLink } from '@/features/bidding/presentation/OpenRequestsLink';
import { TripSummaryScreen } from '@/features/earnings/presentation/TripSummaryScreen';

export function TripSummaryRoute(): ReactElement {
  return <TripSummaryScreen nextAction={<OpenRequestsLink />} />;
}
