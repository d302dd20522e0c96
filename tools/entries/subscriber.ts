import type { ToolEntry } from './entry';

export const SUBSCRIBER_TOOLS: ToolEntry[] = [
  {
    id: 'payslip-check',
    group: 'subscriber',
    category: 'pay',
    textKey: 'proTools.payslipCheck',
    icon: 'reader-outline',
    accent: 'blue',
    usesRateTable: true,
    relatedIds: ['take-home-pay', 'overtime-after-tax'],
    load: () => require('@/tools/subscriber/payslipCheck').default,
  },
  {
    id: 'benefits-finder',
    group: 'subscriber',
    category: 'pay',
    textKey: 'benefits',
    icon: 'heart-outline',
    accent: 'green',
    country: 'US',
    isForResidentsOnly: true,
  },
  {
    id: 'saved-formulas',
    group: 'subscriber',
    category: 'household',
    textKey: 'formulas',
    icon: 'flask-outline',
    accent: 'violet',
  },
];
