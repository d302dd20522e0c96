/** What the two tools that measure a past return share. */
import type { Decimal } from '@/lib/decimal';
import { asMoney } from '@/lib/quantity';
import type { Source } from '@/lib/source';
import type { Figure, NoticeBlock } from '@/tools/framework';

export const RETURN_SOURCES: Source[] = [
  {
    title: 'CFA Institute: GIPS Standards Handbook',
    url: 'https://www.gipsstandards.org/standards/gips-standards-for-firms/gips-standards-handbook-for-firms/',
  },
];

export const SHORT_PERIOD_NOTICE: NoticeBlock = {
  type: 'notice',
  tone: 'info',
  text: 'planning.returns.shortPeriod',
};

export function createGainFigure(gain: Decimal): Figure {
  return {
    label: gain.lt(0) ? 'result.loss' : 'result.gain',
    value: asMoney(gain.abs()),
  };
}
