import { z } from 'zod';

import { ApiError } from './apiError';
import { zError, zErrorCode } from './generated/zod.gen';

// A newer server may send a code that this release does not know.
const errorBodySchema = zError.extend({
  code: z.enum([...zErrorCode.options, 'unknown']).catch('unknown'),
});

/**
 * Converts a failure response to an ApiError. A body that is not the server's comes from a proxy
 * or a captive portal, whose status must neither end the session nor drop a queued command.
 */
export function parseErrorResponse(status: number, body: unknown): ApiError {
  const result = errorBodySchema.safeParse(body);
  if (result.success) return new ApiError(status, result.data);
  return new ApiError(0, {
    code: 'service_unavailable',
    message: `A response with status=${status} had no error body.`,
  });
}
