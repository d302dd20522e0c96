/** Replaces the text between the two `<!-- generated:name -->` markers of `page`. */
export function replaceSection(page: string, name: string, content: string): string {
  const marker = `<!-- generated:${name} -->`;
  const parts = page.split(marker);
  if (parts.length !== 3) {
    throw new Error(`Expected 2 "${marker}" markers in page, found ${parts.length - 1}`);
  }
  return [parts[0], `\n\n${content}\n\n`, parts[2]].join(marker);
}

/** Columns are not padded, so that a change to one row leaves the others alone. */
export function renderTable(headings: string[], rows: string[][]): string {
  const lines = [headings, headings.map(() => '---'), ...rows].map(
    (cells) => `| ${cells.join(' | ')} |`,
  );
  return ['<!-- prettier-ignore -->', ...lines].join('\n');
}
