import type { ComponentType } from 'react';
import { BenefitsScreen } from '@/features/benefits/BenefitsScreen';
import { FormulasScreen } from '@/features/formulas/FormulasScreen';
import type { Decimal } from '@/lib/decimal';

/** The tools that the generic screen cannot draw, by id. */
export const OWN_SCREENS: Record<string, ComponentType<{ sentValue?: Decimal }>> = {
  'benefits-finder': BenefitsScreen,
  'saved-formulas': FormulasScreen,
};
