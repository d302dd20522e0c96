import type { LocalTax, RateTable, TaxLine, TaxRegion } from './schema';

export interface LineSelection {
  region?: TaxRegion;
  localTax?: LocalTax;
  isSelfEmployed?: boolean;
}

function listLocalTaxLines({ rate, base = 'gross', lines = [], name }: LocalTax): TaxLine[] {
  if (rate === undefined) return lines;
  const value = { base, brackets: [{ upTo: null, rate }] };
  return [
    ...lines,
    { id: 'localAreaTax', kind: 'localTax', label: 'tax.line.localTax', name, value },
  ];
}

/**
 * Lists the lines that apply, in display order. The region's, the local area's and then the
 * self-employment lines replace earlier lines with the same id in place, and add their others.
 */
export function listLines(table: RateTable, selection: LineSelection): TaxLine[] {
  const contributionLines = table.contributions.map(({ rate, cap, ...line }): TaxLine => ({
    ...line,
    kind: 'socialContribution',
    value: { base: 'gross', brackets: [{ upTo: cap, rate }] },
  }));
  const lines = [
    ...contributionLines,
    ...table.lines,
    ...(selection.region?.lines ?? []),
    ...(selection.localTax ? listLocalTaxLines(selection.localTax) : []),
    ...((selection.isSelfEmployed && table.selfEmployment?.lines) || []),
  ];
  return [...new Map(lines.map((line) => [line.id, line])).values()];
}
