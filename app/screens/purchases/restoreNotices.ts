import type { NoticeProps } from '@/components/Feedback/Notice';
import { describeUnlock } from '@/domain/purchases/ownership';
import type { RestoreOutcome } from '@/services/billing/purchases';

import { CONNECTION_NOTICES, GRANT_FAILED_MESSAGE, PENDING_MESSAGE } from './purchaseNotices';

function createErrorNotice(message: string): NoticeProps {
  return { tone: 'danger', icon: 'alert-circle', message };
}

const NOTICES: Record<Exclude<RestoreOutcome['status'], 'restored'>, NoticeProps> = {
  ...CONNECTION_NOTICES,
  pending: { tone: 'warning', icon: 'clock', message: PENDING_MESSAGE },
  grantFailed: createErrorNotice(GRANT_FAILED_MESSAGE),
  unknownReference: createErrorNotice("We can't find that reference. Check it and try again."),
  rateLimited: createErrorNotice('Too many tries. Wait 15 minutes, then try again.'),
  failed: createErrorNotice("That purchase wasn't completed, so there's nothing to restore."),
  refunded: createErrorNotice("That purchase was refunded, so there's nothing to restore."),
  deviceLimitReached: createErrorNotice(
    'That reference is already used on five devices. Sign in to the account it belongs to, or contact us.',
  ),
};

export function getRestoreNotice(outcome: RestoreOutcome): NoticeProps {
  if (outcome.status !== 'restored') return NOTICES[outcome.status];

  const moduleIds = outcome.entitlements.map(({ module }) => module);
  if (moduleIds.length === 0) {
    return { message: 'No purchases found. If you have a payment reference, enter it below.' };
  }
  return { tone: 'success', icon: 'check-circle', message: describeUnlock(moduleIds) };
}
