import { addMonths, countDays, getCalendarSpan } from '@/lib/dates/calendar';
import { describeSpan } from '@/lib/dates/describe';
import { asCount, asDate, asMessage, asNumber } from '@/lib/quantity';
import { createSpanTotals } from '@/tools/everyday/shared/spanBlocks';
import { dateField, defineTool } from '@/tools/framework';

export default defineTool({
  getFields: ({ today }) => ({
    birthDate: dateField({ label: 'field.dateOfBirth', example: '1990-06-15' }),
    onDate: dateField({ label: 'everydayMeasures.age.onDate', default: today }),
  }),

  calculateResult({ birthDate, onDate }) {
    if (birthDate > onDate) {
      const message = asMessage('everydayMeasures.age.notBornYet', { date: asDate(onDate) });
      return { fieldId: 'birthDate', message };
    }
    const span = getCalendarSpan(birthDate, onDate);
    const getBirthday = (age: number): string => addMonths(birthDate, age * 12);
    const nextBirthday = getBirthday(span.years + 1);
    const isBirthday = span.years > 0 && getBirthday(span.years) === onDate;

    return {
      headline: {
        label: 'field.age',
        value: asCount('common.years', span.years),
        caption: isBirthday ? 'everydayMeasures.age.happyBirthday' : describeSpan(span),
        figures: [
          {
            label: 'everydayMeasures.age.untilBirthday',
            value: asCount('common.days', countDays(onDate, nextBirthday)),
          },
          { label: 'everydayMeasures.age.bornOn', value: asDate(birthDate, 'weekday') },
        ],
      },
      blocks: [
        {
          type: 'figures',
          title: 'everydayMeasures.age.nextBirthday',
          figures: [
            {
              label: 'field.date',
              detail: asDate(nextBirthday, 'weekday'),
              value: asDate(nextBirthday),
            },
            { label: 'field.age', value: asNumber(span.years + 1) },
          ],
        },
        createSpanTotals(birthDate, onDate),
      ],
    };
  },

  assumptions: ['everydayMeasures.age.leapDay', 'everydayMeasures.age.wholeDays'],
  sources: [{ title: 'ISO 8601', url: 'https://www.iso.org/iso-8601-date-and-time-format.html' }],
});
