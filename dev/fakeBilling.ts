import type { BillingService } from '@/services/billing/billingService';

export function createFakeBilling(_getNow: () => Date): BillingService {
  return {};
}
