import data from '@/data/national/br/fgts.json';
import holidayRules from '@/data/national/br/holidayPay.json';
import { add, roundMoney, subtract, sum, toDecimal } from '@/lib/decimal';
import { getMonthlyRate } from '@/lib/finance/compounding';
import { projectSavings } from '@/lib/finance/savings';
import { asDuration, asMessage, asMoney, asPercent } from '@/lib/quantity';
import { sliceByBrackets, sumSlices } from '@/lib/rules/brackets';
import { defineTool, moneyField, percentField } from '@/tools/framework';
import { createMonthlySalaryField, prorate } from '@/tools/national/shared/payslip';
import { createSumBreakdown } from '@/tools/shared/breakdowns';
import { formatElapsedMonths, toMonthlySeries } from '@/tools/shared/charts';
import { createTermFields, toMonthCount } from '@/tools/shared/loanFields';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';

export default defineTool({
  getFields: (context) => ({
    salary: createMonthlySalaryField('4500'),
    ...createTermFields(context, { exampleYears: 5, presetYears: [1, 3, 5, 10] }),
    openingBalance: moneyField({ label: 'field.currentBalance', isOptional: true }),
    yearlyReturn: percentField({
      label: 'field.yearlyReturn',
      hint: asMessage('latinAmerica.brFgts.returnHint', {
        rate: asPercent(data.yearlyInterestPercent),
      }),
      max: '20',
      default: String(data.yearlyInterestPercent),
      isAdvanced: true,
    }),
  }),

  calculateResult(inputs) {
    const { salary, openingBalance } = inputs;
    const monthCount = toMonthCount(inputs);
    const depositPercent = toDecimal(data.depositPercent);
    const monthlyDeposit = getPercentAmount(salary, depositPercent);
    const thirteenthAndHolidayBonus = add(salary, prorate(salary, 1, holidayRules.bonusDivisor));
    const yearEndDeposit = add(
      monthlyDeposit,
      getPercentAmount(thirteenthAndHolidayBonus, depositPercent),
    );
    const deposits = Array.from({ length: monthCount }, (_, index) =>
      index % 12 === 11 ? yearEndDeposit : monthlyDeposit,
    );
    const balances = projectSavings({
      openingBalance,
      rate: getMonthlyRate(inputs.yearlyReturn, 1),
      periodCount: monthCount,
      getDeposit: (month) => deposits[month - 1] ?? monthlyDeposit,
    }).map(({ balance }) => balance);
    const finalBalance = roundMoney(balances.at(-1) ?? openingBalance);
    const paidIn = sum(deposits);
    const interest = subtract(finalBalance, add(openingBalance, paidIn));

    return {
      headline: {
        label: 'result.finalBalance',
        value: asMoney(finalBalance),
        caption: asMessage('result.afterDuration', { duration: asDuration(monthCount) }),
        figures: [
          { label: 'field.monthlyDeposit', value: asMoney(monthlyDeposit) },
          { label: 'result.interest', value: asMoney(interest) },
        ],
      },
      blocks: [
        {
          type: 'figures',
          title: 'latinAmerica.brFgts.access',
          figures: [
            {
              label: 'latinAmerica.brFgts.penalty',
              detail: 'latinAmerica.brFgts.penaltyDetail',
              value: asMoney(getPercentAmount(finalBalance, data.dismissalPenaltyPercent)),
            },
            {
              label: 'latinAmerica.brFgts.birthdayWithdrawal',
              detail: 'latinAmerica.brFgts.birthdayDetail',
              value: asMoney(
                roundMoney(
                  sumSlices(sliceByBrackets(finalBalance, data.birthdayWithdrawalBrackets)),
                ),
              ),
            },
          ],
        },
        createSumBreakdown('result.finalBalance', [
          { label: 'field.currentBalance', amount: openingBalance },
          { label: 'result.paidIn', amount: paidIn },
          { label: 'result.interest', amount: interest },
        ]),
        {
          type: 'chart',
          title: 'result.growth',
          series: [toMonthlySeries('result.balance', balances)],
          formatX: formatElapsedMonths,
        },
      ],
    };
  },

  assumptions: ['latinAmerica.brFgts.assumption', 'latinAmerica.brFgts.penaltyAssumption'],
  sources: [],
  getDataSet: () => data,
});
