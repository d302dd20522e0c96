export const findText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
export const findHeadline = (page) => page.getByTestId('headline').filter({ visible: true });

export async function openTool(app, title) {
  await app.press('calculator.tools');
  await app.pressLabel(title);
}

/** Types into the number field `label` and those after it, with Next between them. */
export async function enterNumbers(app, label, values) {
  await app.page.getByLabel(label, { exact: true }).filter({ visible: true }).first().click();
  for (const [index, value] of values.entries()) {
    if (index > 0) await app.press('common.next');
    if (value) await app.pressKeys(value);
  }
}
