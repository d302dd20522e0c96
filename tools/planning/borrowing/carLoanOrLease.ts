import { ZERO, add, multiply, subtract, sum, type Decimal } from '@/lib/decimal';
import { amortizeLoan } from '@/lib/finance/amortization';
import { getMonthlyRate } from '@/lib/finance/compounding';
import { asDuration, asMessage, asMoney } from '@/lib/quantity';
import {
  defineTool,
  integerField,
  moneyField,
  percentField,
  type NumberField,
} from '@/tools/framework';
import { createCostRow } from '@/tools/shared/costRows';

function createMonthsField(label: string, defaultCount: string): NumberField {
  return integerField({
    label,
    unit: 'unit.months',
    min: '1',
    max: '120',
    default: defaultCount,
    isHalfWidth: true,
  });
}

function getVerdictLabel(savingByBuying: Decimal): string {
  if (savingByBuying.isZero()) return 'result.difference';
  return savingByBuying.gt(0)
    ? 'borrowing.carLoanOrLease.buyingSaves'
    : 'borrowing.carLoanOrLease.leasingSaves';
}

export default defineTool({
  getFields: () => ({
    price: moneyField({ label: 'field.purchasePrice', min: '1', example: '35000' }),
    downPayment: moneyField({ label: 'field.downPayment', isOptional: true, example: '5000' }),
    rate: percentField({ label: 'field.yearlyInterestRate', example: '7', isHalfWidth: true }),
    loanMonths: createMonthsField('borrowing.loanTerm', '60'),
    leasePayment: moneyField({
      label: 'borrowing.carLoanOrLease.leasePayment',
      example: '450',
      isHalfWidth: true,
    }),
    leaseMonths: createMonthsField('borrowing.carLoanOrLease.leaseTerm', '36'),
    leaseUpfront: moneyField({
      label: 'borrowing.carLoanOrLease.leaseUpfront',
      hint: 'borrowing.carLoanOrLease.leaseUpfrontHint',
      isOptional: true,
      example: '3000',
    }),
    resaleValue: moneyField({ label: 'borrowing.carLoanOrLease.resaleValue', example: '21000' }),
    leaseEndFees: moneyField({
      label: 'borrowing.carLoanOrLease.leaseEndFees',
      isOptional: true,
      isAdvanced: true,
    }),
  }),

  calculateResult(inputs) {
    const { price, downPayment, leasePayment, leaseUpfront, resaleValue } = inputs;
    if (downPayment.gt(price)) return { fieldId: 'downPayment', message: 'borrowing.abovePrice' };
    const monthCount = inputs.leaseMonths.toNumber();
    const loan = amortizeLoan({
      principal: subtract(price, downPayment),
      monthlyRate: getMonthlyRate(inputs.rate),
      monthCount: inputs.loanMonths.toNumber(),
    });
    const instalments = loan.instalments.slice(0, monthCount);
    const loanPayments = sum(
      instalments.map(({ principal, interest }) => add(principal, interest)),
    );
    const equity = subtract(resaleValue, instalments.at(-1)?.balance ?? ZERO);
    const buyingPaid = add(downPayment, loanPayments);
    const buyingCost = subtract(buyingPaid, equity);
    const leasingCost = sum([
      leaseUpfront,
      multiply(leasePayment, monthCount),
      inputs.leaseEndFees,
    ]);
    const savingByBuying = subtract(leasingCost, buyingCost);
    const duration = asDuration(monthCount);

    return {
      headline: {
        label: getVerdictLabel(savingByBuying),
        value: asMoney(savingByBuying.abs()),
        caption: asMessage('borrowing.carLoanOrLease.caption', { duration }),
        figures: [
          { label: 'borrowing.buy', value: asMoney(buyingCost) },
          { label: 'borrowing.carLoanOrLease.lease', value: asMoney(leasingCost) },
        ],
      },
      blocks: [
        {
          type: 'comparison',
          title: asMessage('result.afterDuration', { duration }),
          columns: ['borrowing.buy', 'borrowing.carLoanOrLease.lease'],
          rows: [
            createCostRow('borrowing.carLoanOrLease.paidUpfront', [downPayment, leaseUpfront]),
            createCostRow('result.monthlyPayment', [loan.payment, leasePayment]),
            { label: 'result.totalPaid', values: [asMoney(buyingPaid), asMoney(leasingCost)] },
            { label: 'borrowing.carLoanOrLease.equity', values: [asMoney(equity), asMoney(0)] },
            createCostRow('result.totalCost', [buyingCost, leasingCost]),
          ],
        },
      ],
    };
  },

  assumptions: [
    'borrowing.carLoanOrLease.samePeriod',
    'borrowing.carLoanOrLease.sameRunningCosts',
    'assumption.fixedRate',
  ],
  sources: [
    {
      title: 'Consumer Financial Protection Bureau',
      url: 'https://www.consumerfinance.gov/ask-cfpb/what-should-i-know-about-leasing-versus-buying-a-car-en-815/',
    },
  ],
});
