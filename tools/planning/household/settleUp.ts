import { ZERO, min, subtract, sum, type Decimal } from '@/lib/decimal';
import { allocateMoney } from '@/lib/finance/allocation';
import { asCount, asMessage, asMoney, type Displayable } from '@/lib/quantity';
import { defineTool, integerField, listField, moneyField, type Figure } from '@/tools/framework';
import { createItemNameField, getItemName } from '@/tools/shared/itemNames';

const MAX_CARD_PAYMENT_COUNT = 3;
const NUMBERED_KEY = 'planning.settleUp.numbered';
const EXAMPLE_AMOUNTS = ['420', '135', '45'];

interface Member {
  name: Displayable;
  paid: Decimal;
  share: Decimal;
}

interface OpenAmount {
  name: Displayable;
  amount: Decimal;
}

/** The members whose `getAmount` is above zero, largest first. */
function listOpenAmounts(
  members: readonly Member[],
  getAmount: (member: Member) => Decimal,
): OpenAmount[] {
  return members
    .map((member) => ({ name: member.name, amount: getAmount(member) }))
    .filter(({ amount }) => amount.gt(0))
    .sort((left, right) => right.amount.comparedTo(left.amount) ?? 0);
}

/** Each payment settles at least one member, so there are fewer payments than members. */
function listPayments(members: readonly Member[]): Figure[] {
  const creditors = listOpenAmounts(members, ({ paid, share }) => subtract(paid, share));
  const debtors = listOpenAmounts(members, ({ paid, share }) => subtract(share, paid));
  const payments: Figure[] = [];
  for (const debtor of debtors) {
    for (const creditor of creditors) {
      const amount = min(debtor.amount, creditor.amount);
      if (amount.isZero()) continue;
      debtor.amount = subtract(debtor.amount, amount);
      creditor.amount = subtract(creditor.amount, amount);
      payments.push({
        label: asMessage('planning.settleUp.payment', { payer: debtor.name, payee: creditor.name }),
        value: asMoney(amount),
      });
    }
  }
  return payments;
}

export default defineTool({
  getFields: () => ({
    people: listField({
      label: 'field.people',
      addLabel: 'planning.settleUp.add',
      minCount: 2,
      maxCount: 30,
      defaultCount: EXAMPLE_AMOUNTS.length,
      getItemTitle: (index) => getItemName(NUMBERED_KEY, index),
      getItemFields: (index) => ({
        name: createItemNameField(NUMBERED_KEY, index),
        paid: moneyField({
          label: 'planning.settleUp.paid',
          isOptional: index > 0,
          example: EXAMPLE_AMOUNTS[index],
          isHalfWidth: true,
        }),
        shareCount: integerField({
          label: 'planning.settleUp.shareCount',
          min: '1',
          max: '20',
          default: '1',
          hasStepper: true,
          isHalfWidth: true,
        }),
      }),
    }),
  }),

  calculateResult({ people }) {
    const total = sum(people.map(({ paid }) => paid));
    const shares = allocateMoney(
      total,
      people.map(({ shareCount }) => shareCount),
    );
    const members = people.map(({ name, paid }, index) => ({
      name: getItemName(NUMBERED_KEY, index, name),
      paid,
      share: shares[index] ?? ZERO,
    }));
    const payments = listPayments(members);
    const fitsOnCard = payments.length <= MAX_CARD_PAYMENT_COUNT;
    return {
      headline: {
        label: 'result.totalPaid',
        value: asMoney(total),
        caption:
          payments.length > 0
            ? asCount('planning.settleUp.paymentCount', payments.length)
            : 'planning.settleUp.settled',
        figures: fitsOnCard ? payments : undefined,
      },
      blocks: [
        !fitsOnCard && {
          type: 'figures',
          title: 'planning.settleUp.payments',
          figures: payments,
        },
        {
          type: 'comparison',
          title: 'field.people',
          columns: ['planning.settleUp.paid', 'planning.settleUp.share'],
          rows: members.map(({ name, paid, share }) => ({
            label: name,
            values: [asMoney(paid), asMoney(share)],
          })),
        },
      ],
    };
  },

  assumptions: ['planning.settleUp.assumption'],
  sources: [
    {
      title: 'Moneysmart: Track your spending',
      url: 'https://moneysmart.gov.au/budgeting/track-your-spending',
    },
  ],
});
