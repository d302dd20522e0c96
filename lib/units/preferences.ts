import type { UnitId } from './catalog';

interface PreferredUnits {
  distance: UnitId;
  fuelVolume: UnitId;
  fuelEconomy: UnitId;
  electricEconomy: UnitId;
  bodyHeight: UnitId;
  bodyWeight: UnitId;
  groceryWeight: UnitId;
  groceryVolume: UnitId;
}

const METRIC_UNITS: PreferredUnits = {
  distance: 'kilometre',
  fuelVolume: 'litre',
  fuelEconomy: 'litrePer100Kilometres',
  electricEconomy: 'kilowattHourPer100Kilometres',
  bodyHeight: 'centimetre',
  bodyWeight: 'kilogram',
  groceryWeight: 'gram',
  groceryVolume: 'millilitre',
};

const KILOMETRE_PER_LITRE_REGIONS = 'BD BR ID IN IT JP KR LK MX NP PH PK TH'.split(' ');

const UNITS_BY_REGION: Record<string, Partial<PreferredUnits>> = {
  US: {
    distance: 'mile',
    fuelVolume: 'usGallon',
    fuelEconomy: 'milePerUsGallon',
    electricEconomy: 'milePerKilowattHour',
    bodyHeight: 'foot',
    bodyWeight: 'pound',
    groceryWeight: 'ounce',
    groceryVolume: 'usFluidOunce',
  },
  GB: {
    distance: 'mile',
    fuelEconomy: 'milePerUkGallon',
    electricEconomy: 'milePerKilowattHour',
    bodyHeight: 'foot',
    bodyWeight: 'stone',
  },
  CA: { bodyHeight: 'foot', bodyWeight: 'pound' },
  IN: { bodyHeight: 'foot' },
};

export function getPreferredUnits(region: string): PreferredUnits {
  const fuelEconomy = KILOMETRE_PER_LITRE_REGIONS.includes(region)
    ? 'kilometrePerLitre'
    : METRIC_UNITS.fuelEconomy;
  return { ...METRIC_UNITS, fuelEconomy, ...UNITS_BY_REGION[region] };
}
