import type { IconName } from '@/constants/icons';
import type { StepId } from './questions';

export const STEP_ICONS: Record<StepId, IconName> = {
  state: 'location-outline',
  household: 'people-outline',
  income: 'wallet-outline',
  expenses: 'home-outline',
  facts: 'person-outline',
};
