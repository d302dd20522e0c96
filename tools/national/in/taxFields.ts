/** Fields whose labels and limits come from India's rate table. */
import { asLiteral, asMessage, asMoney } from '@/lib/quantity';
import { moneyField, type NumberField } from '@/tools/framework';
import { requireRateTable } from '@/tools/national/shared/rateTable';

/** The ids of the rate table's options that only the old regime deducts. */
type DeductionId =
  'investments' | 'rentExemption' | 'healthPremiums' | 'homeLoanInterest' | 'pensionSavings';

export function createDeductionFields(
  today: string,
  when?: NumberField['when'],
): Record<DeductionId, NumberField> {
  const { options = [] } = requireRateTable('IN', today);
  const createField = (id: DeductionId, example?: string): NumberField => {
    const option = options.find((candidate) => candidate.id === id);
    if (option?.type !== 'amount' || !option.label || !option.max) {
      throw new RangeError(`Table IN has no amount option "${id}" with a label and a max`);
    }
    return moneyField({
      label: option.label,
      hint: asMessage('asia.taxRegime.deductionHint', {
        section: asLiteral(option.name ?? ''),
        limit: asMoney(option.max, { decimals: 0 }),
      }),
      isOptional: true,
      when,
      example,
    });
  };
  return {
    investments: createField('investments', '150000'),
    rentExemption: { ...createField('rentExemption', '180000'), hint: 'asia.taxRegime.rentHint' },
    healthPremiums: {
      ...createField('healthPremiums', '25000'),
      hint: 'asia.taxRegime.healthHint',
    },
    homeLoanInterest: createField('homeLoanInterest'),
    pensionSavings: { ...createField('pensionSavings'), isAdvanced: true },
  };
}
