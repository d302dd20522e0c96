import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/tokens';
import { useSubscription } from '@/context/entitlement';
import { useLocalization } from '@/context/locale';
import { localizeDigits } from '@/lib/number-format';
import { asCount, asLiteral, asMessage, joinSentences, type Displayable } from '@/lib/quantity';
import type { Plan, PlanId } from '@/services/billing/billingService';
import { PlanOptions, PlansPlaceholder } from './PlanOptions';
import { usePlans } from './usePlans';

const OUTCOME_TONES = { cancelled: 'info', pending: 'warning', failed: 'error' } as const;

function StoreUnavailable({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useLocalization();
  useAnnouncement(t('upgrade.unavailable.title'));
  return (
    <Card style={styles.unavailable}>
      <Icon name="cloud-offline-outline" size="xl" color="accent" />
      <Text role="heading" variant="heading" align="center">
        {t('upgrade.unavailable.title')}
      </Text>
      <Text variant="caption" color="muted" align="center">
        {t('upgrade.unavailable.hint')}
      </Text>
      <Button icon="refresh" label={t('common.tryAgain')} onPress={onRetry} style={styles.retry} />
    </Card>
  );
}

function RenewalTerms({ plan: { id, price, trial } }: { plan: Plan }): ReactNode {
  const { t, locale } = useLocalization();
  const renewalKey = trial ? `upgrade.plan.${id}.renewalAfterTrial` : `upgrade.plan.${id}.renewal`;
  const sentences: Displayable[] = [
    asMessage(renewalKey, { price: asLiteral(localizeDigits(price, locale)) }),
    trial ? 'upgrade.cancelTrial' : 'upgrade.cancelAnyTime',
    'upgrade.staysFree',
  ];
  return (
    <Text variant="caption" color="muted" align="center">
      {t(sentences.reduce(joinSentences))}
    </Text>
  );
}

interface PurchaseFormProps {
  plans: readonly Plan[];
  defaultPlan: Plan;
  onPurchased?: () => void;
}

function PurchaseForm({ plans, defaultPlan, onPurchased }: PurchaseFormProps): ReactNode {
  const { t } = useLocalization();
  const { purchasePlan } = useSubscription();
  const [selectedId, setSelectedId] = useState<PlanId>();
  const [isPurchasing, setIsPurchasing] = useState(false);
  const [outcome, setOutcome] = useState<keyof typeof OUTCOME_TONES>();
  const plan = plans.find(({ id }) => id === selectedId) ?? defaultPlan;
  const outcomeText = outcome && t(`upgrade.outcome.${outcome}`);
  useAnnouncement(outcomeText);

  const startPurchase = async (): Promise<void> => {
    if (isPurchasing) return;
    setOutcome(undefined);
    setIsPurchasing(true);
    const result = await purchasePlan(plan.id).catch(() => 'failed' as const);
    setIsPurchasing(false);
    if (result === 'success') onPurchased?.();
    else setOutcome(result);
  };

  const action = plan.trial
    ? asCount(`upgrade.startTrial.${plan.trial.unit}`, plan.trial.count)
    : 'upgrade.subscribe';
  return (
    <>
      <PlanOptions
        plans={plans}
        selectedId={plan.id}
        isDisabled={isPurchasing}
        onSelect={setSelectedId}
      />
      {outcome && <Notice tone={OUTCOME_TONES[outcome]} text={t(`upgrade.outcome.${outcome}`)} />}
      <Button
        // While one purchase is pending, a second one is possible but is not the next step.
        variant={outcome === 'pending' ? 'outlined' : 'solid'}
        label={t(isPurchasing ? 'upgrade.purchasing' : action)}
        isBusy={isPurchasing}
        onPress={startPurchase}
      />
      <RenewalTerms plan={plan} />
    </>
  );
}

/** The store's plans, the purchase button and the outcome of a purchase. */
export function Checkout({ onPurchased }: Pick<PurchaseFormProps, 'onPurchased'>): ReactNode {
  const { plans, reloadPlans } = usePlans();
  if (plans === 'loading') return <PlansPlaceholder />;
  if (plans === 'unavailable' || !plans[0]) return <StoreUnavailable onRetry={reloadPlans} />;
  return <PurchaseForm plans={plans} defaultPlan={plans[0]} onPurchased={onPurchased} />;
}

const styles = StyleSheet.create({
  unavailable: { alignItems: 'center', gap: SPACING.xs },
  retry: { alignSelf: 'stretch', marginTop: SPACING.sm },
});
