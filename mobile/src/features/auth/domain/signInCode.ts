import { ApiError } from '@/core/http/apiError';

export const CODE_LENGTH = 6;

const WHOLE_CODE_PATTERN = /\d{3}[\s-]?\d{3}/;

export interface CodeDelivery {
  phone: string;
  /** The server time from which another code may be requested. */
  resendAt: number;
}

/** Returns the digits to show after an edit. A pasted code or SMS replaces `previousCode`. */
export function extractCode(text: string, previousCode: string): string {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const codeText = WHOLE_CODE_PATTERN.exec(insertedText)?.[0] ?? text;
  return codeText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** Reports whether the code that was sent can no longer sign in. */
export function isNewCodeRequired(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.code === 'code_expired' ||
      error.code === 'code_attempts_exhausted' ||
      error.details.remainingAttemptCount === 0)
  );
}
