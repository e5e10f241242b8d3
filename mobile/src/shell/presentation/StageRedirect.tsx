import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppStage, type AppStage } from './useAppStage';

const STAGE_PATHS: Partial<Record<AppStage, string>> = {
  sign_in: '/sign-in',
  registration: '/register',
  review: '/review',
  trip: '/trip',
  trip_summary: '/trip-summary',
};

/** Leads from a link to an unknown path back to the first screen of the current stage. */
export function StageRedirect(): ReactElement {
  return <Redirect href={STAGE_PATHS[useAppStage()] ?? '/'} />;
}
