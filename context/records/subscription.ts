export const SUBSCRIPTION_RECORDS = {};
