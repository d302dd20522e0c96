import data from '@/data/national/cn/yearEndBonus.json';
import {
  ZERO,
  add,
  divide,
  min,
  multiply,
  roundMoney,
  subtract,
  sum,
  type Decimal,
} from '@/lib/decimal';
import { asMessage, asMoney } from '@/lib/quantity';
import { sliceByBrackets, sumSlices } from '@/lib/rules/brackets';
import type { Bracket } from '@/lib/rules/rule';
import { defineTool, moneyField, type NoticeBlock } from '@/tools/framework';
import { requireRateTable } from '@/tools/national/shared/rateTable';
import { findLowestIndexes } from '@/tools/shared/costRows';

function getYearlyTax(taxableIncome: Decimal, brackets: readonly Bracket[]): Decimal {
  return roundMoney(sumSlices(sliceByBrackets(taxableIncome, brackets)));
}

/** The top rate applies to the whole bonus, less one month's share of the quick deduction. */
function getSeparateTax(bonus: Decimal, brackets: readonly Bracket[]): Decimal {
  const slices = sliceByBrackets(bonus, brackets);
  const taxAtTopRate = multiply(bonus, slices.at(-1)?.rate ?? ZERO);
  const yearlyQuickDeduction = subtract(taxAtTopRate, sumSlices(slices));
  return roundMoney(subtract(taxAtTopRate, divide(yearlyQuickDeduction, 12)));
}

/** Just above a threshold, separate taxation leaves less than a bonus at the threshold does. */
function createThresholdNotice(
  bonus: Decimal,
  net: Decimal,
  brackets: readonly Bracket[],
): NoticeBlock | false {
  const threshold = sliceByBrackets(bonus, brackets).at(-1)?.from ?? ZERO;
  const extraNet = subtract(subtract(threshold, getSeparateTax(threshold, brackets)), net);
  return (
    extraNet.gt(0) && {
      type: 'notice',
      tone: 'warning',
      text: asMessage('asia.yearEndBonus.aboveThreshold', {
        threshold: asMoney(threshold),
        amount: asMoney(extraNet),
      }),
    }
  );
}

export default defineTool({
  getFields: () => ({
    bonus: moneyField({ label: 'asia.yearEndBonus.bonus', min: '1', example: '60000' }),
    salary: moneyField({ label: 'field.monthlySalary', example: '20000' }),
    contributions: moneyField({
      label: 'asia.yearEndBonus.contributions',
      isOptional: true,
      example: '3500',
    }),
    deductions: moneyField({
      label: 'asia.yearEndBonus.deductions',
      isOptional: true,
      example: '1500',
    }),
  }),

  calculateResult({ bonus, salary, contributions, deductions }, { today }) {
    const { brackets } = requireRateTable('CN', today);
    const monthlyDeductions = sum([data.monthlyBasicDeduction, contributions, deductions]);
    // When negative, the unused deductions reduce a bonus that is combined with salary.
    const taxableSalary = multiply(subtract(salary, monthlyDeductions), 12);
    const separateTax = getSeparateTax(bonus, brackets);
    const combinedTax = subtract(
      getYearlyTax(add(taxableSalary, bonus), brackets),
      getYearlyTax(taxableSalary, brackets),
    );
    const taxes = [separateTax, combinedTax];
    const tax = min(separateTax, combinedTax);
    const net = subtract(bonus, tax);
    const saving = subtract(combinedTax, separateTax);
    const bestIndexes = findLowestIndexes(taxes);

    return {
      headline: {
        label: 'result.afterTax',
        value: asMoney(net),
        caption: saving.isZero()
          ? 'asia.yearEndBonus.sameTax'
          : asMessage(`asia.yearEndBonus.advice.${saving.gt(0) ? 'separate' : 'combined'}`, {
              amount: asMoney(saving.abs()),
            }),
        figures: [{ label: 'result.tax', value: asMoney(tax) }],
      },
      blocks: [
        createThresholdNotice(bonus, net, brackets),
        {
          type: 'comparison',
          title: 'result.comparison',
          columns: ['asia.yearEndBonus.separate', 'asia.yearEndBonus.combined'],
          rows: [
            { label: 'result.tax', values: taxes.map((amount) => asMoney(amount)), bestIndexes },
            {
              label: 'result.afterTax',
              values: taxes.map((amount) => asMoney(subtract(bonus, amount))),
              bestIndexes,
            },
          ],
        },
      ],
    };
  },

  assumptions: ['tax.assumption.ordinaryEmployee', 'asia.yearEndBonus.onceAYear'],
  sources: [],
  getDataSet: () => data,
});
