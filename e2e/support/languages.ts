import { getDefaultDigitStyle } from '@/services/deviceLocales';
import { createTape, createToolInputs } from '@/test-support/records';

const HOME_REGIONS = {
  en: 'US',
  es: 'ES',
  zh: 'CN',
  fr: 'FR',
  de: 'DE',
  pt: 'BR',
  it: 'IT',
  id: 'ID',
  tr: 'TR',
  pl: 'PL',
};

/** The settings of a user at home in `language`. */
export function getHomeSettings(language) {
  return {
    language,
    region: HOME_REGIONS[language] ?? 'IN',
    digitStyle: getDefaultDigitStyle(language),
  };
}

export const MAIN_SCREEN_RECORDS = {
  tape: createTape(
    ['25% of 1200', '300'],
    ['ans*41152.26', '12345678'],
    ['45*/2', '90', { error: 'syntax' }],
  ),
  memory: { value: '50', hasValue: true },
  toolInputs: createToolInputs('loan', { principal: '2500000', rate: '8.5', term: '20' }),
};

/** Each main screen with the steps that reach its fullest state. */
export const MAIN_SCREENS = {
  calculator: { url: '/', prepare: (app) => app.pressKeys('1234567+15%') },
  picker: { url: '/', prepare: (app) => app.press('tool.sendToTool') },
  tape: {
    url: '/tape',
    prepare: (app) => app.page.getByRole('button', { name: / = / }).last().click(),
  },
  tool: { url: '/tools/loan' },
  'take-home-pay': { url: '/tools/take-home-pay', prepare: (app) => app.press('tool.tryExample') },
  settings: { url: '/settings' },
  upgrade: { url: '/upgrade' },
  markets: { url: '/markets' },
};
