/** Compares an account taxed on withdrawal with one funded from taxed pay, at equal cost. */
import {
  ZERO,
  divide,
  fromPercent,
  multiply,
  roundMoney,
  subtract,
  toPercent,
  type Decimal,
} from '@/lib/decimal';
import { getFutureValue } from '@/lib/finance/annuity';
import { asMessage, asMoney, asPercent, type Displayable } from '@/lib/quantity';
import type { ComparisonRow, ToolResult } from '@/tools/framework';

interface AccountComparison {
  /** The tax-deferred account, then the tax-free one. */
  names: [Displayable, Displayable];
  /** Paid into the tax-deferred account each year, before tax. */
  contribution: Decimal;
  taxSaved: Decimal;
  /** A fraction. */
  withdrawalTaxRate: Decimal;
  yearlyReturnPercent: Decimal;
  yearCount: Decimal;
}

function createRow(label: Displayable, amounts: Decimal[]): ComparisonRow {
  return { label, values: amounts.map((amount) => asMoney(amount)) };
}

export function compareAccounts(comparison: AccountComparison): ToolResult {
  const { names, contribution, taxSaved, withdrawalTaxRate } = comparison;
  const project = (deposit: Decimal): Decimal =>
    roundMoney(
      getFutureValue(deposit, fromPercent(comparison.yearlyReturnPercent), comparison.yearCount),
    );
  const netCost = subtract(contribution, taxSaved);
  const deferredBalance = project(contribution);
  const taxFreeBalance = project(netCost);
  const withdrawalTax = roundMoney(multiply(deferredBalance, withdrawalTaxRate));
  const deferredAfterTax = subtract(deferredBalance, withdrawalTax);
  const advantage = subtract(deferredAfterTax, taxFreeBalance);
  const bestIndex = advantage.gt(0) ? 0 : 1;
  // Rounding to cents can separate accounts whose tax rates are equal.
  const isTie = advantage.abs().lt(1);
  const rateNow = asPercent(toPercent(divide(taxSaved, contribution)), 1);

  return {
    headline: {
      label: 'anglosphere.accounts.betterChoice',
      value: isTie ? 'result.same' : names[bestIndex],
      caption: isTie
        ? undefined
        : asMessage('anglosphere.accounts.advantage', { amount: asMoney(advantage.abs()) }),
      figures: [
        { label: 'anglosphere.accounts.rateNow', value: rateNow },
        {
          label: 'anglosphere.accounts.rateLater',
          value: asPercent(toPercent(withdrawalTaxRate), 1),
        },
      ],
    },
    blocks: [
      {
        type: 'comparison',
        title: 'result.comparison',
        columns: names,
        rows: [
          createRow('field.yearlyDeposit', [contribution, netCost]),
          createRow('result.taxSaved', [taxSaved, ZERO]),
          createRow('result.finalBalance', [deferredBalance, taxFreeBalance]),
          createRow('anglosphere.accounts.withdrawalTax', [withdrawalTax, ZERO]),
          {
            ...createRow('result.afterTax', [deferredAfterTax, taxFreeBalance]),
            bestIndexes: isTie ? [0, 1] : [bestIndex],
          },
        ],
      },
      {
        type: 'notice',
        tone: 'info',
        text: asMessage('anglosphere.accounts.breakEven', { rate: rateNow, account: names[0] }),
      },
    ],
  };
}
