import { INVALID_EMAIL_MESSAGE } from '@/domain/account/credentials';
import type { SyncFailure } from '@/domain/sync/syncStatus';
import { formatCount } from '@/domain/text/formatting';
import { ApiError, type ApiErrorCode } from '@/services/api/apiError';

import { OFFLINE_MESSAGE } from '../toasts';

export const SESSION_EXPIRED_MESSAGE =
  "You've been signed out of sync. Your progress is safe on this device.";

export const FAILURE_MESSAGES: Record<SyncFailure, string> = {
  offline: OFFLINE_MESSAGE,
  server: 'Our server is having trouble. Try again in a few minutes.',
  storage: "We couldn't save to this device. Free up some storage and try again.",
};

const ERROR_MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  offline: OFFLINE_MESSAGE,
  invalid_credentials: 'Email or password is incorrect',
  invalid_request: `${INVALID_EMAIL_MESSAGE} and password`,
  email_taken: 'That email already has an account. Sign in instead.',
  invalid_reset_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  mail_unavailable: "We can't send email at the moment. Try again in a few minutes.",
  unauthorized: 'Sign in again to do this.',
};

export function describeAccountError(error: unknown): string {
  if (!(error instanceof ApiError)) return FAILURE_MESSAGES.storage;
  if (error.code === 'rate_limited') {
    const minuteCount = Math.max(1, Math.ceil((error.retryAfterSeconds ?? 0) / 60));
    return `Too many tries. Try again in ${formatCount(minuteCount, 'minute')}.`;
  }
  return ERROR_MESSAGES[error.code] ?? FAILURE_MESSAGES.server;
}
