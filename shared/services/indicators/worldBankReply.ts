import * as z from 'zod/mini';
import { isYear, type YearValue } from '@/engine';

/** An error also comes with status 200, as a one-element array, and so fails this shape. */
const replySchema = z.tuple([
  z.object({ pages: z.number(), lastupdated: z.nullish(z.string()) }),
  z.nullable(
    z.array(z.object({ date: z.string().check(z.regex(/^\d{4}(Q[1-4])?$/)), value: z.nullable(z.number()) })),
  ),
]);

interface WorldBankPage {
  pages: number;
  release: string;
  points: YearValue[];
}

/** Throws unless the text is a whole reply. Of quarterly rows, the fourth stands for its year. */
export function readWorldBankReply(text: string): WorldBankPage {
  const [meta, rows] = replySchema.parse(JSON.parse(text));
  const points = (rows ?? [])
    .map(({ date, value }) => ({ year: Number(date.replace('Q4', '')), value }))
    .filter(({ year }) => isYear(year));
  return { pages: meta.pages, release: meta.lastupdated ?? '', points };
}
