import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BelowFold } from '@/components/BelowFold';
import { Deferred } from '@/components/Deferred';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { useIsCompact } from '@/components/hooks/useIsCompact';
import { PINNED_RESULT_HEIGHT } from '@/components/ResultCard';
import { Screen } from '@/components/Screen';
import { SPACING } from '@/constants/tokens';
import { CurrencyProvider, useLocalization } from '@/context/locale';
import type { Decimal } from '@/lib/decimal';
import { asMessage, asYear, type Displayable } from '@/lib/quantity';
import { getRegionCurrency } from '@/lib/regions';
import type { DataSet, Figure, ToolDefinition, ToolResult } from '@/tools/framework';
import { listNumberFields } from '@/tools/framework/form';
import { fillExample } from '@/tools/framework/run';
import type { Tool } from '@/tools/registry';
import { FigurePressContext } from './blocks/FigureRow';
import { ResultBlocks } from './blocks/ResultBlocks';
import { FavouriteButton } from './FavouriteButton';
import { FormCard } from './fields/FormCard';
import { FormScrollView } from './fields/FormScrollView';
import { useFormController } from './fields/useFormController';
import { FormActions } from './FormActions';
import { PinnedPairs } from './rates/PinnedPairs';
import { RatesCard } from './rates/RatesCard';
import { References } from './References';
import { RelatedTools } from './RelatedTools';
import { FigureSheet, ResultActions } from './ResultActions';
import { SentValueBar } from './SentValueBar';
import { PinnedHeadline, ToolHeadline } from './ToolHeadline';
import { useToolState, type ToolState } from './useToolState';

interface ToolScreenProps {
  tool: Tool;
  definition: ToolDefinition;
  sentValue?: Decimal;
}

/** From this scroll offset the card's figure is leaving the view, and the pinned line covers it. */
const PIN_OFFSET = 32;

/** A tax year that ends in the next calendar year is named by both: 2026 – 2027. */
function describePeriod({ year, validTo }: DataSet): Displayable {
  const endsInNextYear = validTo?.startsWith(String(year + 1)) && !validTo.endsWith('12-31');
  return endsInNextYear
    ? asMessage('result.range', { from: asYear(year), to: asYear(year + 1) })
    : asYear(year);
}

/** Such as "Not eligible": there is nothing to copy or send. */
function isMessageOnly({ headline, blocks }: ToolResult): boolean {
  return typeof headline.value === 'string' && !blocks.some(Boolean);
}

function ToolBody({
  tool,
  definition,
  sentValue,
  state,
}: ToolScreenProps & { state: ToolState }): ReactNode {
  const { t } = useLocalization();
  const { context, fields, result, exchangeRates, setEntered } = state;
  const { enterCurrencyPair } = definition;
  const form = useFormController(fields, context.entered, setEntered);
  const [isScrolled, setIsScrolled] = useState(false);
  const [pressedFigure, setPressedFigure] = useState<Figure>();
  const isCardCollapsed = useIsCompact() && form.focus !== undefined;
  const headline = result?.headline;
  useAnnouncement(headline && `${t(headline.label)}: ${t(headline.value)}`);

  const dataSet = definition.getDataSet?.(context);
  const isOutdated = dataSet?.validTo !== undefined && dataSet.validTo < context.today;
  const hasAllRates = exchangeRates.pairStates.every(({ rate }) => rate);
  const isUntouched = listNumberFields(fields).every(({ path }) => !context.entered[path]);

  return (
    <FigurePressContext value={setPressedFigure}>
      <View style={styles.body}>
        {(isCardCollapsed || isScrolled) && (
          <View
            aria-hidden={!isCardCollapsed}
            style={[styles.pinned, !isCardCollapsed && styles.floating]}
          >
            <Deferred>
              <PinnedHeadline headline={headline} fields={fields} />
            </Deferred>
          </View>
        )}
        <FormScrollView
          form={form}
          topClearance={isCardCollapsed ? 0 : PINNED_RESULT_HEIGHT}
          onScroll={(offset) => setIsScrolled(offset > PIN_OFFSET)}
        >
          {!isCardCollapsed && (
            <Deferred>
              <ToolHeadline
                headline={headline}
                fields={fields}
                summary={`${tool.textKey}.summary`}
                note={
                  isOutdated
                    ? asMessage('tool.earlierYear', { year: describePeriod(dataSet) })
                    : undefined
                }
                onTryExample={
                  isUntouched ? () => setEntered(fillExample(definition, context)) : undefined
                }
              />
            </Deferred>
          )}
          <Deferred>
            <RatesCard {...exchangeRates} />
            {sentValue && <SentValueBar value={sentValue} form={form} />}
          </Deferred>
          <FormCard form={form} />
          <Deferred>
            <FormActions toolId={tool.id} form={form} />
            {enterCurrencyPair && (
              <PinnedPairs
                currentPair={exchangeRates.pairStates[0]?.pair}
                onSelect={(pair) => setEntered({ ...context.entered, ...enterCurrencyPair(pair) })}
              />
            )}
            <BelowFold>
              {result && <ResultBlocks blocks={result.blocks} />}
              {result && hasAllRates && !isMessageOnly(result) && (
                <ResultActions figure={result.headline} />
              )}
              {result && <RelatedTools tool={tool} />}
              <References
                assumptions={[...definition.assumptions, ...(dataSet?.assumptions ?? [])]}
                sources={[...(dataSet?.sources ?? []), ...definition.sources]}
                edition={dataSet && { period: describePeriod(dataSet), version: dataSet.version }}
              />
            </BelowFold>
          </Deferred>
        </FormScrollView>
      </View>
      <FigureSheet figure={pressedFigure} onClose={() => setPressedFigure(undefined)} />
    </FigurePressContext>
  );
}

/** Holds the tool's state below the frame, so that typing does not re-render the header. */
function ToolContent(props: ToolScreenProps): ReactNode {
  const state = useToolState(props.tool, props.definition);
  const currency =
    props.definition.getCurrency?.(state.context) ?? getRegionCurrency(state.context.region);
  return (
    <CurrencyProvider currency={currency}>
      <ToolBody {...props} state={state} />
    </CurrencyProvider>
  );
}

/** The one screen that draws every tool definition. */
export function ToolScreen(props: ToolScreenProps): ReactNode {
  const { id, textKey } = props.tool;
  const { t } = useLocalization();
  return (
    <Screen title={t(`${textKey}.title`)} action={<FavouriteButton toolId={id} />}>
      <ToolContent {...props} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  pinned: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  floating: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'none' },
});
