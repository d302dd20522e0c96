import { listFormulaVariables } from '@/lib/expression/formula';
import type { Rule } from '@/lib/rules/rule';

/** Lists every name that `rule` can read, with each `by` case as `option.choice`. */
export function listRuleReferences(rule: Rule | null | undefined): string[] {
  if (typeof rule === 'string') return listFormulaVariables(rule);
  if (typeof rule !== 'object' || rule === null) return [];
  if ('by' in rule) {
    return Object.entries(rule.cases).flatMap(([choiceId, value]) => [
      ...(choiceId === 'default' ? [] : [`${rule.by}.${choiceId}`]),
      ...listRuleReferences(value),
    ]);
  }
  const parts =
    'steps' in rule
      ? rule.steps.flatMap((step) => [step.upTo, step.value])
      : (rule.brackets ?? []).flatMap((bracket) => [bracket.upTo, bracket.rate]);
  return [rule.base, ...parts].flatMap(listRuleReferences);
}
