import data from '@/data/national/de/commuterAllowance.json';
import { ZERO, add, floor, max, min, multiply, subtract } from '@/lib/decimal';
import { asLiteral, asMessage, asMoney } from '@/lib/quantity';
import { calculateTakeHomePay } from '@/lib/tax';
import { defineTool, integerField, moneyField, numberField, toggleField } from '@/tools/framework';
import {
  calculatePayWithLine,
  createTaxRegionField,
  getLineAmount,
  requireRateTable,
} from '@/tools/national/shared/rateTable';
import { createSumBreakdown } from '@/tools/shared/breakdowns';

const MAX_DAY_COUNT = 366;
const DEDUCTION_LINE_ID = 'employmentDeduction';

export default defineTool({
  getFields: ({ today }) => {
    const daySettings = { max: String(MAX_DAY_COUNT), isHalfWidth: true };
    return {
      distance: numberField({
        label: 'europe.deCommuterAllowance.distance',
        unit: asLiteral('km'),
        max: '1000',
        example: '28',
      }),
      commuteDays: integerField({
        ...daySettings,
        label: 'europe.deCommuterAllowance.commuteDays',
        default: '220',
      }),
      homeDays: integerField({
        ...daySettings,
        label: 'europe.deCommuterAllowance.homeDays',
        isOptional: true,
      }),
      salary: moneyField({ label: 'europe.grossYearlyPay', min: '10000', example: '50000' }),
      usesCar: toggleField({ label: 'europe.deCommuterAllowance.usesCar', default: true }),
      otherExpenses: moneyField({
        label: 'europe.deCommuterAllowance.otherExpenses',
        isOptional: true,
        isAdvanced: true,
      }),
      isSoleEarner: toggleField({
        label: 'europe.deCommuterAllowance.isSoleEarner',
        default: false,
        isAdvanced: true,
      }),
      churchMember: toggleField({
        label: 'tax.option.churchMember',
        default: false,
        isAdvanced: true,
      }),
      state: { ...createTaxRegionField(requireRateTable('DE', today)), isAdvanced: true },
    };
  },

  calculateResult(inputs, { today }) {
    const { commuteDays, homeDays, churchMember } = inputs;
    if (add(commuteDays, homeDays).gt(MAX_DAY_COUNT)) {
      return { fieldId: 'homeDays', message: 'europe.deCommuterAllowance.tooManyDays' };
    }
    const uncapped = multiply(
      multiply(floor(inputs.distance), commuteDays),
      data.amountPerKilometre,
    );
    const allowance = inputs.usesCar ? uncapped : min(uncapped, data.yearlyLimitWithoutCar);
    const { amountPerDay, yearlyLimit } = data.homeOffice;
    const expenses = createSumBreakdown('europe.deCommuterAllowance.workExpenses', [
      { label: 'europe.deCommuterAllowance.title', amount: allowance },
      {
        label: 'europe.deCommuterAllowance.homeOffice',
        amount: min(multiply(homeDays, amountPerDay), yearlyLimit),
      },
      { label: 'europe.deCommuterAllowance.otherExpenses', amount: inputs.otherExpenses },
    ]);

    const table = requireRateTable('DE', today);
    const options = { taxClass: inputs.isSoleEarner ? 'iii' : 'i', churchMember };
    const pay = { grossAnnual: inputs.salary, region: inputs.state, options };
    const standard = calculateTakeHomePay(table, pay);
    const itemised = calculatePayWithLine(table, pay, {
      lineId: DEDUCTION_LINE_ID,
      amount: expenses.total.amount,
    });
    const standardDeduction = getLineAmount(standard, DEDUCTION_LINE_ID);
    const taxSaved = max(ZERO, subtract(standard.incomeTax, itemised.incomeTax));

    return {
      headline: {
        label: 'result.taxSaved',
        value: asMoney(taxSaved),
        caption: asMessage(
          expenses.total.amount.gt(standardDeduction)
            ? 'europe.deCommuterAllowance.aboveStandard'
            : 'europe.deCommuterAllowance.withinStandard',
          { amount: asMoney(standardDeduction, { decimals: 0 }) },
        ),
        figures: [{ label: 'europe.deCommuterAllowance.title', value: asMoney(allowance) }],
      },
      blocks: [
        allowance.lt(uncapped) && {
          type: 'notice',
          tone: 'info',
          text: asMessage('europe.deCommuterAllowance.capped', {
            amount: asMoney(allowance, { decimals: 0 }),
          }),
        },
        expenses.total.amount.gt(allowance) && expenses,
      ],
    };
  },

  assumptions: [
    asMessage('europe.deCommuterAllowance.assumption', {
      amount: asMoney(data.amountPerKilometre),
    }),
  ],
  sources: [],
  getDataSet: () => data,
});
