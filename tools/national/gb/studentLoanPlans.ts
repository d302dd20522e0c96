import data from '@/data/national/gb/studentLoan.json';
import { asLiteral } from '@/lib/quantity';
import type { PayInput } from '@/lib/tax';
import type { ChoiceOption } from '@/tools/framework';

export type PlanId = keyof typeof data.plans;

export function listPlanOptions(): ChoiceOption<PlanId>[] {
  return Object.entries(data.plans).map(([id, { name }]) => ({
    id: id as PlanId,
    label: asLiteral(name),
  }));
}

export function toTableOptions(planId: PlanId | 'none'): PayInput['options'] {
  return planId === 'postgraduate' ? { postgraduateLoan: true } : { studentLoan: planId };
}
