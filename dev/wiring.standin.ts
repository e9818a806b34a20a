import type { Wiring } from '@/shared/config/wiring';

import './demo';
import { AdPlaceholder } from './AdPlaceholder';
import { standinIndicators } from './standinIndicators';
import { standinQuotes } from './standinQuotes';
import { standinRates } from './standinRates';

export const wiring: Wiring = {
  rates: { ECB: standinRates('ECB'), BNR: standinRates('BNR') },
  indicators: standinIndicators,
  quotes: standinQuotes,
  AdSlot: AdPlaceholder,
};
