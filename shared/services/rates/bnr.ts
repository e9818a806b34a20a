import { type RateDay, rateHistoryStart } from '@/engine';
import { fetchText } from '@/shared/http/fetchText';
import { today } from '@/shared/services/clock';

import { readBnrFile } from './rateFiles';
import type { RateSource } from './RateSource';

export function bnrSource(address: string): RateSource {
  return {
    latest: async () => readBnrFile(await fetchText(`${address}/nbrfxrates.xml`))[0],
    history: async (saved) => (await topUp(address, saved)) ?? readYears(address, saved),
  };
}

/** The one or two years that the last 30 days lie in. */
function yearsInView(): string[] {
  return [...new Set([rateHistoryStart(today()), today()].map((day) => day.slice(0, 4)))];
}

/** Extends the saved days from the 10-day file, a 25th of a year's size. Null if that would leave a hole. */
async function topUp(address: string, saved: readonly RateDay[]): Promise<RateDay[] | null> {
  const holdsEachYear = yearsInView().every((year) => saved.some((day) => day.date.startsWith(year)));
  const lastSaved = saved.at(-1);
  if (!holdsEachYear || !lastSaved) return null;

  const recent = readBnrFile(await fetchText(`${address}/nbrfxrates10days.xml`));
  return recent.some((day) => day.date <= lastSaved.date) ? [...saved, ...recent] : null;
}

/** One year is enough to draw, as a new year has no file before its first rate. */
async function readYears(address: string, saved: readonly RateDay[]): Promise<RateDay[]> {
  const requests = yearsInView().map(async (year) =>
    readBnrFile(await fetchText(`${address}/files/xml/years/nbrfxrates${year}.xml`)),
  );
  const replies = await Promise.allSettled(requests);
  if (replies.every((reply) => reply.status === 'rejected')) throw replies[0]?.reason;
  return [...saved, ...replies.flatMap((reply) => (reply.status === 'fulfilled' ? reply.value : []))];
}
