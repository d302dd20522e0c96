import type { ReactNode } from 'react';
import { Text } from '@/components/Text';
import { useRecord } from '@/context/app';
import { useLocalization } from '@/context/locale';
import { formatMagnitude } from '@/lib/number-format/magnitude';
import { getDisplayedValue, selectLastEntry } from './displayedValue';

/** A large result in lakh and crore, or in 万 and 亿. */
export function MagnitudeHint(): ReactNode {
  const { locale } = useLocalization();
  const inputLine = useRecord('inputLine');
  const lastEntry = useRecord('tape', selectLastEntry);
  const value = getDisplayedValue(inputLine, lastEntry);
  const text = value && formatMagnitude(value, locale);
  if (!text) return null;
  return (
    <Text variant="small" color="onFill" align="center" allowFontScaling={false}>
      {text}
    </Text>
  );
}
