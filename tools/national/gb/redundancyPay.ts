import data from '@/data/national/gb/redundancyPay.json';
import { min, multiply, roundMoney, sum } from '@/lib/decimal';
import { asCount, asMessage, asMoney, asNumber } from '@/lib/quantity';
import { requireStep } from '@/lib/rules/steps';
import { defineTool, integerField, moneyField, toggleField } from '@/tools/framework';

const MIN_PLAUSIBLE_STARTING_AGE = 14;

export default defineTool({
  getFields: () => ({
    weeklyPay: moneyField({ label: 'anglosphere.redundancyPay.weeklyPay', example: '650' }),
    age: integerField({
      label: 'field.age',
      min: '16',
      max: '100',
      example: '45',
      isHalfWidth: true,
    }),
    serviceYears: integerField({
      label: 'field.yearsOfService',
      max: '70',
      example: '10',
      isHalfWidth: true,
    }),
    isInNorthernIreland: toggleField({
      label: 'anglosphere.redundancyPay.northernIreland',
      default: false,
    }),
  }),

  calculateResult({ weeklyPay, isInNorthernIreland, ...inputs }) {
    const age = inputs.age.toNumber();
    const serviceYears = inputs.serviceYears.toNumber();
    const label = 'anglosphere.redundancyPay.result';
    if (age - serviceYears < MIN_PLAUSIBLE_STARTING_AGE) {
      return { fieldId: 'serviceYears', message: 'anglosphere.redundancyPay.serviceTooLong' };
    }
    if (serviceYears < data.minServiceYears) {
      const duration = asCount('common.years', data.minServiceYears);
      const caption = asMessage('result.serviceTooShort', { duration });
      return { headline: { label, value: 'result.notEligible', caption }, blocks: [] };
    }

    const maxWeeklyPay =
      data.maxWeeklyPay[isInNorthernIreland ? 'northernIreland' : 'greatBritain'];
    const countedPay = min(weeklyPay, maxWeeklyPay);
    // Years count back from the dismissal, each at the age at which it began.
    const countedYears = Array.from(
      { length: Math.min(serviceYears, data.maxServiceYears) },
      (_, index) => requireStep(data.ageBands, 'fromAge', age - 1 - index),
    );
    const weekCount = sum(countedYears.map(({ weeksPerYear }) => weeksPerYear));
    const bandFigures = [...new Set(countedYears)].map((band) => {
      const yearCount = countedYears.filter((year) => year === band).length;
      return {
        label: asCount('common.years', yearCount),
        detail: asMessage('anglosphere.redundancyPay.weeksPerYear', {
          weeks: asNumber(band.weeksPerYear),
        }),
        value: asCount('common.weeks', multiply(yearCount, band.weeksPerYear)),
      };
    });

    return {
      headline: {
        label,
        value: asMoney(roundMoney(multiply(countedPay, weekCount))),
        caption: asMessage('anglosphere.redundancyPay.taxFree', {
          limit: asMoney(data.taxFreeAmount, { decimals: 0 }),
        }),
        figures: [
          { label: 'anglosphere.redundancyPay.weekCount', value: asNumber(weekCount) },
          { label: 'anglosphere.redundancyPay.countedPay', value: asMoney(countedPay) },
        ],
      },
      blocks: [
        weeklyPay.gt(maxWeeklyPay) && {
          type: 'notice',
          tone: 'info',
          text: asMessage('anglosphere.redundancyPay.payCapped', {
            limit: asMoney(maxWeeklyPay, { decimals: 0 }),
          }),
        },
        { type: 'figures', title: 'field.yearsOfService', figures: bandFigures },
      ],
    };
  },

  assumptions: [
    'assumption.statutoryMinimum',
    asMessage('anglosphere.redundancyPay.assumption', {
      duration: asCount('common.years', data.maxServiceYears),
    }),
  ],
  sources: [],
  getDataSet: () => data,
});
