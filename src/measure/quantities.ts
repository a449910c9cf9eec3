import type { Precision } from './formatNumber';
import type { UnitId } from './units';

export const UNIT_SYSTEMS = ['metric', 'us'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

type QuantityUnits = {
  /** The unit of records and calculations, and of the metric display. */
  metric: UnitId;
  us: UnitId;
  /** Further units that a field offers. */
  others?: UnitId[];
};

const QUANTITIES = {
  windSpeed: { metric: 'kn', us: 'kn', others: ['mps', 'kmh', 'bft'] },
  currentSpeed: { metric: 'kn', us: 'kn', others: ['mps'] },
  speed: { metric: 'kn', us: 'kn' },
  seaDistance: { metric: 'nmi', us: 'nmi' },
  slickLength: { metric: 'km', us: 'nmi' },
  slickArea: { metric: 'km2', us: 'nmi2' },
  density: { metric: 'tpm3', us: 'api' },
  thickness: { metric: 'um', us: 'um' },
  /** An oil thickness that may be typed as a dispersant dose. */
  sprayThickness: { metric: 'um', us: 'um', others: ['Lpha', 'galUSPerAcre'] },
  oilVolume: { metric: 'm3', us: 'bbl' },
  oilMass: { metric: 't', us: 'tonUS' },
  dispersantVolume: { metric: 'm3', us: 'galUS' },
  swath: { metric: 'm', us: 'ft' },
  pumpRate: { metric: 'Lpm', us: 'gpmUS' },
  tank: { metric: 'L', us: 'galUS' },
  stock: { metric: 'L', us: 'galUS' },
  dose: { metric: 'Lpha', us: 'galUSPerAcre' },
  sprayedArea: { metric: 'ha', us: 'acre' },
} satisfies Record<string, QuantityUnits>;

export type Quantity = keyof typeof QUANTITIES;

export const QUANTITY_NAMES = Object.keys(QUANTITIES) as Quantity[];

export function getSystemUnit(quantity: Quantity, system: UnitSystem): UnitId {
  return QUANTITIES[quantity][system];
}

export function getStoredUnit(quantity: Quantity): UnitId {
  return QUANTITIES[quantity].metric;
}

export function listFieldUnits(quantity: Quantity): UnitId[] {
  const { metric, us, others = [] }: QuantityUnits = QUANTITIES[quantity];
  return [...new Set([metric, us, ...others])];
}

export type FieldUnits = Partial<Record<Quantity, UnitId>>;

/** Keeps the choices that no unit system has a say in, such as wind in Beaufort. */
export function keepSharedUnits(fieldUnits: FieldUnits): FieldUnits {
  const shared = QUANTITY_NAMES.filter(
    (name) => name in fieldUnits && QUANTITIES[name].metric === QUANTITIES[name].us,
  );
  return Object.fromEntries(shared.map((name) => [name, fieldUnits[name]]));
}

const DEFAULT_PRECISION: Precision = { decimals: 0, significant: 3 };

const PRECISIONS: Partial<Record<UnitId, Precision>> = {
  kn: { decimals: 2, significant: 1, padded: 1 },
  nmi: { decimals: 1, significant: 2 },
  km: { decimals: 2, significant: 3 },
  km2: { decimals: 2, significant: 3 },
  m: { decimals: 2 },
  m3: { decimals: 3, significant: 2 },
  t: { decimals: 2, significant: 2 },
  um: { decimals: 2, significant: 2 },
  Lpm: { decimals: 2, significant: 2 },
  gpmUS: { decimals: 2, significant: 2, padded: 2 },
};

/** Returns the precision of a result. Decimals after grouped digits are easy to misread. */
export function selectPrecision(value: number, unit: UnitId): Precision {
  if (Math.abs(value) >= 1000) return { decimals: 0 };
  return PRECISIONS[unit] ?? DEFAULT_PRECISION;
}
