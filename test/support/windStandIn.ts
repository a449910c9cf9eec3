import type { ObservedWindSource } from '@/device/services';

export const WIND_STAND_INS = {
  fixed: { getWind: async () => ({ speedKn: 12, fromDeg: 270 }) },
  unavailable: { getWind: async () => 'unavailable' as const },
  throws: { getWind: () => Promise.reject(new Error('Injected wind source error')) },
  hangs: { getWind: () => new Promise<never>(() => undefined) },
} satisfies Record<string, ObservedWindSource>;
