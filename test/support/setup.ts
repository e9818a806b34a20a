import fc from 'fast-check';

// Seeded, so that a failure repeats. FLORIN_RUNS=1000000 turns every property into a long fuzz run.
fc.configureGlobal({
  seed: Number(process.env.FLORIN_SEED ?? 2027),
  numRuns: Number(process.env.FLORIN_RUNS ?? 300),
});

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en', regionCode: 'DE' }] }));
