import * as fc from 'fast-check';

// PROPERTY_RUNS raises the run count for a long run; the seed keeps every run reproducible.
fc.configureGlobal({ seed: 1978, numRuns: Number(process.env.PROPERTY_RUNS ?? 200) });
