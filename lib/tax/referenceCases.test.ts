import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { Decimal, divide, subtract } from '@/lib/decimal';
import { calculateTakeHomePay, loadRateTable } from '@/lib/tax';

const FIXTURE_DIRECTORY = join(__dirname, 'fixtures/pay');
const TOLERANCE = 0.005;

const referenceCases = readdirSync(FIXTURE_DIRECTORY).flatMap((fileName) =>
  JSON.parse(readFileSync(join(FIXTURE_DIRECTORY, fileName), 'utf8')),
);

// A case with `dispute` disagrees with the law; the field holds the evidence and the lawful net.
test.each(referenceCases)(
  '[$country] $taxYear $region: net of $grossAnnual is within 0.5% of the reference',
  (referenceCase) => {
    const { country, taxYear, grossAnnual, region, localArea, options, business } = referenceCase;
    const expectedNet = referenceCase.dispute?.netAnnual ?? referenceCase.netAnnual;

    const { netAnnual } = calculateTakeHomePay(loadRateTable(country, taxYear), {
      grossAnnual: new Decimal(grossAnnual),
      region,
      localArea,
      options,
      business: business && {
        revenue: new Decimal(business.revenue),
        expenses: new Decimal(business.expenses),
      },
    });

    const relativeError = divide(subtract(netAnnual, expectedNet), expectedNet).abs();
    expect(relativeError.toNumber()).toBeLessThanOrEqual(TOLERANCE);
  },
);
