/** Formulas in data files: canonical numbers, ASCII names, comparisons and functions. */
import type { Decimal } from '@/lib/decimal';
import { evaluateTree, type VariableResolver } from './evaluator';
import { parseTokens, type SyntaxNode } from './parser';
import type { Token, TokenType } from './tokens';

const TOKEN_PATTERN = /(\d+(?:\.\d+)?)|([A-Za-z][\w.]*)|([<>]=?|[=!]=)|([-+*/^%(),])|\S/g;

/** Formulas come only from bundled data, so the cache is bounded. */
const treeCache = new Map<string, SyntaxNode>();

function getTokenType([, numeral, name, comparison, symbol]: RegExpMatchArray): TokenType {
  if (numeral) return 'number';
  if (name) return 'name';
  if (comparison) return 'comparison';
  return (symbol as TokenType | undefined) ?? 'unknown';
}

function tokenizeFormula(formula: string): Token[] {
  return [...formula.matchAll(TOKEN_PATTERN)].map((match) => ({
    type: getTokenType(match),
    text: match[0],
    position: match.index,
  }));
}

function parseFormula(formula: string): SyntaxNode {
  let tree = treeCache.get(formula);
  if (!tree) {
    tree = parseTokens(tokenizeFormula(formula), formula.length, true);
    treeCache.set(formula, tree);
  }
  return tree;
}

/** Throws on any error, since a bundled formula that fails is a defect. */
export function evaluateFormula(formula: string, resolveVariable: VariableResolver): Decimal {
  try {
    return evaluateTree(parseFormula(formula), resolveVariable);
  } catch (cause) {
    throw new Error(`Formula "${formula}" failed: ${(cause as Error).message}`, { cause });
  }
}

/** Lists the variable names in `formula`, including those in branches that may never run. */
export function listFormulaVariables(formula: string): string[] {
  parseFormula(formula);
  return tokenizeFormula(formula)
    .filter((token, index, tokens) => token.type === 'name' && tokens[index + 1]?.type !== '(')
    .map((token) => token.text);
}
