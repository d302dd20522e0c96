import type { BillingService } from './billingService';

export function createStoreBilling(): BillingService {
  return {};
}
