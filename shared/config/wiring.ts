import type { ComponentType } from 'react';

import type { Bank } from '@/engine';
import addresses from '@/shared/http/feedAddresses.json';
import { bnrSource } from '@/shared/services/rates/bnr';
import { ecbSource } from '@/shared/services/rates/ecb';
import type { RateSource } from '@/shared/services/rates/RateSource';

/** What a build takes from outside. Metro swaps this module for one in dev/ when FLORIN_SERVICES asks. */
export interface Wiring {
  rates: Record<Bank, RateSource>;
  /** The banner at the foot of Home. With none, Home leaves no space for it. */
  AdSlot: ComponentType | null;
}

export const wiring: Wiring = {
  rates: { ECB: ecbSource(addresses.ecb), BNR: bnrSource(addresses.bnr) },
  AdSlot: null,
};
