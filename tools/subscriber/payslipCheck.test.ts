import { Decimal } from '@/lib/decimal';
import { listRateTables } from '@/lib/tax';
import {
  calculate,
  createToolContext,
  findBlock,
  getFieldErrors,
  getFigure,
} from '@/test-support/tools';
import { fillExample } from '@/tools/framework/run';
import payslipCheck from './payslipCheck';
import { classifyDifference } from './payslipLines';

// Worked by hand for England: 20% and 8% of (36,000 − 12,570), over 12 months.
const PAYSLIP = {
  country: 'GB',
  gross: '3000',
  grouping: 'totals',
  totals_GB_incomeTax: '390.5',
  totals_GB_socialContribution: '156.2',
  net: '2453.3',
};

const checkPayslip = (changes) => calculate(payslipCheck, { ...PAYSLIP, ...changes });
const findRow = (result, label) =>
  findBlock(result, 'comparison').rows.find((row) => row.label === label);

test.each([
  ['500', '500', 'matches'],
  ['501', '500', 'matches'],
  ['501.01', '500', 'smallDifference'],
  ['505', '500', 'smallDifference'],
  ['505.01', '500', 'differs'],
  ['494.99', '500', 'differs'],
  ['20.2', '20', 'matches'],
  ['20.21', '20', 'smallDifference'],
  ['0.5', '0', 'smallDifference'],
  ['5', '0', 'differs'],
])('%s against an estimate of %s is "%s"', (actual, expected, verdict) => {
  expect(classifyDifference(new Decimal(actual), new Decimal(expected))).toBe(verdict);
});

test('a correct payslip has no flagged line', () => {
  expect(checkPayslip().headline.value).toBe('proTools.payslipCheck.noDifference');
});

test('shows an entered line beside its estimate', () => {
  const result = checkPayslip({ totals_GB_incomeTax: '450' });
  expect(getFigure(result, 'tax.line.incomeTax')).toEqual(['450.00', '390.50']);
});

test('flags a line that is over both tolerances', () => {
  const { status } = findRow(checkPayslip({ totals_GB_incomeTax: '450' }), 'tax.line.incomeTax');
  expect(status.text.key).toBe('proTools.payslipCheck.status.differs.above');
});

test('counts a small difference as flagged', () => {
  const { headline } = checkPayslip({ totals_GB_incomeTax: '392.5' });
  expect(headline.value.params.count.value.toNumber()).toBe(1);
});

test('does not judge a line that was left empty', () => {
  const row = findRow(checkPayslip({ totals_GB_incomeTax: '' }), 'tax.line.incomeTax');
  expect(row.status).toBeUndefined();
});

test('flags a line that was entered as zero', () => {
  const row = findRow(checkPayslip({ totals_GB_incomeTax: '0' }), 'tax.line.incomeTax');
  expect(row.status.tone).toBe('error');
});

test('flags tax on pay that is below the tax threshold', () => {
  const result = checkPayslip({ gross: '900', totals_GB_incomeTax: '180' });
  expect(getFigure(result, 'tax.line.incomeTax')).toEqual(['180.00', '0.00']);
});

test('says by how much a payslip does not add up', () => {
  const { text } = findBlock(checkPayslip({ net: '2403.3' }), 'notice');
  expect(text.params.difference.value.toFixed()).toBe('50');
});

test('checks net pay alone while no deduction is entered', () => {
  const { headline } = checkPayslip({ totals_GB_incomeTax: '', totals_GB_socialContribution: '' });
  expect(headline.value).toBe('proTools.payslipCheck.noDifference');
});

test('other deductions and tax-free payments count in the sum and in the estimate', () => {
  const { headline } = checkPayslip({ otherDeductions: '30', otherPayments: '100', net: '2523.3' });
  expect(headline.value).toBe('proTools.payslipCheck.noDifference');
});

describe('with extra payments', () => {
  test('accepts a contribution that the extra payment also bears', () => {
    // INSS by hand: 7.5% of 1,621 and 9% of the other 379.
    const entered = { country: 'BR', gross: '2000', yearlyGross: '26000', net: '1844.31' };
    const result = calculate(payslipCheck, { ...entered, lines_BR_socialSecurity: '155.69' });
    expect(result.headline.value).toBe('proTools.payslipCheck.noDifference');
  });

  test('accepts a contribution that only regular pay bears', () => {
    // Guatemala's IGSS is 4.83% of regular pay, which excludes the monthly incentive bonus of 250.
    const entered = { country: 'GT', gross: '4250', yearlyGross: '59000', net: '4056.8' };
    const result = calculate(payslipCheck, {
      ...entered,
      grouping: 'totals',
      totals_GT_socialContribution: '193.2',
    });
    expect(getFigure(result, 'proTools.contributions')).toEqual(['193.20', '193.20']);
  });

  test('refuses yearly pay that is less than the regular payslips', () => {
    const entered = { country: 'BR', gross: '2000', yearlyGross: '20000', net: '1800' };
    expect(getFieldErrors(payslipCheck, entered)).toEqual({
      yearlyGross: 'proTools.payslipCheck.yearlyGrossTooLow',
    });
  });
});

test('an option that is out of range gives its field error', () => {
  const entered = { gross: '2000', net: '1800', US_children: '-4' };
  expect(getFieldErrors(payslipCheck, entered)).toEqual({ US_children: 'form.error.integerRange' });
});

test('the example adds up in every country', () => {
  const countries = [...new Set(listRateTables().map(({ country }) => country))];
  const unbalancedCountries = countries.filter((region) => {
    const entered = fillExample(payslipCheck, createToolContext({}, { region }));
    return findBlock(calculate(payslipCheck, entered, { region }), 'notice').tone !== 'success';
  });
  expect(unbalancedCountries).toEqual([]);
});
