import { createId } from '@/records/recordId';

export function createVesselDraft() {
  return {
    id: createId(),
    name: '',
    swathM: null,
    solveFor: 'pump',
    speedKn: null,
    pumpLpm: null,
    tankL: null,
    sprayHours: null,
  };
}

export function createDispersantDraft(dorN: number) {
  return {
    name: '',
    isExercise: false,
    dorN,
    thicknessUm: null,
    linkedQuantId: null,
    linkedOil: null,
    vessels: [createVesselDraft()],
    stockL: null,
  };
}
