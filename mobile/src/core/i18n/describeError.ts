import { ZodError } from 'zod';

import { ApiError } from '@/core/http/apiError';

import { getFormatters } from './formatters';
import { i18n } from './i18n';

const DEFAULT_RETRY_SECONDS = 60;

/**
 * Returns the driver's message for any thrown value, in the current language. The keys are typed,
 * so an `ApiErrorCode` without an entry under `errors` does not compile.
 */
export function describeError(error: unknown): string {
  if (error instanceof ZodError) return i18n.t('errors.unexpected_response');
  if (!(error instanceof ApiError)) return i18n.t('errors.unknown');

  const { code, details } = error;
  if (code === 'rate_limited') return describeRateLimit(details.retryAfterSeconds);
  if (code === 'code_incorrect' && details.remainingAttemptCount !== undefined) {
    return describeIncorrectCode(details.remainingAttemptCount);
  }
  if (code === 'too_far_from_pickup' && details.distanceM !== undefined) {
    return describePickupDistance(details.distanceM);
  }
  return i18n.t(`errors.${code}`);
}

function describeRateLimit(retryAfterSeconds = DEFAULT_RETRY_SECONDS): string {
  const duration =
    retryAfterSeconds < 60
      ? i18n.t('format.seconds', { seconds: retryAfterSeconds })
      : getFormatters().formatDuration(Math.ceil(retryAfterSeconds / 60));
  return i18n.t('errors.rate_limited', { duration });
}

function describeIncorrectCode(remainingAttemptCount: number): string {
  if (remainingAttemptCount === 0) return i18n.t('errors.code_attempts_exhausted');
  return i18n.t('errors.remainingAttempts', { count: remainingAttemptCount });
}

function describePickupDistance(distanceM: number): string {
  // Rounded up, so that a rejection at 153 m does not read as the permitted 150 m.
  const distance = getFormatters().formatDistance(Math.ceil(distanceM / 10) * 10);
  return i18n.t('errors.pickupDistance', { distance });
}
