/** An inclusive range. */
export type Limits = { min: number; max: number };

// Limits that several features share. The others are in each feature's schema.
export const WINDAGE_LIMITS: Limits = { min: 0, max: 10 };
export const DOR_LIMITS: Limits = { min: 1, max: 1000 };
export const DENSITY_LIMITS: Limits = { min: 0.5, max: 1.5 };
export const THICKNESS_LIMITS: Limits = { min: 0.001, max: 100_000 };
export const MAX_NAME_LENGTH = 120;

export const DEFAULT_DENSITY_TPM3 = 0.9;

export function isWithinLimits(value: unknown, { min, max }: Limits): value is number {
  return typeof value === 'number' && value >= min && value <= max;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}
