export const FORMULA_RECORDS = {};
