import { HIGH_EARNER_ANSWERS, TEXAS_FAMILY_ANSWERS } from '@/test-support/benefits';
import { createToolInputs } from '@/test-support/records';
import { defineScene } from '../support/scenes';

const COUPLE_ANSWERS = {
  ...TEXAS_FAMILY_ANSWERS,
  ...{ isMarried: 'true', size: '4', age1: '31', age3: '8' },
  ...{ earnings: '2400', spouseEarnings: '900', hasFinished: 'false' },
};

function defineFinderScene(name, answers, prepare) {
  defineScene(`benefits-${name}`, {
    url: '/tools/benefits-finder',
    fakes: { billing: 'subscribed' },
    records: {
      settings: { region: 'US' },
      toolInputs: createToolInputs('benefits-finder', answers),
    },
    prepare,
  });
}

const pressNext = (count) => async (app) => {
  for (let index = 0; index < count; index += 1) await app.press('common.next');
};

const scrollToText = (app, key) =>
  app.page
    .getByText(app.t(key), { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());

defineFinderScene('state', {});
defineFinderScene('household', COUPLE_ANSWERS, pressNext(1));
defineFinderScene('invalid', { state: 'TX', size: '3', age0: '130' }, pressNext(2));
defineFinderScene('income', COUPLE_ANSWERS, pressNext(2));
defineFinderScene('expenses', COUPLE_ANSWERS, pressNext(3));
defineFinderScene('facts', COUPLE_ANSWERS, pressNext(4));
defineFinderScene('results', TEXAS_FAMILY_ANSWERS);
defineFinderScene('possible', { state: 'WY', age0: '70', earnings: '0', hasFinished: 'true' });
defineFinderScene('unlikely', TEXAS_FAMILY_ANSWERS, async (app) => {
  await app.press('benefits.status.unlikely');
  await scrollToText(app, 'benefits.status.unlikely');
});
defineFinderScene('answers', TEXAS_FAMILY_ANSWERS, (app) =>
  scrollToText(app, 'benefits.answers.title'),
);
defineFinderScene('no-matches', HIGH_EARNER_ANSWERS);
