import type { LocalTax, RateTable, TaxLine, TaxRegion } from './schema';

export interface LineSelection {
  region?: TaxRegion;
  localTax?: LocalTax;
  isSelfEmployed?: boolean;
  excludesLocalTax?: boolean;
}

/** True when the region levies a local tax itself, or has areas that do. */
export function hasLocalTax(region: TaxRegion): boolean {
  return region.localTaxes !== undefined || region.lines.some(({ kind }) => kind === 'localTax');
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
  const uniqueLines = [...new Map(lines.map((line) => [line.id, line])).values()];
  if (!selection.excludesLocalTax) return uniqueLines;
  // A local tax line stays at zero, because other lines may read it.
  return uniqueLines.map((line) => (line.kind === 'localTax' ? { id: line.id, value: 0 } : line));
}
