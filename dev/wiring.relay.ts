import { Platform } from 'react-native';

import { wiring as live, type Wiring } from '@/shared/config/wiring';
import { bnrSource } from '@/shared/services/rates/bnr';
import { ecbSource } from '@/shared/services/rates/ecb';

const relayed = { ECB: ecbSource('/_relay/ecb'), BNR: bnrSource('/_relay/bnr') };

/** Neither bank lets a web page read its files, so the browser preview asks the relay. A phone asks the banks. */
export const wiring: Wiring = Platform.OS === 'web' ? { ...live, rates: relayed } : live;
