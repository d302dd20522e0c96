import { addDays, addMonths, countDays, getCalendarSpan } from '@/lib/dates/calendar';
import { describeSpan } from '@/lib/dates/describe';
import {
  WEEKENDS,
  addWorkingDays,
  countWorkingDays,
  getRegionWeekend,
  type Weekend,
} from '@/lib/dates/workingDays';
import { asCount, asDate, asMessage, asNumber } from '@/lib/quantity';
import { createSpanTotals } from '@/tools/everyday/shared/spanBlocks';
import {
  choiceField,
  dateField,
  defineTool,
  integerField,
  toggleField,
  type NumberField,
  type ToolResult,
} from '@/tools/framework';

const MODES = ['difference', 'add', 'subtract'] as const;
const OFFSET_MODES = ['add', 'subtract'];

function createOffsetField(label: string, max: string): NumberField {
  return integerField({
    label,
    max,
    isOptional: true,
    isHalfWidth: true,
    when: { mode: OFFSET_MODES, isWorkingDaysOnly: false },
  });
}

/** With a `weekend`, the headline counts working days only. */
function describeDifference(
  dates: [string, string],
  includesEnd: boolean,
  weekend: Weekend | undefined,
): ToolResult {
  const [start, lastDate] = dates[0] <= dates[1] ? dates : [dates[1], dates[0]];
  const end = includesEnd ? addDays(lastDate, 1) : lastDate;
  const dayCount = countDays(start, end);
  const caption = asMessage('everydayMeasures.fromTo', {
    from: asDate(start),
    to: asDate(lastDate),
  });
  if (weekend) {
    const workingDayCount = countWorkingDays(start, end, weekend);
    return {
      headline: {
        label: 'everydayMeasures.dates.workingDays',
        value: asCount('common.days', workingDayCount),
        caption,
        figures: [
          { label: 'everydayMeasures.dates.calendarDays', value: asNumber(dayCount) },
          {
            label: 'everydayMeasures.dates.weekendDays',
            value: asNumber(dayCount - workingDayCount),
          },
        ],
      },
      blocks: [],
    };
  }
  return {
    headline: {
      label: 'result.difference',
      value: asCount('common.days', dayCount),
      caption,
      figures: [
        { label: 'everydayMeasures.dates.span', value: describeSpan(getCalendarSpan(start, end)) },
      ],
    },
    blocks: [createSpanTotals(start, end)],
  };
}

function describeDate(start: string, date: string): ToolResult {
  return {
    headline: {
      label: 'field.date',
      value: asDate(date),
      caption: asDate(date, 'weekday'),
      figures: [
        {
          label: 'everydayMeasures.dates.calendarDays',
          value: asNumber(Math.abs(countDays(start, date))),
        },
      ],
    },
    blocks: [],
  };
}

export default defineTool({
  getFields: ({ today, region }) => ({
    mode: choiceField({
      label: 'field.mode',
      options: MODES.map((id) => ({ id, label: `everydayMeasures.dates.mode.${id}` })),
      default: 'difference',
    }),
    start: dateField({ label: 'field.startDate', default: today }),
    end: dateField({
      label: 'field.endDate',
      example: addDays(today, 440),
      when: { mode: 'difference' },
    }),
    includesEnd: toggleField({
      label: 'everydayMeasures.dates.includeEnd',
      default: false,
      when: { mode: 'difference' },
    }),
    isWorkingDaysOnly: toggleField({
      label: 'everydayMeasures.dates.workingDaysOnly',
      default: false,
    }),
    weekend: choiceField({
      label: 'everydayMeasures.dates.weekendDays',
      options: WEEKENDS.map((id) => ({ id, label: `everydayMeasures.dates.weekend.${id}` })),
      default: getRegionWeekend(region),
      hasRegionalDefault: true,
      when: { isWorkingDaysOnly: true },
    }),
    days: integerField({
      label: 'measure.unit.day',
      max: '36500',
      isOptional: true,
      presets: ['7', '14', '30', '60', '90'],
      example: '90',
      when: { mode: OFFSET_MODES },
    }),
    weeks: createOffsetField('measure.unit.week', '5200'),
    months: createOffsetField('field.months', '1200'),
    years: createOffsetField('field.years', '100'),
  }),

  calculateResult(inputs) {
    const { mode, start } = inputs;
    const weekend = inputs.isWorkingDaysOnly ? inputs.weekend : undefined;
    if (mode === 'difference') {
      return describeDifference([start, inputs.end], inputs.includesEnd, weekend);
    }
    const direction = mode === 'add' ? 1 : -1;
    const dayCount = direction * (inputs.weeks.toNumber() * 7 + inputs.days.toNumber());
    const monthCount = direction * (inputs.years.toNumber() * 12 + inputs.months.toNumber());
    const date = weekend
      ? addWorkingDays(start, dayCount, weekend)
      : addDays(addMonths(start, monthCount), dayCount);
    return describeDate(start, date);
  },

  assumptions: ['everydayMeasures.dates.monthEnds', 'everydayMeasures.dates.noHolidays'],
  sources: [{ title: 'ISO 8601', url: 'https://www.iso.org/iso-8601-date-and-time-format.html' }],
});
