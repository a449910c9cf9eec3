import type { Problem } from '@/i18n/problem';
import {
  convertUnit,
  findDomainError,
  listUnits,
  type UnitCategory,
  type UnitId,
} from '@/measure/units';

/** `oil` converts between masses and volumes at a given density. */
export type Category = UnitCategory | 'oil';

export type UnitPair = { from: UnitId; to: UnitId };

export const DEFAULT_UNITS: Record<Category, UnitPair> = {
  distance: { from: 'nmi', to: 'km' },
  volume: { from: 'm3', to: 'bbl' },
  speed: { from: 'kn', to: 'mps' },
  area: { from: 'km2', to: 'nmi2' },
  flow: { from: 'Lpm', to: 'm3ph' },
  mass: { from: 't', to: 'tonUS' },
  temperature: { from: 'C', to: 'F' },
  thickness: { from: 'um', to: 'Lpha' },
  density: { from: 'tpm3', to: 'api' },
  kinematicViscosity: { from: 'cSt', to: 'St' },
  dynamicViscosity: { from: 'cP', to: 'Pas' },
  oil: { from: 't', to: 'm3' },
};

const MAX_MAGNITUDE = 1e15;

export function listCategoryUnits(category: Category): UnitId[] {
  return category === 'oil' ? [...listUnits('volume'), ...listUnits('mass')] : listUnits(category);
}

export function findValueProblem(value: number, category: Category, unit: UnitId): Problem | null {
  const domainError = findDomainError(value, unit);
  if (domainError) return { key: domainError };
  if (category === 'density' && unit !== 'api' && value <= 0) return { key: 'notAboveZero' };
  if (value < -MAX_MAGNITUDE) return { key: 'tooSmall', limit: -MAX_MAGNITUDE };
  return value > MAX_MAGNITUDE ? { key: 'tooLarge', limit: MAX_MAGNITUDE } : null;
}

/** Converts `value`. Returns null if that takes a density and `densityTpm3` is null. */
export function convertValue(
  value: number,
  { from, to }: UnitPair,
  densityTpm3: number | null,
): number | null {
  const massUnits = listUnits('mass');
  const isFromMass = massUnits.includes(from);
  if (isFromMass === massUnits.includes(to)) return convertUnit(value, from, to);
  if (densityTpm3 === null) return null;
  return isFromMass
    ? convertUnit(convertUnit(value, from, 't') / densityTpm3, 'm3', to)
    : convertUnit(convertUnit(value, from, 'm3') * densityTpm3, 't', to);
}
