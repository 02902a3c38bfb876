export interface Account {
  userId: string;
  email: string;
}

/** Whose progress the device holds. */
export interface ProgressOwner {
  userId: string;
  /** Null once the learner has signed out. It stays when only the token is lost or refused. */
  email: string | null;
}

export interface DeviceHoldings {
  /** Null until the first sign-in. */
  owner: ProgressOwner | null;
  hasProgress: boolean;
  /** After a sign-out, whether anything has been done since. */
  hasPendingChanges: boolean;
  /** Whether the device holds something outside progress, such as a purchase, with no account. */
  hasUnlinkedData: boolean;
}

/** Whether signing in to `userId` could add someone else's data to it, so the learner is asked. */
export function isMergeConsentNeeded(holdings: DeviceHoldings, userId: string): boolean {
  const { owner, hasProgress, hasPendingChanges, hasUnlinkedData } = holdings;
  if (owner === null) return false;
  if (owner.userId !== userId) return hasProgress || hasUnlinkedData;

  const hasSignedOut = owner.email === null;
  return hasSignedOut && (hasPendingChanges || hasUnlinkedData);
}
