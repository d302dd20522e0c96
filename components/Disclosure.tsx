import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/tokens';
import { ListRow } from './ListRow';

interface DisclosureProps {
  title: string;
  subtitle?: string;
  isInitiallyOpen?: boolean;
  /** Keeps the content open, for example while it holds an error. */
  isForcedOpen?: boolean;
  children: ReactNode;
}

export function Disclosure({
  title,
  subtitle,
  isInitiallyOpen = false,
  isForcedOpen = false,
  children,
}: DisclosureProps): ReactNode {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (isForcedOpen && !isOpen) setIsOpen(true);
  return (
    <View>
      <ListRow
        title={title}
        subtitle={subtitle}
        label={title}
        aria-expanded={isOpen}
        trailingIcon={isOpen ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md, paddingBottom: SPACING.md } });
