import fc from 'fast-check';
import { demoData } from '@/dev/demoData';
import { countries, currencyCodes, ITEM_CATEGORIES, REPEATS } from '@/engine';
import { MAX_TEXT_LENGTH } from '@/shared/entities/limits';
import { LANGUAGES } from '@/shared/i18n/languages';
import { DATA_KEY, writeDocument } from '@/shared/services/storage/document';
import { anyAmount, anyPercent } from './arbitraries';

export const sampleData = demoData('2027-01-07');

/** The contents of a device that holds `data`. */
export const storedAs = (data) => ({ [DATA_KEY]: writeDocument(data) });

export const debt = (id, name = 'Overdraft') => ({
  id,
  name,
  balance: 900,
  apr: 11.5,
  minPayment: 30,
  currency: 'EUR',
});

export const debts = (count, name?) => Array.from({ length: count }, (_, index) => debt(`d${index}`, name));

export const addDebt = (id) => (data) => ({ ...data, debts: [...data.debts, debt(id)] });

/** A chosen file, from text or bytes. */
export function fileOf(content) {
  const bytes = new Uint8Array(Buffer.from(content));
  return { size: bytes.length, arrayBuffer: async () => bytes.buffer };
}

// Any UTF-16 at all: quotes, line ends, emoji, and half an emoji as a length limit leaves it.
const character = fc.oneof(
  fc.constantFrom(...'"\\\r\n\ufeff\u2028ăß€🏠<'),
  fc.nat(0xffff).map((unit) => String.fromCharCode(unit)),
);
const text = fc
  .string({ unit: character, minLength: 1, maxLength: MAX_TEXT_LENGTH / 2 })
  .filter((name) => name.trim() !== '');
const currency = fc.constantFrom(...currencyCodes);
const instant = fc.integer({ min: 0, max: 4e12 }).map((time) => new Date(time).toISOString());
const day = instant.map((time) => time.slice(0, 10));
const positive = fc.double({ min: 1e-18, max: 1e12, noNaN: true });
const listOf = (fields) =>
  fc.uniqueArray(fc.record({ id: fc.uuid(), ...fields }), { selector: ({ id }) => id });

export const anyPersonalData = fc.record({
  settings: fc.record({
    language: fc.constantFrom(...LANGUAGES),
    countryCode: fc.constantFrom(...countries.map(({ code }) => code)),
    currency,
    notificationsEnabled: fc.boolean(),
    onboarded: fc.constant(true),
  }),
  scenarios: listOf({
    tool: fc.constantFrom('loan', 'leasing', 'savings'),
    name: text,
    currency,
    inputs: fc.dictionary(
      fc.stringMatching(/^[a-z][A-Za-z]{0,20}$/),
      fc.oneof(anyAmount, text, fc.boolean(), fc.constant(null)),
    ),
    createdAt: instant,
  }),
  alerts: listOf({
    from: fc.constantFrom('EUR', 'RON'),
    to: fc.constantFrom('USD', 'MDL'),
    direction: fc.constantFrom('above', 'below'),
    threshold: positive,
    active: fc.boolean(),
    armed: fc.boolean(),
    lastTriggeredAt: fc.option(instant),
  }),
  debts: listOf({ name: text, balance: anyAmount, apr: anyPercent, minPayment: anyAmount, currency }),
  netWorthItems: listOf({
    category: fc.constantFrom(...Object.values(ITEM_CATEGORIES).flat()),
    name: text,
    value: anyAmount,
    currency,
  }).map((items) =>
    items.map((item) => ({
      ...item,
      kind: ITEM_CATEGORIES.asset.includes(item.category) ? 'asset' : 'liability',
    })),
  ),
  netWorthSnapshots: fc.uniqueArray(
    fc.record({
      date: day,
      total: fc.oneof(
        anyAmount,
        anyAmount.map((amount) => 0 - amount),
      ),
      currency,
    }),
    { selector: ({ date }) => date },
  ),
  events: listOf({
    title: text,
    amount: fc.option(anyAmount),
    currency,
    dueDate: day,
    repeat: fc.constantFrom(...REPEATS),
    remind: fc.boolean(),
  }),
  holdings: listOf({ coinId: text, quantity: positive, buyPrice: positive, buyCurrency: currency }),
});
