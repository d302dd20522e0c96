import type { ReactNode } from 'react';
import { SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { createStyles } from '@/context/theme';
import { IconButton } from '../Button';
import { useHasLargeText } from '../hooks/useFontScale';
import { Icon } from '../Icon';
import { InputBox } from './FieldFrame';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

const MAX_QUERY_LENGTH = 80;

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const hasLargeText = useHasLargeText();
  return (
    <InputBox style={styles.box}>
      <Icon name="search-outline" color="muted" />
      <TextInput
        role="searchbox"
        label={label}
        placeholder={hasLargeText ? t('common.search') : label}
        value={value}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={onChangeText}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          iconColor="muted"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </InputBox>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    minHeight: 46,
    paddingRight: SPACING.xs,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
