import * as v from 'valibot';
import { ENTITLEMENT_STATES } from '@/services/billing/billingService';
import type { CachedEntitlement } from '@/services/billing/entitlement';
import type { RecordDefinition } from './definition';

const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

/** Null until the store has granted Pro once. */
const entitlementRecord: RecordDefinition<CachedEntitlement | null> = {
  schema: v.nullable(
    v.pipe(
      v.object({
        pro: v.boolean(),
        state: v.picklist(ENTITLEMENT_STATES),
        expiresAt: v.nullable(timestampSchema),
        checkedAt: timestampSchema,
        lastSeenAt: v.optional(timestampSchema),
      }),
      v.transform((stored) => ({ ...stored, lastSeenAt: stored.lastSeenAt ?? stored.checkedAt })),
    ),
  ),
  defaultData: null,
};

export const SUBSCRIPTION_RECORDS = { entitlement: entitlementRecord };
