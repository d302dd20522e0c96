/** What the publisher supplies before a release. docs/release.md explains each value. */
export const PUBLISHER: {
  productIds: { monthly: string; yearly: string };
  termsUrl: string | null;
  privacyUrl: string | null;
  /** A web address or a company email, which MET Norway requires in each weather request. */
  weatherContact: string | null;
} = {
  productIds: { monthly: 'sumwell_pro_monthly', yearly: 'sumwell_pro_yearly' },
  termsUrl: null,
  privacyUrl: null,
  weatherContact: null,
};
