/** An equals sign whose lower bar curves like the bottom of a well. */
export const LOGO_MARK = {
  viewBox: '0 0 1024 1024',
  path: 'M302 390H722M302 590Q512 730 722 590',
  strokeWidth: 112,
} as const;
