/** What a tool returns. The tool screen draws each block. */
import type { Decimal } from '@/lib/decimal';
import type { Displayable } from '@/lib/quantity';

export type Tone = 'info' | 'success' | 'warning' | 'error';

export interface Figure {
  label: Displayable;
  value: Displayable;
  /** A second, smaller line under the label. */
  detail?: Displayable;
}

/** The result card. For a case with no answer, `value` is a message and `caption` says why. */
export interface Headline {
  label: Displayable;
  value: Displayable;
  caption?: Displayable;
  /** At most three. */
  figures?: Figure[];
}

export interface FiguresBlock {
  type: 'figures';
  title?: Displayable;
  figures: Figure[];
  /** Starts closed, for working that few users read. */
  isCollapsed?: boolean;
}

export interface BreakdownRow {
  label: Displayable;
  detail?: Displayable;
  amount: Decimal;
}

/** Money under a stacked bar. Rounded to cents, the rows add up to `total`. */
export interface BreakdownBlock {
  type: 'breakdown';
  title: Displayable;
  /** With `start`, the rows are deductions: `start` less the rows is `total`. */
  start?: BreakdownRow;
  rows: BreakdownRow[];
  /** A row that only subscribers see; it leads to Upgrade. */
  lockedLabel?: Displayable;
  total: BreakdownRow;
}

export interface ChartSeries {
  label: Displayable;
  /** In ascending `x`; about 100 points are enough for a smooth line. */
  points: { x: number; y: Decimal }[];
}

/** Up to three lines of money over a shared axis. */
export interface ChartBlock {
  type: 'chart';
  title: Displayable;
  series: ChartSeries[];
  formatX: (x: number) => Displayable;
  marker?: { x: number; label: Displayable };
}

/** A value on a scale of bands, drawn to scale. */
export interface GaugeBlock {
  type: 'gauge';
  title: Displayable;
  value: Decimal;
  valueLabel: Displayable;
  min: Decimal;
  /** Ascending; the last `upTo` ends the scale. */
  bands: { upTo: Decimal; label: Displayable; range: Displayable; tone: Tone }[];
}

export interface ProgressBlock {
  type: 'progress';
  title: Displayable;
  /** From 0 to 1. */
  fraction: Decimal;
  caption: Displayable;
}

export interface ScheduleView {
  label: Displayable;
  /** At most four, the first being the period. */
  columns: Displayable[];
  /** Called only when the user opens the schedule. */
  listRows: () => Displayable[][];
}

/** A long table that opens in its own virtualized list. */
export interface ScheduleBlock {
  type: 'schedule';
  title: Displayable;
  views: ScheduleView[];
}

export interface ComparisonRow {
  label: Displayable;
  /** One per column. */
  values: Displayable[];
  /** The columns with the best value; several in a tie. */
  bestIndexes?: number[];
  status?: { tone: Tone; text: Displayable };
}

/** Two to four things side by side. */
export interface ComparisonBlock {
  type: 'comparison';
  title: Displayable;
  columns: Displayable[];
  rows: ComparisonRow[];
}

export interface NoticeBlock {
  type: 'notice';
  tone: Tone;
  text: Displayable;
}

export type ResultBlock =
  | FiguresBlock
  | BreakdownBlock
  | ChartBlock
  | GaugeBlock
  | ProgressBlock
  | ScheduleBlock
  | ComparisonBlock
  | NoticeBlock;

export interface ToolResult {
  headline: Headline;
  /** `false` and `undefined` are skipped, so a block can be conditional. */
  blocks: (ResultBlock | false | undefined)[];
}

/** Fields that are each in range but do not fit together. The message is shown under `fieldId`. */
export interface FieldConflict {
  fieldId: string;
  message: Displayable;
}
