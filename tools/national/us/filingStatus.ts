import { choiceField, type ChoiceField } from '@/tools/framework';

const FILING_STATUSES = [
  'single',
  'marriedFilingJointly',
  'marriedFilingSeparately',
  'headOfHousehold',
] as const;

export function createFilingStatusField(): ChoiceField<(typeof FILING_STATUSES)[number]> {
  return choiceField({
    label: 'tax.option.filingStatus',
    options: FILING_STATUSES.map((id) => ({ id, label: `tax.choice.${id}` })),
    default: 'single',
  });
}
