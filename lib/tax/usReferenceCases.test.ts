import { Decimal, max, multiply, subtract, sum } from '@/lib/decimal';
import { calculateTakeHomePay, loadRateTable } from '@/lib/tax';
import referenceCases from './fixtures/us-pay.json';

const ABSOLUTE_TOLERANCE = 5;
const RELATIVE_TOLERANCE = '0.005';
const FILING_STATUS_IDS = { single: 'single', married_filing_jointly: 'marriedFilingJointly' };

function calculatePay(year, grossAnnual, input) {
  return calculateTakeHomePay(loadRateTable('US', year), {
    ...input,
    grossAnnual: new Decimal(grossAnnual),
  });
}

function sumLines(pay, ...ids) {
  return sum(pay.lines.filter((line) => ids.includes(line.id)).map((line) => line.amount));
}

// A case with `dispute` disagrees with the published law; the field holds the lawful amount.
test.each(referenceCases.map((referenceCase) => ({ localArea: null, ...referenceCase })))(
  '[US] $region $localArea $filingStatus $grossAnnual: each line is within 5 dollars or 0.5%',
  ({ year, grossAnnual, region, localArea, filingStatus, dispute, ...referenceAmounts }) => {
    const expectedAmounts = { ...referenceAmounts, ...dispute };

    const pay = calculatePay(year, grossAnnual, {
      region,
      localArea,
      filingStatus: FILING_STATUS_IDS[filingStatus],
    });

    const actualAmounts = {
      federalIncomeTax: sumLines(pay, 'federalIncomeTax'),
      stateIncomeTax: sumLines(pay, 'stateIncomeTax'),
      socialSecurity: sumLines(pay, 'socialSecurity'),
      medicare: sumLines(pay, 'medicare'),
      statePayrollContributions: subtract(
        pay.socialContributions,
        sumLines(pay, 'socialSecurity', 'medicare'),
      ),
      localTax: pay.localTax,
    };
    const mismatches = Object.entries(actualAmounts).flatMap(([id, actual]) => {
      const expected = expectedAmounts[id] ?? 0;
      const tolerance = max(ABSOLUTE_TOLERANCE, multiply(expected, RELATIVE_TOLERANCE));
      const isMismatch = subtract(actual, expected).abs().gt(tolerance);
      return isMismatch ? [`${id} is ${actual}, expected ${expected}`] : [];
    });
    expect(mismatches).toEqual([]);
  },
);

test('[US] applies a user-entered local rate to wages', () => {
  const pay = calculatePay(2026, 50000, { region: 'OH', options: { localTaxRate: 2 } });

  expect(pay.localTax.toFixed(2)).toBe('1000.00');
});

test('[US] replaces a user-entered local rate with the rate of the chosen area', () => {
  const pay = calculatePay(2026, 50000, {
    region: 'OH',
    localArea: 'Cincinnati',
    options: { localTaxRate: 2 },
  });

  expect(pay.localTax.toFixed(2)).toBe('900.00');
});

test('[US] caps a 401(k) contribution at the annual limit', () => {
  const pay = calculatePay(2027, 300000, { options: { retirementPlanRate: 20 } });

  expect(sumLines(pay, 'retirementPlan').toFixed(2)).toBe('25500.00');
});

test('[US] exempts health premiums but not 401(k) contributions from Social Security', () => {
  const options = { retirementPlanRate: 10, healthPremiums: 2000 };

  const pay = calculatePay(2027, 52000, { options });

  expect(sumLines(pay, 'socialSecurity').toFixed(2)).toBe('3100.00');
});
