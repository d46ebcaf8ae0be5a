import { LIMITS, PREMIUM_PRODUCT_IDS } from '@lawn/contract';
import type { Entitlement } from '@/database/entitlement';
import type { PremiumProduct } from '@/services/entitlement/entitlement-service';
import { formatDate } from '@/ui';

export const PERIOD_TEXTS = {
  annual: { name: 'Annual', interval: 'a year' },
  monthly: { name: 'Monthly', interval: 'a month' },
};

export const FREE_ALLOWANCE = `${LIMITS.freeScansPerDay} scans and ${LIMITS.freeChatMessagesPerDay} chat messages a day`;

export function describePrice({ displayPrice, period }: PremiumProduct): string {
  return `${displayPrice} ${PERIOD_TEXTS[period].interval}`;
}

export function describeSubscription({ productId, expiresAt }: Entitlement): string {
  const { name } = PERIOD_TEXTS[productId === PREMIUM_PRODUCT_IDS.annual ? 'annual' : 'monthly'];
  return expiresAt === null ? `${name} plan` : `${name} plan, active until ${formatDate(expiresAt)}`;
}
