import type { IconName } from '@/constants/icons';
import type { SubscriptionStatus } from '@/context/subscription';
import { toCalendarDate } from '@/lib/dates/calendar';
import { asDate, asMessage, type Displayable } from '@/lib/quantity';
import { getTrustDeadline } from '@/services/billing/entitlement';

const STATUS_ICONS = {
  none: 'sparkles-outline',
  trial: 'hourglass-outline',
  active: 'checkmark-circle-outline',
  grace: 'card-outline',
  expired: 'time-outline',
  unconfirmed: 'cloud-offline-outline',
} as const satisfies Record<string, IconName>;

interface StatusDescription {
  icon: IconName;
  title: Displayable;
  detail: Displayable;
}

function withDate(key: string, time: string | Date): Displayable {
  return asMessage(key, { date: asDate(toCalendarDate(new Date(time))) });
}

function getDetail({ isSubscriber, entitlement, verification }: SubscriptionStatus): Displayable {
  if (!entitlement || entitlement.state === 'none') return 'upgrade.statusDetail.none';
  const { pro, state, expiresAt, checkedAt } = entitlement;
  if (pro && !isSubscriber) return withDate('upgrade.statusDetail.unconfirmed', checkedAt);
  if (pro && verification === 'failed') {
    return withDate('upgrade.statusDetail.offline', getTrustDeadline(entitlement));
  }
  if (expiresAt) return withDate(`upgrade.statusDetail.${state}`, expiresAt);
  return pro
    ? withDate('upgrade.statusDetail.confirmed', checkedAt)
    : 'upgrade.statusDetail.expiredWithoutDate';
}

export function describeStatus(status: SubscriptionStatus): StatusDescription {
  const { isSubscriber, entitlement } = status;
  const name = entitlement?.pro && !isSubscriber ? 'unconfirmed' : (entitlement?.state ?? 'none');
  return { icon: STATUS_ICONS[name], title: `upgrade.status.${name}`, detail: getDetail(status) };
}
