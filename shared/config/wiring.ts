import type { ComponentType } from 'react';

import type { Bank } from '@/engine';
import addresses from '@/shared/http/feedAddresses.json';
import type { IndicatorSource } from '@/shared/services/indicators/IndicatorSource';
import { worldBankSource } from '@/shared/services/indicators/worldBank';
import { coinGeckoSource } from '@/shared/services/quotes/coinGecko';
import type { QuoteSource } from '@/shared/services/quotes/QuoteSource';
import { bnrSource } from '@/shared/services/rates/bnr';
import { ecbSource } from '@/shared/services/rates/ecb';
import type { RateSource } from '@/shared/services/rates/RateSource';

/** What a build takes from outside. Metro swaps this module for one in dev/ when FLORIN_SERVICES asks. */
export interface Wiring {
  rates: Record<Bank, RateSource>;
  indicators: IndicatorSource;
  quotes: QuoteSource;
  /** The banner at the foot of Home. With none, Home leaves no space for it. */
  AdSlot: ComponentType | null;
}

export const wiring: Wiring = {
  rates: { ECB: ecbSource(addresses.ecb), BNR: bnrSource(addresses.bnr) },
  indicators: worldBankSource(addresses.worldBank),
  quotes: coinGeckoSource(addresses.coinGecko),
  AdSlot: null,
};
