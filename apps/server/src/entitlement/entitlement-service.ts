import type { EntitlementRequest, EntitlementResponse } from '@lawn/contract';
import type { BaseLogger } from 'pino';
import { ApiError } from '../api-error';
import { signPremiumToken, verifyPremiumToken } from './premium-token';
import type { Subscription, SubscriptionFetcher } from './subscription';

export interface EntitlementService {
  validatePurchase(request: EntitlementRequest): Promise<EntitlementResponse>;
  /** Returns an opaque subscriber identifier, or null if `token` is not a valid Premium token. */
  verifyToken(token: string): Promise<string | null>;
}

interface EntitlementOptions {
  tokenSecret?: string;
  fetchers: Partial<Record<EntitlementRequest['platform'], SubscriptionFetcher>>;
  logger: BaseLogger;
}

/** The longest time for which a token outlives a refund. */
const TOKEN_LIFETIME_MS = 60 * 60_000;

async function createEntitlement(
  subscription: Subscription,
  tokenSecret: string,
): Promise<EntitlementResponse> {
  const { id, status, productId, expiresAt } = subscription;
  const denial = {
    status,
    isPremium: false,
    productId,
    expiresAt: expiresAt?.toISOString() ?? null,
    token: null,
    tokenExpiresAt: null,
  };
  if (status !== 'active' && status !== 'grace') return denial;
  if (!expiresAt || expiresAt.getTime() <= Date.now()) return { ...denial, status: 'expired' };

  const tokenExpiresAt = new Date(Math.min(expiresAt.getTime(), Date.now() + TOKEN_LIFETIME_MS));
  const token = await signPremiumToken(tokenSecret, id, tokenExpiresAt);
  return { ...denial, isPremium: true, token, tokenExpiresAt: tokenExpiresAt.toISOString() };
}

export function createEntitlementService({
  tokenSecret,
  fetchers,
  logger,
}: EntitlementOptions): EntitlementService {
  return {
    async validatePurchase({ platform, purchaseToken }) {
      const fetchSubscription = fetchers[platform];
      if (!fetchSubscription || !tokenSecret) {
        throw new ApiError(
          'not_configured',
          `Validation for platform "${platform}" requires store credentials and ENTITLEMENT_TOKEN_SECRET on the server.`,
        );
      }
      const subscription = await fetchSubscription(purchaseToken).catch((error: ApiError) => {
        if (error.code === 'upstream_unavailable') logger.error(error.message);
        throw error;
      });
      return createEntitlement(subscription, tokenSecret);
    },

    verifyToken: async (token) => (tokenSecret ? verifyPremiumToken(tokenSecret, token) : null),
  };
}
