import type { OAuthToken } from '@paypal/paypal-server-sdk';
import { type Clock, MINUTE_MS, SECOND_MS } from '../../clock';

export interface AccessTokens {
  current(): Promise<string>;
  /** Drops a token that PayPal has turned down, unless it has been replaced already. */
  discard(token: string): void;
}

const RENEW_EARLY_MS = MINUTE_MS;
/** Calls share a request for a token, but not one that seems to hang. */
const SHARE_REQUEST_MS = 2 * SECOND_MS;

/** The SDK's own cache cannot renew on a 401, and after one failed request it fails for good. */
export function cacheAccessTokens(clock: Clock, fetchToken: () => Promise<OAuthToken>): AccessTokens {
  let cached: { token: string; until: number } | null = null;
  let asking: { token: Promise<string>; until: number } | null = null;

  async function ask(): Promise<string> {
    const { accessToken, expiresIn } = await fetchToken();
    const lifeMs = expiresIn === undefined ? Infinity : Number(expiresIn) * SECOND_MS;
    cached = { token: accessToken, until: clock.now() + lifeMs - RENEW_EARLY_MS };
    return accessToken;
  }

  return {
    async current() {
      const now = clock.now();
      if (cached && now < cached.until) return cached.token;
      if (asking && now < asking.until) return asking.token;
      const request = { token: ask(), until: now + SHARE_REQUEST_MS };
      asking = request;
      try {
        return await request.token;
      } finally {
        if (asking === request) asking = null;
      }
    },
    discard(token) {
      if (cached?.token === token) cached = null;
    },
  };
}
