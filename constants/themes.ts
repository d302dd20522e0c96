import type { AccentId } from './accents';

export type ColorMode = 'day' | 'night';

export interface Surfaces {
  page: string;
  /** Sheets and the docked keypad. */
  surface: string;
  card: string;
  input: string;
}

export interface ThemeDefinition {
  accent: AccentId;
  isSubscriberOnly: boolean;
  day: Surfaces;
  night: Surfaces;
}

const toDaySurfaces = (page: string, input: string): Surfaces => ({
  page,
  surface: '#FFFFFF',
  card: '#FFFFFF',
  input,
});

export const THEMES = {
  indigo: {
    accent: 'indigo',
    isSubscriberOnly: false,
    day: toDaySurfaces('#F0F4F8', '#F8FAFC'),
    night: { page: '#0B1120', surface: '#131D35', card: '#1A2540', input: '#0F1829' },
  },
  ocean: {
    accent: 'blue',
    isSubscriberOnly: false,
    day: toDaySurfaces('#EBF4FC', '#F6FAFE'),
    night: { page: '#061523', surface: '#0B2136', card: '#102A44', input: '#081B2D' },
  },
  forest: {
    accent: 'green',
    isSubscriberOnly: false,
    day: toDaySurfaces('#EEF6F1', '#F7FBF8'),
    night: { page: '#07150F', surface: '#0E2219', card: '#142B21', input: '#0A1B14' },
  },
  ember: {
    accent: 'orange',
    isSubscriberOnly: false,
    day: toDaySurfaces('#FBF4EC', '#FEFAF6'),
    night: { page: '#17100C', surface: '#231914', card: '#2E211A', input: '#1C140F' },
  },
  orchid: {
    accent: 'violet',
    isSubscriberOnly: true,
    day: toDaySurfaces('#F6F1FD', '#FBF9FE'),
    night: { page: '#120B22', surface: '#1C1235', card: '#261A45', input: '#170F2B' },
  },
  graphite: {
    accent: 'graphite',
    isSubscriberOnly: true,
    day: toDaySurfaces('#F2F2F3', '#FAFAFA'),
    night: { page: '#000000', surface: '#111113', card: '#1B1B1F', input: '#0A0A0B' },
  },
} as const satisfies Record<string, ThemeDefinition>;

export type ThemeId = keyof typeof THEMES;

export const THEME_IDS = Object.keys(THEMES) as ThemeId[];
export const DEFAULT_THEME_ID: ThemeId = 'indigo';

export const BACKDROP_IDS = ['circles', 'glow', 'waves', 'plain'] as const;
export type BackdropId = (typeof BACKDROP_IDS)[number];

/** The strongest share of the accent that a backdrop lays over the page. */
export const BACKDROP_OPACITY = 0.09;

/** Colours that depend on the mode alone. `series` are for charts and bars. */
export const MODE_COLORS = {
  day: {
    text: '#0B1120',
    muted: '#475569',
    border: '#0B11201A',
    outline: '#7C8AA0',
    neutralFill: '#0B11200F',
    scrim: '#000000',
    info: '#1D4ED8',
    infoTint: '#EFF6FF',
    success: '#046C4E',
    successTint: '#ECFDF5',
    warning: '#92400E',
    warningTint: '#FEF3C7',
    error: '#B91C1C',
    errorTint: '#FEF2F2',
    star: '#D97706',
    series: {
      indigo: '#5B54E8',
      teal: '#0D9488',
      orange: '#D97706',
      rose: '#DB2777',
      blue: '#0284C7',
      green: '#059669',
      violet: '#9333EA',
      graphite: '#64748B',
    },
  },
  night: {
    text: '#F0F4FF',
    muted: '#A3B1C6',
    border: '#FFFFFF1A',
    outline: '#6B7A93',
    neutralFill: '#FFFFFF14',
    scrim: '#000000',
    info: '#93C5FD',
    infoTint: '#0A1E3A',
    success: '#6EE7B7',
    successTint: '#0A2E1E',
    warning: '#FCD34D',
    warningTint: '#3A2A08',
    error: '#FCA5A5',
    errorTint: '#3B1219',
    star: '#FBBF24',
    series: {
      indigo: '#818CF8',
      teal: '#2DD4BF',
      orange: '#FBBF24',
      rose: '#F472B6',
      blue: '#38BDF8',
      green: '#34D399',
      violet: '#C084FC',
      graphite: '#94A3B8',
    },
  },
} as const;

/** Colours on a result gradient or a solid fill, in both modes. */
export const FILL_COLORS = {
  onFill: '#FFFFFF',
  onFillPanel: '#00000029',
  onFillBorder: '#FFFFFF33',
  dangerFill: '#B91C1C',
} as const;
