import type { ObservedWindSource } from './services';

/** This release has no wind provider, so every position is outside coverage. */
export const observedWindSource: ObservedWindSource = {
  getWind: async () => 'unavailable',
};
