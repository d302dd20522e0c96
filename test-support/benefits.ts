/** The finished wizard for `tx-3-bbce-below-limit` in lib/benefits/fixtures/households.json. */
export const TEXAS_FAMILY_ANSWERS = {
  state: 'TX',
  size: '3',
  age0: '30',
  age1: '8',
  age2: '3',
  earnings: '3750',
  rent: '1400',
  childcare: '800',
  hasFinished: 'true',
};

export const HIGH_EARNER_ANSWERS = {
  state: 'FL',
  age0: '40',
  earnings: '15000',
  hasFinished: 'true',
};
