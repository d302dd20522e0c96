import { createToolInputs } from '@/test-support/records';
import { defineScene } from '../support/scenes';

/** With `textKey`, the scene is scrolled to that text. */
function defineToolScene(name, toolId, fields, textKey) {
  defineScene(`pro-tool-${name}`, {
    url: `/tools/${toolId}`,
    fakes: { billing: 'subscribed' },
    records: { toolInputs: createToolInputs(toolId, fields) },
    async prepare(app) {
      if (!textKey) return;
      const text = app.page.getByText(app.t(textKey), { exact: true }).last();
      await text.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    },
  });
}

const payslip = {
  country: 'GB',
  gross: '3000',
  grouping: 'totals',
  totals_GB_incomeTax: '450',
  net: '2393.8',
};
defineToolScene('payslip-empty', 'payslip-check', {});
defineToolScene('payslip-unbalanced', 'payslip-check', payslip, 'proTools.payslipCheck.lineByLine');

const smallProfit = { country: 'PL', revenue: '9000' };
defineToolScene('freelance-shortfall', 'freelance-tax', smallProfit);
defineToolScene(
  'freelance-shortfall-notice',
  'freelance-tax',
  smallProfit,
  'proTools.freelanceTax.shortfall',
);
defineToolScene('freelance-above-limit', 'freelance-tax', { country: 'FR', revenue: '90000' });
defineToolScene(
  'freelance-no-rules',
  'freelance-tax',
  { country: 'IE', revenue: '40000', contributionRate: '4' },
  'proTools.freelanceTax.noRules',
);

defineToolScene('local-none', 'local-tax', { country: 'NZ' });
defineToolScene(
  'local-regions',
  'local-tax',
  { country: 'CH', salary: '100000', 'places.0.region': 'GE', 'places.1.region': 'ZG' },
  'proTools.localTax.noAreas',
);

const offers = {
  offers: '4',
  'offers.0.name': 'Northwind Logistics',
  'offers.0.salary': '120000',
  'offers.1.country': 'CA',
  'offers.1.salary': '150000',
  'offers.2.salary': '110000',
  'offers.2.bonus': '15000',
  'offers.3.salary': '105000',
  'offers.3.benefits': '9000',
};
defineToolScene('offers-no-rate', 'offer-comparison', offers);
defineToolScene(
  'offers-typed-rate',
  'offer-comparison',
  { ...offers, rate_CAD_USD: '0.73' },
  'proTools.offerComparison.netValue',
);
