import * as v from 'valibot';
import { timestampSchema } from '@/lib/schemas';
import { ENTITLEMENT_STATES } from '@/services/billing/billingService';
import type { CachedEntitlement } from '@/services/billing/entitlement';
import type { RecordDefinition } from './definition';

/** Null until the store has granted Pro once. */
export const entitlementRecord: RecordDefinition<CachedEntitlement | null> = {
  schema: v.nullable(
    v.object({
      pro: v.boolean(),
      state: v.picklist(ENTITLEMENT_STATES),
      expiresAt: v.nullable(timestampSchema),
      checkedAt: timestampSchema,
      lastFailedAt: v.optional(timestampSchema),
    }),
  ),
  defaultData: null,
};
