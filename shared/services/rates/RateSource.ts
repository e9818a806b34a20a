import type { RateDay } from '@/engine';

/** One bank's reference rates. No call names a pair, so a request tells nothing of what the user converts. */
export interface RateSource {
  latest(): Promise<RateDay>;
  /** At least the last 30 days, in any order. `saved` is what the app has already, oldest first. */
  history(saved: readonly RateDay[]): Promise<RateDay[]>;
}
