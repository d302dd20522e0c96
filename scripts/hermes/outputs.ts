/** What the logic gives for each reference case and each tool's example, as the user would read it. */
import { findBenefits } from '@/lib/benefits';
import { buildHousehold } from '@/lib/benefits/fixtures/findBenefit';
import benefitCases from '@/lib/benefits/fixtures/households.json';
import { Decimal } from '@/lib/decimal';
import { evaluateExpression } from '@/lib/expression';
import expressionCases from '@/lib/expression/fixtures/expressions.json';
import type { Locale } from '@/lib/locale';
import { formatNumber } from '@/lib/number-format';
import { createSearch } from '@/lib/search';
import { calculateTakeHomePay, loadRateTable, type PayInput, type RateTable } from '@/lib/tax';
import { createTranslator } from '@/lib/translator';
import { TRANSLATION_LOADERS } from '@/locales/index.generated';
import { fillExample, runTool } from '@/tools/framework/run';
import { ALL_TOOLS } from '@/tools/registry';

export interface PayCase extends Pick<PayInput, 'region' | 'localArea' | 'options'> {
  country: string;
  taxYear: number;
  grossAnnual: string;
}

type Output = [name: string, output: string];

function listExpressionOutputs(): Output[] {
  return expressionCases.map(({ language, region, input }) => {
    const locale = { language, region, digitStyle: 'native' } as Locale;
    const { value, error } = evaluateExpression(input, locale);
    return [
      `${language}-${region} ${input}`,
      value ? `${value.toString()} ${formatNumber(value, locale)}` : error,
    ];
  });
}

function listPayOutputs(payCases: PayCase[]): Output[] {
  return payCases.map(({ country, taxYear, grossAnnual, region, localArea, options }, index) => {
    const table = loadRateTable(country, taxYear) as RateTable;
    const pay = calculateTakeHomePay(table, {
      grossAnnual: new Decimal(grossAnnual),
      region,
      localArea,
      options,
    });
    return [`pay ${index} ${country}`, pay.netAnnual.toString()];
  });
}

function listBenefitOutputs(): Output[] {
  return benefitCases.cases.map(({ id, household }) => [
    `benefits ${id}`,
    JSON.stringify(findBenefits(buildHousehold(household), benefitCases.date)),
  ]);
}

function listToolOutputs(): Output[] {
  const translate = createTranslator(
    { language: 'hi', region: 'IN', digitStyle: 'native' },
    TRANSLATION_LOADERS.hi(),
  );
  return ALL_TOOLS.flatMap(({ id, country = 'US', load }): Output[] => {
    if (!load) return [];
    const context = { region: country, today: '2027-01-10', isSubscriber: true, entered: {} };
    const { result } = runTool(load(), { ...context, entered: fillExample(load(), context) });
    return [
      [`tool ${id}`, `${result && translate(result.headline.value)} ${JSON.stringify(result)}`],
    ];
  });
}

function listSearchOutputs(): Output[] {
  const search = createSearch(['İndirim', 'Épargne', 'ब्याज', 'வட்டி'], (title) => [title]);
  return ['indirim', 'epargne', 'ब्या', 'வட்'].map((query) => [
    `search ${query}`,
    search(query).join(),
  ]);
}

export function listOutputs(payCases: PayCase[]): Record<string, string> {
  return Object.fromEntries([
    ...listExpressionOutputs(),
    ...listPayOutputs(payCases),
    ...listBenefitOutputs(),
    ...listToolOutputs(),
    ...listSearchOutputs(),
  ]);
}
