import { DEFAULT_DENSITY_TPM3 } from '@/measure/limits';
import { getCurrentUtc } from '@/measure/time';

import { BONN_CODES } from './codes';
import type { Slick } from './slick';

export function createSlickDraft(sizeMode: Slick['sizeMode']) {
  return {
    sizeMode,
    areaKm2: null,
    lengthKm: null,
    widthKm: null,
    oiledPct: 100,
    codes: BONN_CODES.map(() => ({ coveragePct: null })),
    position: null,
  };
}

export function createQuantifyDraft(dorN: number, operator: string) {
  return {
    name: '',
    isExercise: false,
    observedUtc: getCurrentUtc(),
    slicks: [createSlickDraft('area')],
    codes: BONN_CODES,
    densityTpm3: DEFAULT_DENSITY_TPM3,
    dorN,
    operator,
    notes: '',
  };
}
