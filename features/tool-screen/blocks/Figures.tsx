import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, ListCard } from '@/components/Card';
import { Disclosure } from '@/components/Disclosure';
import { SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import type { FiguresBlock } from '@/tools/framework';
import { FigureRow } from './FigureRow';

export function Figures({ block }: { block: FiguresBlock }): ReactNode {
  const { t } = useLocalization();
  const rows = (
    <View>
      {block.figures.map((figure, index) => (
        <FigureRow key={index} figure={figure} />
      ))}
    </View>
  );
  if (block.isCollapsed) {
    return (
      <ListCard>
        <Disclosure title={t(block.title ?? 'result.details')}>{rows}</Disclosure>
      </ListCard>
    );
  }
  return (
    <Card
      title={block.title && t(block.title)}
      style={[styles.card, !block.title && styles.untitledCard]}
    >
      {rows}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  untitledCard: { paddingTop: SPACING.sm },
});
