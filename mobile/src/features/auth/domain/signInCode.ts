import { ApiError } from '@/core/http/apiError';
import { normalizeDigits } from '@/core/validation/normalizeDigits';

export const CODE_LENGTH = 6;

const CODE_LIFETIME_MS = 5 * 60_000;
const WHOLE_CODE_PATTERN = /\d{3}[\s-]?\d{3}/;

/** The latest code that was sent. Its times are server times. */
export interface CodeDelivery {
  phone: string;
  sentAt: number;
  /** The time from which another code may be requested. */
  resendAt: number;
}

export function isCodeUnexpired(delivery: CodeDelivery | null, now: number): boolean {
  return delivery !== null && now < delivery.sentAt + CODE_LIFETIME_MS;
}

/** Returns the digits to show after an edit. A pasted code or SMS replaces `previousCode`. */
export function extractCode(typedText: string, previousCode: string): string {
  const text = normalizeDigits(typedText);
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const codeText = WHOLE_CODE_PATTERN.exec(insertedText)?.[0] ?? text;
  return codeText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** Reports whether the code that was sent can no longer sign in. */
export function isNewCodeRequired(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.code === 'code_expired' ||
      error.code === 'code_already_used' ||
      error.code === 'code_attempts_exhausted' ||
      error.details.remainingAttemptCount === 0)
  );
}
