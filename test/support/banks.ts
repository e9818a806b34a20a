import { wiring } from '@/shared/config/wiring';
import { bnrSource } from '@/shared/services/rates/bnr';
import { ecbSource } from '@/shared/services/rates/ecb';
import { eraseData } from '@/shared/stores/useDataStore';

import { setUpFeedServer } from './feedServer';

/** Points the app's own bank sources at a loopback server. Each test starts with an empty device on 7 January 2027. */
export function setUpBanks() {
  const server = setUpFeedServer();
  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date(2027, 0, 7, 10), advanceTimers: true, doNotFake: ['nextTick'] });
    wiring.rates = { ECB: ecbSource(`${server.address}/ecb`), BNR: bnrSource(`${server.address}/bnr`) };
    await eraseData();
  });
  afterEach(() => jest.useRealTimers());
  return server;
}
