import { add, multiply, subtract, toPercent, type Decimal } from '@/lib/decimal';
import { asCount, asMessage, asMoney, asPercent, type Displayable } from '@/lib/quantity';
import type { ComparisonRow, Headline, NoticeBlock, Tone } from '@/tools/framework';
import { defineRateTableTool } from '@/tools/shared/payTool';
import {
  createPayslipFields,
  readExpectedLines,
  readPeriod,
  subtractLines,
  type PayslipInputs,
} from './payslipFields';
import {
  ABSOLUTE_TOLERANCE,
  RELATIVE_TOLERANCE,
  classifyDifference,
  getNearestEstimate,
  type Verdict,
} from './payslipLines';

const VERDICT_TONES: Record<Verdict, Tone> = {
  matches: 'success',
  smallDifference: 'warning',
  differs: 'error',
};

interface CheckedLine {
  label: Displayable;
  actual: Decimal;
  estimate: Decimal;
  /** Undefined for a line that was left empty. */
  verdict?: Verdict;
}

function describeVerdict({ actual, estimate }: CheckedLine, verdict: Verdict): Displayable {
  if (verdict === 'matches') return 'proTools.payslipCheck.status.matches';
  const direction = actual.gt(estimate) ? 'above' : 'below';
  return asMessage(`proTools.payslipCheck.status.${verdict}.${direction}`, {
    amount: asMoney(subtract(actual, estimate).abs()),
  });
}

function createRow(line: CheckedLine): ComparisonRow {
  const { label, actual, estimate, verdict } = line;
  if (!verdict) return { label, values: ['proTools.payslipCheck.notEntered', asMoney(estimate)] };
  return {
    label,
    values: [asMoney(actual), asMoney(estimate)],
    status: { tone: VERDICT_TONES[verdict], text: describeVerdict(line, verdict) },
  };
}

function createHeadline(lines: CheckedLine[], net: CheckedLine, hasSumError: boolean): Headline {
  const verdicts = [...lines, net].map(({ verdict }) => verdict);
  const flaggedCount = verdicts.filter((verdict) => verdict && verdict !== 'matches').length;
  const valueWithoutFlags = hasSumError
    ? 'proTools.payslipCheck.checkTheSum'
    : 'proTools.payslipCheck.noDifference';
  const captionWithFlags = verdicts.includes('differs')
    ? 'proTools.payslipCheck.caption.differs'
    : 'proTools.payslipCheck.caption.smallDifference';
  return {
    label: 'proTools.payslipCheck.yourPayslip',
    value:
      flaggedCount > 0 ? asCount('proTools.payslipCheck.flagged', flaggedCount) : valueWithoutFlags,
    caption: flaggedCount > 0 ? captionWithFlags : 'proTools.payslipCheck.caption.matches',
    figures: [
      { label: 'field.netPay', value: asMoney(net.actual) },
      { label: 'proTools.payslipCheck.estimate', value: asMoney(net.estimate) },
      { label: 'result.difference', value: asMoney(subtract(net.actual, net.estimate)) },
    ],
  };
}

function createSumNotice(net: Decimal, remainder: Decimal): NoticeBlock {
  if (net.eq(remainder)) {
    return { type: 'notice', tone: 'success', text: 'proTools.payslipCheck.addsUp' };
  }
  const text = asMessage('proTools.payslipCheck.doesNotAddUp', {
    remainder: asMoney(remainder),
    difference: asMoney(subtract(net, remainder).abs()),
  });
  return { type: 'notice', tone: 'warning', text };
}

export default defineRateTableTool({
  getFields: createPayslipFields,

  listPlaces: (entered) => [entered],

  calculateResult(formInputs, table, context) {
    const inputs = formInputs as PayslipInputs;
    const { gross, grossAnnual, periodCount } = readPeriod(inputs);
    const regularPay = multiply(gross, periodCount);
    if (grossAnnual.lt(regularPay)) {
      const amount = asMoney(regularPay);
      const message = asMessage('proTools.payslipCheck.yearlyGrossTooLow', { amount });
      return { fieldId: 'yearlyGross', message };
    }

    const expectedLines = readExpectedLines(table, inputs, context);
    const lines = expectedLines.map((line): CheckedLine => {
      const actual = inputs[line.fieldId] as Decimal;
      const estimate = getNearestEstimate(line, actual);
      const verdict = context.entered[line.fieldId]
        ? classifyDifference(actual, estimate)
        : undefined;
      return { label: line.label, actual, estimate, verdict };
    });
    const payBeforeLines = subtract(add(gross, inputs.otherPayments), inputs.otherDeductions);
    const getNet = (column: 'actual' | 'estimate'): Decimal =>
      subtractLines(
        payBeforeLines,
        expectedLines,
        lines.map((line) => line[column]),
      );
    const net: CheckedLine = {
      label: 'field.netPay',
      actual: inputs.net,
      estimate: getNet('estimate'),
      verdict: classifyDifference(inputs.net, getNet('estimate')),
    };
    const givenRows = [
      { label: 'field.grossPay', amount: gross },
      { label: 'proTools.payslipCheck.otherPayments', amount: inputs.otherPayments },
      { label: 'proTools.payslipCheck.otherDeductions', amount: inputs.otherDeductions },
    ]
      .filter(({ amount }) => amount.gt(0))
      .map(({ label, amount }) => ({ label, values: [asMoney(amount), asMoney(amount)] }));
    const isBalanced = inputs.net.eq(getNet('actual'));
    const isAwaitingLines =
      !isBalanced && lines.length > 0 && lines.every(({ verdict }) => !verdict);

    return {
      headline: createHeadline(lines, net, !isBalanced && !isAwaitingLines),
      blocks: [
        isAwaitingLines
          ? { type: 'notice', tone: 'info', text: 'proTools.payslipCheck.enterLines' }
          : createSumNotice(inputs.net, getNet('actual')),
        {
          type: 'comparison',
          title: 'proTools.payslipCheck.lineByLine',
          columns: ['proTools.payslipCheck.yourPayslip', 'proTools.payslipCheck.estimate'],
          rows: [...givenRows, ...[...lines, net].map(createRow)],
        },
        table.paymentCount !== undefined && {
          type: 'notice',
          tone: 'info',
          text: 'proTools.payslipCheck.extraPayments',
        },
        table.hasCumulativeWithholding && {
          type: 'notice',
          tone: 'info',
          text: 'pay.notice.cumulativeAverage',
        },
        { type: 'notice', tone: 'info', text: 'proTools.payslipCheck.reasons' },
      ],
    };
  },

  assumptions: [
    asMessage('proTools.payslipCheck.assumption.tolerance', {
      percent: asPercent(toPercent(RELATIVE_TOLERANCE)),
      amount: asMoney(ABSOLUTE_TOLERANCE, { decimals: 0 }),
    }),
    'proTools.payslipCheck.assumption.otherItems',
  ],
});
