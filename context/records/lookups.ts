export const LOOKUP_RECORDS = {};
