import data from '@/data/national/fr/notaryFees.json';
import {
  ONE,
  add,
  fromPercent,
  max,
  min,
  multiply,
  roundMoney,
  toDecimal,
  type Decimal,
} from '@/lib/decimal';
import { asLiteral, asPercent } from '@/lib/quantity';
import { sliceByBrackets, sumSlices } from '@/lib/rules/brackets';
import { choiceField, defineTool, moneyField, toggleField } from '@/tools/framework';
import { createPurchaseHeadline } from '@/tools/national/shared/purchaseHeadline';
import { createSumBreakdown } from '@/tools/shared/breakdowns';
import { getPercentAmount } from '@/tools/shared/percentOrAmount';

const USUAL_DEPARTMENT_ID = 'usual';

function getDepartmentPercent(departmentId: string, isFirstHome: boolean): number {
  const rates =
    data.otherDepartments.find(({ code }) => code === departmentId) ?? data.usualDepartment;
  return isFirstHome ? rates.firstHomePercent : rates.percent;
}

/** The state's collection charge is a percentage of the département's share. */
function addCollectionCharge(percent: number, collectionPercent: number): Decimal {
  return multiply(percent, add(ONE, fromPercent(collectionPercent)));
}

/** The fee for the deed and the formalities, before VAT. */
function getNotaryFee(price: Decimal): Decimal {
  const deedFee = sumSlices(sliceByBrackets(price, data.feeBrackets));
  const limit = max(getPercentAmount(price, data.feeLimit.percent), data.feeLimit.minAmount);
  return roundMoney(min(add(deedFee, data.typicalFormalities), limit));
}

export default defineTool({
  getFields: () => ({
    price: moneyField({ label: 'field.purchasePrice', min: '1000', example: '250000' }),
    condition: choiceField({
      label: 'europe.frNotaryFees.condition',
      options: [
        { id: 'existing', label: 'europe.frNotaryFees.existing' },
        { id: 'new', label: 'europe.frNotaryFees.new' },
      ],
      default: 'existing',
    }),
    department: choiceField({
      label: 'europe.frNotaryFees.department',
      options: [
        { id: USUAL_DEPARTMENT_ID, label: 'europe.frNotaryFees.usualDepartment' },
        ...data.otherDepartments.map(({ code, name }) => ({
          id: code,
          label: asLiteral(`${name} (${code})`),
        })),
      ],
      default: USUAL_DEPARTMENT_ID,
      when: { condition: 'existing' },
    }),
    isFirstHome: toggleField({
      label: 'field.firstHome',
      default: false,
      when: { condition: 'existing' },
    }),
  }),

  calculateResult({ price, condition, department, isFirstHome }) {
    const { newHome, landRegistry, communePercent, collectionPercent } = data;
    const departmentPercent = getDepartmentPercent(department, isFirstHome);
    const taxPercent =
      condition === 'new'
        ? addCollectionCharge(newHome.percent, newHome.collectionPercent)
        : add(addCollectionCharge(departmentPercent, collectionPercent), communePercent);
    const notaryFee = getNotaryFee(price);
    const costs = createSumBreakdown('europe.frNotaryFees.title', [
      {
        label: 'europe.transferTax',
        detail: asPercent(taxPercent, 3),
        amount: getPercentAmount(price, taxPercent),
      },
      { label: 'europe.notary', amount: notaryFee },
      {
        label: 'europe.frNotaryFees.vat',
        detail: asPercent(data.vatPercent),
        amount: getPercentAmount(notaryFee, data.vatPercent),
      },
      {
        label: 'europe.landRegistry',
        amount: max(getPercentAmount(price, landRegistry.percent), landRegistry.minAmount),
      },
      {
        label: 'europe.frNotaryFees.disbursements',
        amount: toDecimal(data.typicalDisbursements),
      },
    ]);
    return { headline: createPurchaseHeadline(price, costs.total), blocks: [costs] };
  },

  assumptions: ['europe.frNotaryFees.assumption'],
  sources: [],
  getDataSet: () => data,
});
