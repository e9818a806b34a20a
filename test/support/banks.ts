import { wiring } from '@/shared/config/wiring';
import { bnrSource } from '@/shared/services/rates/bnr';
import { ecbSource } from '@/shared/services/rates/ecb';
import { eraseData } from '@/shared/stores/useDataStore';

import { setUpClock } from './clock';
import { setUpFeedServer } from './feedServer';

/** Points the app's own bank sources at a loopback server. Each test starts with an empty device on 7 January 2027. */
export function setUpBanks() {
  const server = setUpFeedServer();
  setUpClock('2027-01-07T10:00');
  beforeEach(async () => {
    wiring.rates = { ECB: ecbSource(`${server.address}/ecb`), BNR: bnrSource(`${server.address}/bnr`) };
    await eraseData();
  });
  return server;
}
