export interface Accent {
  /** Text and icons on the page, by mode. `day` is also the fill behind white text. */
  day: string;
  night: string;
  /** The result card, from top left to bottom right. White text passes 4.5:1 on every stop. */
  gradient: readonly [string, string, string];
}

export const ACCENTS = {
  indigo: { day: '#473DD8', night: '#A5B4FC', gradient: ['#1E1B4B', '#4338CA', '#5B54E8'] },
  blue: { day: '#1D4ED8', night: '#93C5FD', gradient: ['#0F172A', '#1E40AF', '#2563EB'] },
  teal: { day: '#0D635D', night: '#5EEAD4', gradient: ['#042F2E', '#115E59', '#0F766E'] },
  green: { day: '#046549', night: '#6EE7B7', gradient: ['#052E24', '#065F46', '#047857'] },
  orange: { day: '#A33509', night: '#FDBA74', gradient: ['#5A1E0B', '#9A3412', '#C2410C'] },
  rose: { day: '#AC1036', night: '#FDA4AF', gradient: ['#4C0519', '#9F1239', '#BE123C'] },
  violet: { day: '#6D28D9', night: '#C4B5FD', gradient: ['#2E1065', '#5B21B6', '#7C3AED'] },
  graphite: { day: '#334155', night: '#CBD5E1', gradient: ['#020617', '#1E293B', '#475569'] },
} as const satisfies Record<string, Accent>;

export type AccentId = keyof typeof ACCENTS;
