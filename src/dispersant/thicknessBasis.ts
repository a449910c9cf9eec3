import { removeFloatError } from '@/measure/formatNumber';

import type { OilSummary } from './schema';

/** A saved quantification, as far as a spray plan needs it. */
export type OilSource = { id: string; summary: OilSummary };

/** The saved quantifications, summarized on demand because there may be many. */
export type OilSources = {
  listSources(): OilSource[];
  findSource(id: string | null): OilSource | undefined;
};

export type ThicknessBasis = {
  name: 'thickMin' | 'thickMax' | 'allMin' | 'allMean' | 'allMax';
  thicknessUm: number;
  /** The oil that lies on the sea under this basis. */
  volumeM3: number;
};

function createBasis(
  name: ThicknessBasis['name'],
  volumeM3: number,
  areaKm2: number,
): ThicknessBasis {
  return { name, volumeM3, thicknessUm: removeFloatError(volumeM3 / areaKm2) };
}

/** Lists the area-weighted thicknesses that `summary` offers. */
export function listThicknessBases({ allOil, thickOil }: OilSummary): ThicknessBasis[] {
  if (allOil.areaKm2 === 0) return [];
  const { min, max } = allOil.volumeM3;
  const mean = createBasis('allMean', (min + max) / 2, allOil.areaKm2);
  if (thickOil.areaKm2 === 0) {
    return [
      createBasis('allMin', min, allOil.areaKm2),
      mean,
      createBasis('allMax', max, allOil.areaKm2),
    ];
  }
  return [
    createBasis('thickMin', thickOil.volumeM3.min, thickOil.areaKm2),
    createBasis('thickMax', thickOil.volumeM3.max, thickOil.areaKm2),
    mean,
  ];
}

/** Returns the basis that gives `thicknessUm`, or undefined if it was typed by hand. */
export function findThicknessBasis(
  summary: OilSummary,
  thicknessUm: unknown,
): ThicknessBasis | undefined {
  return listThicknessBases(summary).find((basis) => basis.thicknessUm === thicknessUm);
}

/** Returns the fields that link a plan to `source`. The thickness is empty if it lacks `basisName`. */
export function createLinkFields(
  { id, summary }: OilSource,
  basisName: ThicknessBasis['name'] = 'thickMin',
) {
  const basis = listThicknessBases(summary).find(({ name }) => name === basisName);
  return { thicknessUm: basis?.thicknessUm ?? null, linkedQuantId: id, linkedOil: summary };
}

export function hasSameOil(a: OilSummary, b: OilSummary): boolean {
  return JSON.stringify([a.allOil, a.thickOil]) === JSON.stringify([b.allOil, b.thickOil]);
}
