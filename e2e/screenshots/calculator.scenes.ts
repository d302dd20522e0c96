import { createTape } from '@/test-support/records';
import { defineScene } from '../support/scenes';

const records = {
  tape: createTape(['(3+4)*2', '14'], ['2.5 lakh+18%', '295000'], ['25% of 1200', '300']),
  memory: { value: '50', hasValue: true },
};

defineScene('calculator-empty', {});
defineScene('calculator-typing', { records, prepare: (app) => app.pressKeys('1200+15%') });
defineScene('calculator-rounded', { records, prepare: (app) => app.pressKeys('100000000/7=') });
defineScene('calculator-all-digits', {
  async prepare(app) {
    await app.pressKeys('100/7=');
    await app.page.getByTestId('result').click();
  },
});
defineScene('calculator-long', {
  records: {
    ...records,
    inputLine: {
      draft: { atoms: [...'123456.78+'.repeat(9), '9'], cursor: 91 },
      isShowingResult: false,
    },
  },
});
defineScene('calculator-error', { records, prepare: (app) => app.pressKeys('5/0=') });
defineScene('calculator-phrase', {
  async prepare(app) {
    await app.press('keypad.typePhrase');
    await app.page.keyboard.type('20% off 80');
  },
});
defineScene('not-found', { url: '/tools/unknown' });
