import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING, TOUCH_TARGET } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { useTheme } from '@/context/theme';
import { asLiteral } from '@/lib/quantity';
import { Button, IconButton } from '../Button';
import { Icon } from '../Icon';
import { OptionSheet, type Option } from '../sheets/OptionSheet';
import { Sheet } from '../sheets/Sheet';
import { Text, getTextStyle } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, InputBox, type FieldFrameProps } from './FieldFrame';

interface SelectProps {
  label: string;
  options: readonly Option[];
  selectedId: string;
  onSelect: (id: string) => void;
}

/** The selected option, which opens the platform's picker: a wheel on iOS, a dialog on Android. */
export function Select({
  label,
  options,
  selectedId,
  onSelect,
  isMuted,
  style,
}: SelectProps & { isMuted?: boolean; style?: StyleProp<ViewStyle> }): ReactNode {
  const { t, locale } = useLocalization();
  const { colors } = useTheme();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const selectedLabel = options.find(({ id }) => id === selectedId)?.label ?? '';
  const pickerProps = {
    accessibilityLabel: label,
    selectedValue: selectedId,
    onValueChange: (id: string) => onSelect(id),
    children: options.map((option) => (
      <Picker.Item key={option.id} value={option.id} label={option.label} />
    )),
  };
  const value = (
    <View aria-hidden style={styles.value}>
      <Text
        variant={isMuted ? 'control' : 'strong'}
        color={isMuted ? 'muted' : 'text'}
        style={styles.valueText}
      >
        {selectedLabel}
      </Text>
      <Icon name="chevron-down" size="sm" color="muted" />
    </View>
  );

  // Android's picker draws its own closed state, so it lies unseen over the themed one.
  if (Platform.OS !== 'ios') {
    return (
      <View style={style}>
        {value}
        <Picker {...pickerProps} prompt={label} style={styles.unseenPicker} />
      </View>
    );
  }
  const closeWheel = (): void => setIsWheelOpen(false);
  return (
    <View style={style}>
      <Touchable
        role="combobox"
        label={label}
        aria-valuetext={selectedLabel}
        onPress={() => setIsWheelOpen(true)}
      >
        {value}
      </Touchable>
      {isWheelOpen && (
        <Sheet isDraggable={false} title={label} onClose={closeWheel}>
          <Picker
            {...pickerProps}
            numberOfLines={2}
            itemStyle={{ ...getTextStyle('title', locale.language), color: colors.text }}
          />
          <Button label={t('common.done')} onPress={closeWheel} />
        </Sheet>
      )}
    </View>
  );
}

export function SelectField({
  hint,
  error,
  isSearchable,
  ...props
}: SelectProps & FieldFrameProps & { isSearchable?: boolean }): ReactNode {
  const { t } = useLocalization();
  const [isSearching, setIsSearching] = useState(false);
  const { label, ...listProps } = props;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <InputBox isInvalid={error !== undefined} style={isSearchable && styles.searchableBox}>
        <Select {...props} style={styles.select} />
        {isSearchable && (
          <IconButton
            variant="plain"
            icon="search-outline"
            label={t('common.searchIn', { name: asLiteral(label) })}
            onPress={() => setIsSearching(true)}
          />
        )}
      </InputBox>
      {isSearching && (
        <OptionSheet
          isSearchable
          title={label}
          {...listProps}
          onClose={() => setIsSearching(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  valueText: { flexShrink: 1 },
  // Android's screen reader skips a view whose opacity is exactly zero.
  unseenPicker: { position: 'absolute', inset: 0, width: '100%', height: '100%', opacity: 0.01 },
  select: { flex: 1 },
  searchableBox: { paddingRight: 2, gap: SPACING.xs },
});
