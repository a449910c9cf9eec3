import { getCurrentUtc } from '@/measure/time';

const DEFAULT_DURATION_H = 24;

export function createTrajectoryDraft(windagePct: number) {
  return {
    name: '',
    isExercise: false,
    lat: null,
    lon: null,
    startUtc: getCurrentUtc(),
    durationH: DEFAULT_DURATION_H,
    windSpeedKn: null,
    windFromDeg: null,
    currentSpeedKn: null,
    currentToDeg: null,
    windagePct,
    windSource: 'manual',
    isBackward: false,
    changes: [],
    tide: null,
  };
}
