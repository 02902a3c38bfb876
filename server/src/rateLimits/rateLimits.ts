const QUARTER_HOUR_SECONDS = 15 * 60;
const HOUR_SECONDS = 60 * 60;

// Limits per IP address are generous because a class of trainees shares one Wi-Fi network.
export const DEFAULT_RATE_LIMITS = {
  authenticationPerAddress: { requestCount: 300, windowSeconds: QUARTER_HOUR_SECONDS },
  purchasePerAddress: { requestCount: 300, windowSeconds: QUARTER_HOUR_SECONDS },
  signInPerEmail: { requestCount: 10, windowSeconds: QUARTER_HOUR_SECONDS },
  resetRequestPerEmail: { requestCount: 5, windowSeconds: HOUR_SECONDS },
  restorePerDevice: { requestCount: 10, windowSeconds: QUARTER_HOUR_SECONDS },
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;
export type RateLimitName = keyof RateLimits;
