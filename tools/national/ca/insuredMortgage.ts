import data from '@/data/national/ca/insuredMortgage.json';
import {
  ZERO,
  add,
  divide,
  max,
  multiply,
  roundMoney,
  subtract,
  toPercent,
  type Decimal,
} from '@/lib/decimal';
import { amortizeLoan } from '@/lib/finance/amortization';
import { getPayment } from '@/lib/finance/annuity';
import { getMonthlyRate } from '@/lib/finance/compounding';
import { asCount, asMessage, asMoney, asPercent } from '@/lib/quantity';
import { sliceByBrackets, sumSlices } from '@/lib/rules/brackets';
import { defineTool, integerField, moneyField, percentField, toggleField } from '@/tools/framework';
import { createTaxRegionField, requireRateTable } from '@/tools/national/shared/rateTable';
import { formatElapsedMonths } from '@/tools/shared/charts';
import { createLoanSchedule, toBalanceSeries } from '@/tools/shared/loanBlocks';
import { createPortionUnitField, getPortionAmount } from '@/tools/shared/percentOrAmount';

const PREMIUM_TAX_RATES: Record<string, number> = data.premiumTaxRates;

function getUninsuredDownPayment(price: Decimal): Decimal {
  return roundMoney(multiply(price, data.uninsuredDownPaymentRate));
}

function getMinDownPayment(price: Decimal): Decimal {
  return price.gte(data.uninsurableFromPrice)
    ? getUninsuredDownPayment(price)
    : roundMoney(sumSlices(sliceByBrackets(price, data.minDownPayment)));
}

function getPremiumRate(price: Decimal, downPayment: Decimal, years: Decimal): Decimal {
  // Compared in cents, so that a down payment entered as a percentage reaches its own tier.
  const tier = data.premiums.find(({ maxLoanToValue }) =>
    downPayment.gte(roundMoney(multiply(price, subtract(1, maxLoanToValue)))),
  );
  if (!tier)
    throw new RangeError(`downPayment ${downPayment.toFixed()} is below every premium tier`);
  return add(tier.rate, years.gt(data.standardYears) ? data.extendedSurchargeRate : 0);
}

export default defineTool({
  getFields: ({ today, entered }) => ({
    price: moneyField({ label: 'field.homePrice', min: '1000', example: '600000' }),
    downPayment:
      entered.downPaymentUnit === 'amount'
        ? moneyField({ label: 'field.downPayment', example: '60000' })
        : percentField({
            label: 'field.downPayment',
            default: '10',
            presets: ['5', '10', '15', '20'],
          }),
    downPaymentUnit: createPortionUnitField({ unitOf: 'downPayment', resets: ['downPayment'] }),
    rate: percentField({
      label: 'field.yearlyInterestRate',
      max: '30',
      example: '4.5',
      isHalfWidth: true,
    }),
    years: integerField({
      label: 'anglosphere.insuredMortgage.amortization',
      unit: 'unit.years',
      min: '1',
      max: String(data.extendedYears),
      default: String(data.standardYears),
      isHalfWidth: true,
    }),
    region: createTaxRegionField(requireRateTable('CA', today)),
    isFirstOrNewHome: toggleField({
      label: 'anglosphere.insuredMortgage.firstOrNewHome',
      default: false,
    }),
  }),

  calculateResult({ price, rate, years, region, isFirstOrNewHome, ...inputs }) {
    const downPayment = getPortionAmount(price, inputs.downPayment, inputs.downPaymentUnit);
    const minDownPayment = getMinDownPayment(price);
    const isInsured = downPayment.lt(getUninsuredDownPayment(price));
    if (downPayment.gte(price))
      return { fieldId: 'downPayment', message: 'field.error.downPaymentTooHigh' };
    if (downPayment.lt(minDownPayment)) {
      const params = { amount: asMoney(minDownPayment) };
      return {
        fieldId: 'downPayment',
        message: asMessage('anglosphere.insuredMortgage.minDownPayment', params),
      };
    }
    if (isInsured && years.gt(data.standardYears) && !isFirstOrNewHome) {
      const params = { duration: asCount('common.years', data.standardYears) };
      return {
        fieldId: 'years',
        message: asMessage('anglosphere.insuredMortgage.tooLong', params),
      };
    }

    const loan = subtract(price, downPayment);
    const premiumRate = isInsured ? getPremiumRate(price, downPayment, years) : ZERO;
    const premium = roundMoney(multiply(loan, premiumRate));
    const premiumTax = roundMoney(multiply(premium, PREMIUM_TAX_RATES[region] ?? 0));
    const principal = add(loan, premium);
    const monthCount = years.toNumber() * 12;
    const monthlyRate = getMonthlyRate(rate, data.compoundingCount);
    const { payment, instalments, totalInterest } = amortizeLoan({
      principal,
      monthlyRate,
      monthCount,
    });
    const stressPercent = max(add(rate, data.stressTest.marginPercent), data.stressTest.minPercent);
    const stressPayment = getPayment(
      principal,
      getMonthlyRate(stressPercent, data.compoundingCount),
      monthCount,
    );
    const premiumLabel = 'anglosphere.insuredMortgage.premium';

    return {
      headline: {
        label: 'result.monthlyPayment',
        value: asMoney(payment),
        caption: isInsured
          ? asMessage('anglosphere.insuredMortgage.insured', {
              rate: asPercent(toPercent(premiumRate)),
            })
          : 'anglosphere.insuredMortgage.uninsured',
        figures: [
          { label: premiumLabel, value: asMoney(premium) },
          { label: 'field.loanAmount', value: asMoney(principal) },
        ],
      },
      blocks: [
        {
          type: 'figures',
          title: 'result.details',
          figures: [
            {
              label: 'field.downPayment',
              detail: asPercent(toPercent(divide(downPayment, price))),
              value: asMoney(downPayment),
            },
            {
              label: 'anglosphere.insuredMortgage.premiumTax',
              detail: 'anglosphere.insuredMortgage.paidAtClosing',
              value: asMoney(premiumTax),
            },
            {
              label: 'anglosphere.insuredMortgage.stressPayment',
              detail: asPercent(stressPercent),
              value: asMoney(stressPayment),
            },
          ],
        },
        {
          type: 'breakdown',
          title: 'result.whereItGoes',
          rows: [
            { label: 'result.principal', amount: loan },
            { label: premiumLabel, amount: premium },
            { label: 'result.interest', amount: totalInterest },
          ],
          total: { label: 'result.totalPaid', amount: add(principal, totalInterest) },
        },
        {
          type: 'chart',
          title: 'result.balance',
          series: [toBalanceSeries('result.balance', principal, instalments)],
          formatX: formatElapsedMonths,
        },
        createLoanSchedule(instalments),
      ],
    };
  },

  assumptions: [
    'anglosphere.insuredMortgage.rateAssumption',
    'anglosphere.insuredMortgage.homeAssumption',
  ],
  sources: [],
  getDataSet: () => data,
});
