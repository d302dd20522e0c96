import { use, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { GradientCard } from '@/components/Card';
import { PinnedResult, ResultCard } from '@/components/ResultCard';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/tokens';
import { useLocalization } from '@/context/locale';
import { formatMagnitude } from '@/lib/number-format/magnitude';
import { asLiteral, asMessage, getShownValue, type Displayable } from '@/lib/quantity';
import type { Headline } from '@/tools/framework';
import { flattenFields, type FormField } from '@/tools/framework/form';
import { FigurePressContext } from './blocks/FigureRow';
import { describeField } from './fields/fieldNames';

interface HeadlineProps {
  headline: Headline | undefined;
  fields: readonly FormField[];
}

/** What stands between the user and a result: the first invalid field, or the first empty one. */
function getPrompt(fields: readonly FormField[]): Displayable {
  const allFields = flattenFields(fields);
  const invalidField = allFields.find(({ error }) => error);
  if (invalidField)
    return asMessage('tool.checkField', { field: describeField(invalidField, fields) });
  const missingField = allFields.find(({ isMissing }) => isMissing);
  return missingField
    ? asMessage('tool.enterField', { field: describeField(missingField, fields) })
    : 'tool.calculating';
}

export function PinnedHeadline({ headline, fields }: HeadlineProps): ReactNode {
  const { t } = useLocalization();
  return (
    <PinnedResult
      label={t(headline?.label ?? getPrompt(fields))}
      value={headline && t(headline.value)}
    />
  );
}

interface ToolHeadlineProps extends HeadlineProps {
  summary: Displayable;
  /** Said on the card, such as that the figures are from an earlier year. */
  note?: Displayable;
  /** Omitted once the user has entered something that an example would replace. */
  onTryExample?: () => void;
}

export function ToolHeadline({
  headline,
  fields,
  summary,
  note,
  onTryExample,
}: ToolHeadlineProps): ReactNode {
  const { t, locale } = useLocalization();
  const onPress = use(FigurePressContext);
  if (!headline) {
    return (
      <GradientCard style={styles.prompt}>
        <Text variant="label" color="onFill">
          {t(summary)}
        </Text>
        <Text variant="figure" color="onFill">
          {t(getPrompt(fields))}
        </Text>
        {onTryExample && (
          <Button
            variant="onFill"
            icon="sparkles-outline"
            label={t('tool.tryExample')}
            onPress={onTryExample}
            style={styles.example}
          />
        )}
      </GradientCard>
    );
  }
  const value = getShownValue(headline.value);
  const magnitude = value && formatMagnitude(value, locale);
  const captions = [magnitude && asLiteral(magnitude), headline.caption, note].flatMap((text) =>
    text ? [t(text)] : [],
  );
  const figures = headline.figures?.map(({ label, value }) => ({
    label: t(label),
    value: t(value),
  }));
  // The buttons under the result offer the same actions to a screen reader.
  return (
    <Pressable accessible={false} tabIndex={-1} onLongPress={() => onPress(headline)}>
      <ResultCard
        label={t(headline.label)}
        value={t(headline.value)}
        captions={captions}
        figures={figures}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  prompt: { minHeight: 132, justifyContent: 'center', gap: SPACING.xs, padding: SPACING.lg + 2 },
  example: { alignSelf: 'flex-start', marginLeft: -SPACING.sm, marginBottom: -SPACING.md },
});
