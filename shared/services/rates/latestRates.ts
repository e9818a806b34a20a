import { BANKS, type RateTables } from '@/engine';
import type { Trigger } from '@/shared/services/feed/createFeed';

import { latestRatesFeed } from './rateFeeds';

/** Always both banks, so that the requests tell nothing of the currencies that the user holds or watches. */
export async function refreshRates(trigger: Trigger): Promise<void> {
  await Promise.all(BANKS.map((bank) => latestRatesFeed.refresh(bank, trigger)));
}

/** The rates on the device, for the engine's `convertCurrency` and `exchangeRate`. Makes no request. */
export async function cachedRates(): Promise<RateTables> {
  const [ECB, BNR] = await Promise.all([latestRatesFeed.read('ECB'), latestRatesFeed.read('BNR')]);
  return { ECB, BNR };
}

/** Calls `listener` after each good reply from a bank, whoever asked for it. Returns the way to stop. */
export function onNewRates(listener: () => void): () => void {
  return latestRatesFeed.store.subscribe((now, before) => {
    if (BANKS.some((bank) => now[bank]?.confirmed && now[bank].saved !== before[bank]?.saved)) listener();
  });
}
