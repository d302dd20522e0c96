import { Decimal, ONE, ZERO } from '@/lib/decimal';
import { evaluateFormula } from '@/lib/expression/formula';
import { sliceByBrackets, sumSlices, type BracketSlice } from './brackets';
import type { Bracket, Rule, Scalar } from './rule';

export interface NamedRule {
  id: string;
  /** A formula; the value is zero while it is false. */
  when?: string;
  value: Rule;
}

export interface ScopeDefinition {
  /** A later rule replaces an earlier one with the same id. */
  rules: readonly NamedRule[];
  amounts: ReadonlyMap<string, Decimal>;
  /** Selected choice per option. In formulas, `option.choice` is 1 when selected and 0 otherwise. */
  choices: ReadonlyMap<string, string>;
  /** The schedule for a rule that has a `base` and no `brackets` of its own. */
  defaultBrackets?: readonly Bracket[];
}

export interface Scope {
  getValue: (name: string) => Decimal;
  /** The bracket slices behind an evaluated rule; empty unless the rule is a schedule. */
  getSlices: (id: string) => BracketSlice[];
  evaluateScalar: (scalar: Scalar) => Decimal;
}

/** Evaluates each rule at most once, when its value is first needed. */
export function createScope(definition: ScopeDefinition): Scope {
  const rules = new Map(definition.rules.map((rule) => [rule.id, rule]));
  const values = new Map(definition.amounts);
  const slicesById = new Map<string, BracketSlice[]>();
  const pendingIds = new Set<string>();

  function getValue(name: string): Decimal {
    const knownValue = values.get(name);
    if (knownValue) return knownValue;
    const rule = rules.get(name);
    if (!rule) return getChoiceFlag(name);
    if (pendingIds.has(name)) throw new Error(`Rule "${name}" depends on itself`);
    pendingIds.add(name);
    const isActive = rule.when === undefined || !evaluateScalar(rule.when).isZero();
    const value = isActive ? evaluateRule(rule.value, name) : ZERO;
    values.set(name, value);
    return value;
  }

  function getChoiceFlag(name: string): Decimal {
    const [optionId = '', choiceId] = name.split('.');
    if (choiceId === undefined || !definition.choices.has(optionId)) {
      throw new Error(`Name "${name}" is not an input, a choice or a rule`);
    }
    return definition.choices.get(optionId) === choiceId ? ONE : ZERO;
  }

  function evaluateScalar(scalar: Scalar): Decimal {
    return typeof scalar === 'number' ? new Decimal(scalar) : evaluateFormula(scalar, getValue);
  }

  function evaluateRule(rule: Rule, id: string): Decimal {
    if (typeof rule !== 'object') return evaluateScalar(rule);
    if ('by' in rule) {
      const choiceId = definition.choices.get(rule.by) ?? '';
      const selectedCase = rule.cases[choiceId] ?? rule.cases.default;
      if (selectedCase === undefined) {
        throw new Error(`Rule "${id}" has no case for ${rule.by} "${choiceId}"`);
      }
      return evaluateRule(selectedCase, id);
    }
    const base = evaluateScalar(rule.base);
    if ('steps' in rule) {
      const step = rule.steps.find(({ upTo }) => upTo === null || base.lte(evaluateScalar(upTo)));
      if (!step) throw new Error(`Rule "${id}" has no step for base ${base.toString()}`);
      return evaluateRule(step.value, id);
    }
    const brackets = rule.brackets ?? definition.defaultBrackets ?? [];
    const slices = sliceByBrackets(base, brackets, evaluateScalar);
    slicesById.set(id, slices);
    return sumSlices(slices);
  }

  return { getValue, getSlices: (id) => slicesById.get(id) ?? [], evaluateScalar };
}
