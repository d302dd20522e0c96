import data from '@/data/national/sa/endOfService.json';
import { describeSpan } from '@/lib/dates/describe';
import { divide, multiply, roundMoney, toPercent } from '@/lib/decimal';
import { asCount, asMessage, asMoney, asPercent } from '@/lib/quantity';
import { choiceField, defineTool, moneyField } from '@/tools/framework';
import { createEmploymentFields } from '@/tools/national/shared/employment';
import {
  UNPAID_DAYS_FIELD,
  listAccrualRows,
  measurePaidService,
  type Service,
} from '@/tools/national/shared/endOfService';
import { sumAmounts } from '@/tools/shared/breakdowns';

const THIRDS_IN_FULL_AWARD = 3;

function countThirdsOnResignation({ span, exactYears }: Service): number {
  const { oneThirdFromYears, twoThirdsAfterYears, fullFromYears } = data.resignation;
  if (span.years >= fullFromYears) return THIRDS_IN_FULL_AWARD;
  if (exactYears.gt(twoThirdsAfterYears)) return 2;
  return span.years >= oneThirdFromYears ? 1 : 0;
}

export default defineTool({
  getFields: ({ today }) => ({
    wage: moneyField({
      label: 'field.monthlySalary',
      hint: 'asia.field.wageHint',
      min: '1',
      example: '12000',
    }),
    ...createEmploymentFields(today, data.earliestEndDate),
    reason: choiceField({
      label: 'field.reasonForLeaving',
      hint: 'asia.saEndOfService.reasonHint',
      options: [
        { id: 'contractEnded', label: 'asia.saEndOfService.contractEnded' },
        { id: 'resignation', label: 'field.leavingReason.resignation' },
      ],
      default: 'contractEnded',
    }),
    unpaidDays: UNPAID_DAYS_FIELD,
  }),

  calculateResult(inputs) {
    const service = measurePaidService(inputs);
    if ('fieldId' in service) return service;
    const rows = listAccrualRows(service, data.accrualBrackets, inputs.wage);
    const accrued = sumAmounts(rows);
    const thirdCount =
      inputs.reason === 'resignation' ? countThirdsOnResignation(service) : THIRDS_IN_FULL_AWARD;
    const share = divide(thirdCount, THIRDS_IN_FULL_AWARD);
    const isEligible = thirdCount > 0;

    return {
      headline: {
        label: 'asia.endOfService.title',
        value: isEligible ? asMoney(roundMoney(multiply(accrued, share))) : 'result.notEligible',
        caption: isEligible
          ? asMessage('asia.saEndOfService.share', { rate: asPercent(toPercent(share)) })
          : asMessage('result.serviceTooShort', {
              duration: asCount('common.years', data.resignation.oneThirdFromYears),
            }),
        figures: [{ label: 'result.lengthOfService', value: describeSpan(service.span) }],
      },
      blocks: [
        {
          type: 'breakdown',
          title: 'result.details',
          rows,
          total: { label: 'asia.endOfService.accrued', amount: accrued },
        },
      ],
    };
  },

  assumptions: ['asia.saEndOfService.coverage', 'assumption.statutoryMinimum'],
  sources: [],
  getDataSet: () => data,
});
