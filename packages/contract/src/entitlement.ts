import { z } from 'zod';

export const PREMIUM_PRODUCT_IDS = { monthly: 'premium_monthly', annual: 'premium_annual' } as const;

export const entitlementRequestSchema = z.object({
  platform: z.enum(['ios', 'android']),
  purchaseToken: z
    .string()
    .min(1)
    .max(20_000)
    .describe('A StoreKit transaction JWS or a Play purchase token.'),
});
export type EntitlementRequest = z.infer<typeof entitlementRequestSchema>;

export const entitlementResponseSchema = z.object({
  status: z.enum(['active', 'grace', 'pending', 'on_hold', 'expired', 'revoked']),
  isPremium: z.boolean(),
  productId: z.string().nullable(),
  expiresAt: z.iso.datetime().nullable().describe('End of the paid period, including any grace period.'),
  token: z.string().nullable().describe('Send as "Authorization: Bearer <token>" on Premium requests.'),
  tokenExpiresAt: z.iso.datetime().nullable(),
});
export type EntitlementResponse = z.infer<typeof entitlementResponseSchema>;
