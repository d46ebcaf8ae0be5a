import type { EntitlementResponse } from '@lawn/contract';
import { getEntitlement, saveEntitlement } from '@/database/entitlement';
import type { BackendClient } from '../backend-client';
import type { BackendError } from '../backend-error';
import type { EntitlementDependencies } from '../create-services';
import type { RestoreOutcome } from './entitlement-service';
import type { StorePurchase } from './store-client';

export interface Reconciliation {
  outcome: RestoreOutcome;
  /** The validation that granted Premium. */
  grant?: EntitlementResponse;
}

interface Validation {
  purchase: StorePurchase;
  /** `unverified` means that the backend gave no verdict. */
  status: EntitlementResponse['status'] | 'invalid' | 'unverified';
  response?: EntitlementResponse;
}

/** How long a subscriber keeps Premium while the store lists a renewal that the backend cannot validate. */
const UNVERIFIED_RENEWAL_PERIOD_MS = 24 * 60 * 60_000;

async function validatePurchase(backendClient: BackendClient, purchase: StorePurchase): Promise<Validation> {
  if (purchase.state === 'pending') return { purchase, status: 'pending' };
  try {
    const response = await backendClient.validatePurchase(purchase.receipt);
    return { purchase, status: response.status, response };
  } catch (error) {
    return {
      purchase,
      status: (error as BackendError).code === 'invalid_receipt' ? 'invalid' : 'unverified',
    };
  }
}

async function applyValidations(
  { database, clock }: EntitlementDependencies,
  validations: Validation[],
): Promise<Reconciliation> {
  const time = clock.getTime();
  const [grant] = validations
    .flatMap(({ response }) => (response?.isPremium ? [response] : []))
    .sort((first, second) => (second.expiresAt ?? '').localeCompare(first.expiresAt ?? ''));
  if (grant) {
    const expiresAt = grant.expiresAt ? Date.parse(grant.expiresAt) : null;
    await saveEntitlement(database, {
      isPremium: true,
      productId: grant.productId,
      expiresAt,
      lastCheckedAt: time,
    });
    return { outcome: 'purchased', grant };
  }

  const entitlement = await getEntitlement(database);
  const failedValidations = validations.filter(({ status }) => status === 'unverified');
  if (failedValidations.some(({ purchase }) => purchase.state === 'active')) {
    if (entitlement.isPremium && entitlement.expiresAt !== null) {
      const expiresAt = Math.max(entitlement.expiresAt, time + UNVERIFIED_RENEWAL_PERIOD_MS);
      await saveEntitlement(database, { ...entitlement, expiresAt });
    }
    return { outcome: 'unverified' };
  }
  // A suspended subscription can resume, so `not_found` would let the account pay for two plans.
  if (failedValidations.some(({ purchase }) => purchase.state === 'suspended')) return { outcome: 'on_hold' };
  if (failedValidations.length === 0) {
    await saveEntitlement(database, {
      isPremium: false,
      productId: null,
      expiresAt: null,
      lastCheckedAt: time,
    });
  }
  const statuses = validations.map(({ status }) => status);
  return { outcome: statuses.find((status) => status === 'pending' || status === 'on_hold') ?? 'not_found' };
}

/** Validates all of the account's `purchases`, saves the entitlement, and then finishes their transactions. */
export async function reconcilePurchases(
  dependencies: EntitlementDependencies,
  purchases: StorePurchase[],
): Promise<Reconciliation> {
  const validations = await Promise.all(
    purchases.map((purchase) => validatePurchase(dependencies.backendClient, purchase)),
  );
  const reconciliation = await applyValidations(dependencies, validations);
  // A transaction that fails to finish stays in the store's queue for the next reconciliation.
  await Promise.allSettled(
    validations
      .filter(({ response }) => response && response.status !== 'pending')
      .map(({ purchase }) => purchase.finishTransaction()),
  );
  return reconciliation;
}
