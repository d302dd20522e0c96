import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocalization } from '@/context/locale';
import { asDate } from '@/lib/quantity';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { CalendarSheet, type CalendarSheetProps } from './CalendarSheet';
import { FieldFrame, InputBox, type FieldFrameProps } from './FieldFrame';

type DateFieldProps = FieldFrameProps & Omit<CalendarSheetProps, 'title' | 'onClose'>;

export function DateField({ label, hint, error, ...calendarProps }: DateFieldProps): ReactNode {
  const { t } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  const { date } = calendarProps;
  const text = t(date === '' ? 'form.chooseDate' : asDate(date));
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable label={label} aria-valuetext={text} onPress={() => setIsOpen(true)}>
        <InputBox isFocused={isOpen} isInvalid={error !== undefined}>
          <Text variant="strong" color={date === '' ? 'muted' : 'text'} style={styles.text}>
            {text}
          </Text>
          <Icon name="calendar-outline" color="accent" />
        </InputBox>
      </Touchable>
      {isOpen && (
        <CalendarSheet {...calendarProps} title={label} onClose={() => setIsOpen(false)} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
