import { dequal } from 'dequal';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '@/components/Card';
import { Disclosure } from '@/components/Disclosure';
import { SourceLink } from '@/components/SourceLink';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { asLiteral, type Displayable } from '@/lib/quantity';
import type { Source } from '@/lib/source';

interface ReferencesProps {
  assumptions: readonly Displayable[];
  sources: readonly Source[];
  /** The edition of the bundled figures, where the result uses some. */
  edition?: { period: Displayable; version: string };
}

export function Disclaimer(): ReactNode {
  const { t } = useLocalization();
  return (
    <Text variant="caption" color="muted" align="center" style={styles.disclaimer}>
      {t('tool.disclaimer')}
    </Text>
  );
}

/** Assumptions, sources and the disclaimer. */
export const References = memo(function References({
  assumptions,
  sources,
  edition,
}: ReferencesProps): ReactNode {
  const { t } = useLocalization();
  const editionText =
    edition && t('tool.edition', { year: edition.period, version: asLiteral(edition.version) });
  const uniqueSources = [...new Map(sources.map((source) => [source.url, source])).values()];
  return (
    <>
      <ListCard>
        <Disclosure title={t('tool.assumptions')} subtitle={editionText}>
          {[...new Set(assumptions.map((assumption) => t(assumption)))].map((text) => (
            <Text key={text} variant="caption" color="muted">
              {text}
            </Text>
          ))}
        </Disclosure>
        {uniqueSources.length > 0 && (
          <View style={styles.sources}>
            <Text role="heading" variant="strong">
              {t('tool.sources')}
            </Text>
            {uniqueSources.map((source) => (
              <SourceLink key={source.url} source={source} />
            ))}
          </View>
        )}
      </ListCard>
      <Disclaimer />
    </>
  );
}, dequal);

const styles = StyleSheet.create({
  sources: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  disclaimer: { paddingHorizontal: SPACING.lg },
});
