export * from './alert';
export {
  type Bank,
  BANKS,
  isQuote,
  type Pair,
  pairSource,
  PEG,
  type RateDay,
  type RateTables,
} from './banks';
export * from './convert';
export * from './firstPair';
export * from './history';
