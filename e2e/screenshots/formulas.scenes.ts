import { SALE_FORMULA, createFormula } from '@/test-support/formulas';
import { asLiteral } from '@/lib/quantity';
import { createToolInputs } from '@/test-support/records';
import { defineScene } from '../support/scenes';

const fakes = { billing: 'subscribed' };
const formulas = [
  SALE_FORMULA,
  createFormula('Paint needed', 'width*height*coats/coverage', [
    'width',
    'height',
    'coats',
    'coverage',
  ]),
  createFormula('Resistors in parallel', 'R*r/(R+r)', ['R', 'r']),
  createFormula('Commission after the first ten thousand', 'rate% of (sales-10000)+base_salary', [
    'rate',
    'sales',
    'base_salary',
  ]),
];
const toolInputs = [
  ...createToolInputs('formula:sale', { 'variable:price': '80', 'variable:disc': '25' }),
  ...createToolInputs('formula:resistors-in-parallel', { 'variable:R': '0', 'variable:r': '0' }),
];
const records = { formulas, toolInputs };
const list = { url: '/tools/saved-formulas', records, fakes };
const editor = { url: '/formulas/editor', fakes };
const typeFormula = (app, text) => app.findControl(app.t('formulas.expression')).fill(text);

defineScene('formulas-empty', { url: list.url, fakes });
defineScene('formulas-list', list);
defineScene('formulas-read-only', { url: list.url, records });
defineScene('formulas-actions', {
  ...list,
  prepare: (app) => app.press('formulas.actionsFor', { name: asLiteral('Sale') }),
});
defineScene('formulas-deleted', {
  ...list,
  async prepare(app) {
    await app.press('formulas.actionsFor', { name: asLiteral('Sale') });
    await app.press('common.delete');
  },
});
defineScene('formulas-new', editor);
defineScene('formulas-edit', { url: '/formulas/editor?id=sale', records, fakes });
defineScene('formulas-invalid', {
  ...editor,
  async prepare(app) {
    await typeFormula(app, 'price*(1-/disc)');
    await app.press('common.save');
  },
});
defineScene('formulas-result', { url: '/formulas/sale', records, fakes });
defineScene('formulas-sent-value', {
  url: '/formulas/paint-needed?value=4.2',
  records,
  fakes,
  prepare: (app) => app.pressLabel('height'),
});
defineScene('formulas-no-result', { url: '/formulas/resistors-in-parallel', records, fakes });
