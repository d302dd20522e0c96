import type { ToolEntry } from './entry';

export const SUBSCRIBER_TOOLS: ToolEntry[] = [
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
