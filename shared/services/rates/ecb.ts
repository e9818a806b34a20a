import { fetchText } from '@/shared/http/fetchText';

import { readEcbFile } from './rateFiles';
import type { RateSource } from './RateSource';

export function ecbSource(address: string): RateSource {
  return {
    latest: async () => readEcbFile(await fetchText(`${address}/eurofxref-daily.xml`))[0],
    history: async () => readEcbFile(await fetchText(`${address}/eurofxref-hist-90d.xml`)),
  };
}
