import { getBeaufortForce, getBeaufortSpeedKn } from './beaufort';
import type { ParseError } from './parsed';

// Exact definitions (NIST SP 811, appendix B), in metres, cubic metres and kilograms.
const INCH = 0.0254;
const FOOT = 0.3048;
const YARD = 0.9144;
const MILE = 1609.344;
const NAUTICAL_MILE = 1852;
const ACRE = 43560 * FOOT ** 2;
const LITRE = 0.001;
const US_GALLON = 231 * INCH ** 3;
const UK_GALLON = 4.54609 * LITRE;
const BARREL = 42 * US_GALLON;
const POUND = 0.45359237;
const MINUTE = 60;
const HOUR = 3600;
const DAY = 86400;
const KNOT = NAUTICAL_MILE / HOUR;

/** Density of water at 60 °F in kg/m³, the reference of specific gravity and °API. */
const WATER_DENSITY = 999.016;

/** A unit that is not a multiple of its category's base unit. */
type Scale = {
  convertToBase: (value: number) => number;
  convertFromBase: (baseValue: number) => number;
  isDefinedAt: (value: number) => boolean;
  domainError: ParseError;
};

function createTemperatureScale(absoluteZero: number, degreesPerKelvin: number): Scale {
  return {
    convertToBase: (value) => (value - absoluteZero) / degreesPerKelvin,
    // toFixed removes the cancellation error that would show 32 °F as 0.00000000000006 °C.
    convertFromBase: (kelvins) => Number((kelvins * degreesPerKelvin + absoluteZero).toFixed(10)),
    isDefinedAt: (value) => value >= absoluteZero,
    domainError: 'belowAbsoluteZero',
  };
}

const BEAUFORT: Scale = {
  convertToBase: (force) => getBeaufortSpeedKn(force) * KNOT,
  convertFromBase: (speed) => getBeaufortForce(speed / KNOT),
  isDefinedAt: (force) => !Number.isNaN(getBeaufortSpeedKn(force)),
  domainError: 'notBeaufort',
};

const API_GRAVITY: Scale = {
  convertToBase: (degrees) => (141.5 / (degrees + 131.5)) * WATER_DENSITY,
  convertFromBase: (density) => Number(((141.5 * WATER_DENSITY) / density - 131.5).toFixed(10)),
  isDefinedAt: (degrees) => degrees > -131.5,
  domainError: 'notApiGravity',
};

/** Every unit of the app. A number is the size of the unit in its category's SI unit. */
const UNITS = {
  distance: {
    nmi: NAUTICAL_MILE,
    km: 1000,
    m: 1,
    cable: NAUTICAL_MILE / 10,
    mi: MILE,
    yd: YARD,
    ft: FOOT,
    fathom: 6 * FOOT,
    cm: 0.01,
    in: INCH,
  },
  volume: {
    m3: 1,
    bbl: BARREL,
    L: LITRE,
    galUS: US_GALLON,
    galUK: UK_GALLON,
    ft3: FOOT ** 3,
    yd3: YARD ** 3,
    mL: LITRE / 1000,
  },
  speed: {
    kn: KNOT,
    mps: 1,
    kmh: 1000 / HOUR,
    mph: MILE / HOUR,
    bft: BEAUFORT,
    cmps: 0.01,
    ftps: FOOT,
    mpmin: 1 / MINUTE,
    nmiPerDay: NAUTICAL_MILE / DAY,
    kmPerDay: 1000 / DAY,
  },
  area: {
    km2: 1e6,
    nmi2: NAUTICAL_MILE ** 2,
    m2: 1,
    ha: 1e4,
    mi2: MILE ** 2,
    acre: ACRE,
    ft2: FOOT ** 2,
    yd2: YARD ** 2,
  },
  flow: {
    Lpm: LITRE / MINUTE,
    m3ph: 1 / HOUR,
    Lps: LITRE,
    Lph: LITRE / HOUR,
    m3ps: 1,
    m3pd: 1 / DAY,
    gpmUS: US_GALLON / MINUTE,
    gphUS: US_GALLON / HOUR,
    gpmUK: UK_GALLON / MINUTE,
    bblph: BARREL / HOUR,
    bblpd: BARREL / DAY,
    ft3ps: FOOT ** 3,
  },
  mass: {
    t: 1000,
    tonUS: 2000 * POUND,
    tonUK: 2240 * POUND,
    kg: 1,
    g: 0.001,
    lb: POUND,
    oz: POUND / 16,
  },
  temperature: {
    C: createTemperatureScale(-273.15, 1),
    F: createTemperatureScale(-459.67, 1.8),
    K: createTemperatureScale(0, 1),
  },
  thickness: {
    um: 1e-6,
    Lpha: LITRE / 1e4,
    mm: 0.001,
    in: INCH,
    m3pkm2: 1e-6,
    Lpm2: LITRE,
    galUSPerAcre: US_GALLON / ACRE,
    bblPerAcre: BARREL / ACRE,
    bblPerMi2: BARREL / MILE ** 2,
    bblPerNmi2: BARREL / NAUTICAL_MILE ** 2,
  },
  density: {
    tpm3: 1000,
    api: API_GRAVITY,
    sg: WATER_DENSITY,
    kgpm3: 1,
    lbPerGalUS: POUND / US_GALLON,
    lbPerFt3: POUND / FOOT ** 3,
  },
  kinematicViscosity: { cSt: 1e-6, St: 1e-4, mm2ps: 1e-6, m2ps: 1, ft2ps: FOOT ** 2 },
  dynamicViscosity: { cP: 0.001, Pas: 1, mPas: 0.001, P: 0.1 },
} satisfies Record<string, Record<string, number | Scale>>;

export type UnitCategory = keyof typeof UNITS;
export type UnitId = { [Category in UnitCategory]: keyof (typeof UNITS)[Category] }[UnitCategory];

export function listUnits(category: UnitCategory): UnitId[] {
  return Object.keys(UNITS[category]) as UnitId[];
}

// `in` belongs to two categories, with the same size in both.
const DEFINITIONS: Record<UnitId, number | Scale> = Object.assign({}, ...Object.values(UNITS));

/** Returns why `value` does not exist on the scale of `unit`, or null if it does. */
export function findDomainError(value: number, unit: UnitId): ParseError | null {
  const definition = DEFINITIONS[unit];
  if (typeof definition === 'number' || definition.isDefinedAt(value)) return null;
  return definition.domainError;
}

/** Converts `value` between two units of one category. */
export function convertUnit(value: number, from: UnitId, to: UnitId): number {
  if (from === to) return value;
  const source = DEFINITIONS[from];
  const target = DEFINITIONS[to];
  const baseValue = typeof source === 'number' ? value * source : source.convertToBase(value);
  return typeof target === 'number' ? baseValue / target : target.convertFromBase(baseValue);
}
