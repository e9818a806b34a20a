import type { Wiring } from '@/shared/config/wiring';

import { standinRates } from './standinRates';

export const wiring: Wiring = {
  rates: { ECB: standinRates('ECB'), BNR: standinRates('BNR') },
  AdSlot: null,
};
