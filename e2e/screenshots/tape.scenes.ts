import { createTape } from '@/test-support/records';
import { defineScene } from '../support/scenes';

const yesterday = { createdAt: '2027-01-09T12:00:00.000Z' };
const tape = createTape(
  ['25% of 1200', '300', { ...yesterday, note: 'Deposit' }],
  ['84/3', '28', yesterday],
  ['2+3', '5'],
  ['ans*2', '10'],
  ['45*/2', '90', { error: 'syntax' }],
);
const scene = { url: '/tape', records: { tape } };
const openLine = (app, index) =>
  app.page
    .getByRole('button', { name: / = / })
    .nth(tape.length - 1 - index)
    .click();

defineScene('tape-empty', { url: '/tape' });
defineScene('tape-lines', scene);
defineScene('tape-editing', {
  ...scene,
  async prepare(app) {
    await openLine(app, 2);
    await app.pressKeys('⌫4');
  },
});
defineScene('tape-deleted', {
  ...scene,
  async prepare(app) {
    await openLine(app, 2);
    await app.press('common.delete');
  },
});
defineScene('tape-menu', { ...scene, prepare: (app) => app.press('common.more') });
defineScene('tape-clear', {
  ...scene,
  async prepare(app) {
    await app.press('common.more');
    await app.press('tape.clear');
  },
});
