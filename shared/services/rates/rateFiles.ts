import { XMLParser } from 'fast-xml-parser';
import * as z from 'zod/mini';

import { isQuote, type RateDay } from '@/engine';

/** The days of a file, newest first. A file without a single day is a failure. */
type RateFile = [RateDay, ...RateDay[]];

interface ListedDay {
  date: string;
  quotes: { currency: string; rate: number }[];
}

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
  isArray: (name) => name === 'Cube' || name === 'Rate',
});

const currency = z.string().check(z.regex(/^[A-Z]{3}$/));
const decimal = z.pipe(z.string().check(z.regex(/^\d+(\.\d+)?$/)), z.transform(Number));

/** A list that skips what it cannot read, so that one odd rate does not cost the others. */
function readable<Item>(item: z.ZodMiniType<Item>): z.ZodMiniType<Item[]> {
  return z.pipe(
    z.array(z.catch(z.nullable(item), null)),
    z.transform((items) => items.filter((entry) => entry !== null)),
  );
}

const ecbDay = z.object({ time: z.iso.date(), Cube: readable(z.object({ currency, rate: decimal })) });
const ecbFile = z.object({ Envelope: z.object({ Cube: z.tuple([z.object({ Cube: readable(ecbDay) })]) }) });

const bnrRate = z.object({ currency, '#text': decimal, multiplier: z.optional(decimal) });
const bnrDay = z.object({ date: z.iso.date(), Rate: readable(bnrRate) });
const bnrFile = z.object({ DataSet: z.object({ Body: z.object({ Cube: readable(bnrDay) }) }) });

export function readEcbFile(xml: string): RateFile {
  const [{ Cube: days }] = readXml(xml, ecbFile).Envelope.Cube;
  return toRateFile(days.map((day) => ({ date: day.time, quotes: day.Cube })));
}

export function readBnrFile(xml: string): RateFile {
  const days = readXml(xml, bnrFile).DataSet.Body.Cube.map((day) => ({
    date: day.date,
    quotes: day.Rate.map(({ currency, '#text': lei, multiplier = 1 }) => ({
      currency,
      // Twelve digits drop the float noise of the division: 1.4771 per 100 is 0.014771.
      rate: Number((lei / multiplier).toPrecision(12)),
    })),
  }));
  return toRateFile(days);
}

function readXml<Shape>(xml: string, schema: z.ZodMiniType<Shape>): Shape {
  // Without `true` the parser accepts a document that was cut off.
  return schema.parse(parser.parse(xml, true));
}

function toRateFile(days: ListedDay[]): RateFile {
  const [newest, ...earlier] = days
    .flatMap(({ date, quotes }) => {
      const rates = quotes
        .filter(({ rate }) => isQuote(rate))
        .map(({ currency, rate }) => [currency, rate] as const);
      return rates.length > 0 ? [{ date, rates: Object.fromEntries(rates) }] : [];
    })
    .sort((a, b) => (a.date < b.date ? 1 : -1));
  if (!newest) throw new Error('The file holds no rates');
  return [newest, ...earlier];
}
