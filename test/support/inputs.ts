import { createDispersantDraft, createVesselDraft } from '@/dispersant/draft';
import { dispersantInputSchema } from '@/dispersant/schema';
import { createFormatter } from '@/i18n/formatter';
import { addHours } from '@/measure/time';
import { createQuantifyDraft, createSlickDraft } from '@/quantify/draft';
import { quantifyInputSchema } from '@/quantify/schema';
import type { ExportContext } from '@/reports/figures';
import { createTrajectoryDraft } from '@/trajectory/draft';
import { trajectoryInputSchema } from '@/trajectory/schema';

export const START_UTC = '2027-01-07T22:00:00.000Z';
export const ENGLISH = createFormatter('en', 'metric');
export const FRENCH = createFormatter('fr', 'metric');

/** The fields of a fixture case, whose tide peaks `peakAtH` hours after the start. */
type DriftFields = {
  tide?: { floodToDeg: number; peakKn: number; peakAtH: number } | null;
  [field: string]: unknown;
};

export function createTrajectoryInput({ tide, ...fields }: DriftFields = {}) {
  return trajectoryInputSchema.parse({
    ...createTrajectoryDraft(3),
    ...{ lat: 45, lon: -5, startUtc: START_UTC, windSpeedKn: 0, currentSpeedKn: 0 },
    ...fields,
    tide: tide ? { ...tide, peakUtc: addHours(START_UTC, tide.peakAtH) } : null,
  });
}

type SlickSize = { areaKm2: number } | { lengthKm: number; widthKm: number; oiledPct: number };

export function createSlick(size: SlickSize, coverages: number[]) {
  const draft = createSlickDraft('areaKm2' in size ? 'area' : 'box');
  return {
    ...draft,
    ...size,
    codes: draft.codes.map((_, index) => ({ coveragePct: coverages[index] ?? null })),
  };
}

const THREE_SLICKS = [
  createSlick({ lengthKm: 12, widthKm: 2, oiledPct: 40 }, [50, 30, 15, 4, 1]),
  createSlick({ lengthKm: 5, widthKm: 0.8, oiledPct: 60 }, [20, 30, 30, 15, 5]),
  createSlick({ lengthKm: 8, widthKm: 0.5, oiledPct: 70 }, [80, 20]),
];

export function createQuantifyInput(fields: object = {}) {
  return quantifyInputSchema.parse({
    ...createQuantifyDraft(20, ''),
    observedUtc: START_UTC,
    slicks: THREE_SLICKS,
    ...fields,
  });
}

export function createVessel(fields: object = {}) {
  return { ...createVesselDraft(), id: 'vessel', swathM: 30, speedKn: 5, ...fields };
}

export function createDispersantInput(fields: object = {}) {
  return dispersantInputSchema.parse({
    ...createDispersantDraft(20),
    thicknessUm: 100,
    vessels: [createVessel()],
    ...fields,
  });
}

export function createRecord<Fields>(id: string, fields: Fields) {
  return { id, createdAt: START_UTC, updatedAt: START_UTC, ...fields };
}

export function createExportContext(fields: Partial<ExportContext> = {}): ExportContext {
  return {
    formatter: ENGLISH,
    name: 'Test',
    isExercise: false,
    operatorName: '',
    appVersion: '1.0.0',
    exportUtc: START_UTC,
    ...fields,
  };
}
