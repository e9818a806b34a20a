export * from './alert';
export {
  type Bank,
  BANKS,
  isQuote,
  type Pair,
  pairBank,
  pairSource,
  PEG,
  type RateDay,
  type RateTables,
} from './banks';
export * from './convert';
export * from './firstPair';
export * from './history';
