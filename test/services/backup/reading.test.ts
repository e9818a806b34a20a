import { MAX_BACKUP_BYTES, MAX_ENTRIES, MAX_INPUTS, MAX_TEXT_LENGTH } from '@/shared/entities/limits';
import { translatorFor } from '@/shared/i18n/i18n';
import texts from '@/shared/i18n/locales/en/backup.json';
import { describeFault } from '@/shared/services/backup/describeFault';
import { readBackup } from '@/shared/services/backup/readBackup';
import { writeDocument } from '@/shared/services/storage/document';
import { debt, debts, fileOf, sampleData } from '../../support/personalData';

const data = { ...sampleData, debts: [...sampleData.debts, debt('küche', 'Küche')] };
const backup = writeDocument(data, 2);
const read = (content) => readBackup(fileOf(content));

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const withEachObject = (change) =>
  JSON.stringify(
    JSON.parse(backup, (key, value) => (isObject(value) && key !== 'inputs' ? change(value) : value)),
  );

/** The backup with one value, such as `debts.1.balance`, replaced by raw JSON or left out. */
function edited(path, json, original = backup) {
  const content = JSON.parse(original);
  const keys = path.split('.');
  const last = keys.pop();
  keys.reduce((parent, key) => parent[key], content)[last] = json && 'EDITED';
  return JSON.stringify(content).replace('"EDITED"', () => json);
}

test.each([
  ['a byte order mark and CRLF', `\ufeff${backup.replaceAll('\n', '\r\n')}\r\n`],
  ['tabs and empty lines', `\n${backup.replaceAll('  ', '\t').replaceAll('\n', ' \n\n')}`],
  ['keys in another order', withEachObject((value) => Object.fromEntries(Object.entries(value).reverse()))],
  ['unknown keys', withEachObject((value) => ({ ...value, note: { seen: true } }))],
  ['a key named __proto__', backup.replace('"language"', '"__proto__": { "onboarded": false }, "language"')],
  ['a space between date and time', backup.replaceAll('T10:30', ' 10:30')],
  ['codes in another case', backup.replaceAll('"EUR"', '" eur"').replaceAll('"asset"', '"Asset"')],
  ['days with dots', backup.replace(/"(\d{4})-(\d\d)-(\d\d)"/g, '"$3.$2.$1"')],
  ['days with the year first and slashes', backup.replace(/"(\d{4})-(\d\d)-(\d\d)"/g, '"$1/$2/$3"')],
  ['escaped letters', backup.replaceAll('ü', '\\u00fc')],
  ['numbers spelled another way', backup.replace(/"version": \d+/, '$&.0').replaceAll('9400', '9.4E3')],
])('a backup with %s reads the same', async (_title, content) => {
  expect(content).not.toBe(backup);
  expect(await read(content)).toEqual({ data });
});

test.each([
  ['an empty file', '', 'notJson'],
  ['a cut-off file', backup.slice(0, -200), 'notJson'],
  ['a web page', '<!doctype html>', 'notJson'],
  ['an empty object', '{}', 'notFlorin'],
  ['an empty list', '[]', 'notFlorin'],
  ['another format', edited('format', '"ledger"'), 'notFlorin'],
  ['no version', edited('version', undefined), 'noVersion'],
  ['a version as text', edited('version', '"1"'), 'noVersion'],
  ['a newer version', '{"format":"florin","version":99,"accounts":[]}', 'newerVersion'],
  ['Latin-1, which would garble a name', Buffer.from(backup, 'latin1'), 'notUtf8'],
  ['UTF-16', Buffer.from(`\ufeff${backup}`, 'utf16le'), 'notUtf8'],
  [
    'more than can be stored',
    writeDocument({ ...data, debts: debts(2_000, '€'.repeat(200)) }),
    'dataTooLarge',
  ],
])('%s is refused', async (_title, content, fault) => {
  expect(await read(content)).toEqual({ fault });
});

test('a file past the size limit is refused unread', async () => {
  const file = { size: MAX_BACKUP_BYTES + 1, arrayBuffer: jest.fn() };
  expect(await readBackup(file)).toEqual({ fault: 'fileTooLarge' });
  expect(file.arrayBuffer).not.toHaveBeenCalled();
});

const lengthened = (list) => [
  ...list,
  ...Array.from({ length: 200 }, (_, index) => ({
    ...list[0],
    id: `copy-${index}`,
    date: `${1700 + index}-01-01`,
  })),
];

// A long list is checked by the compiled schema.
describe.each([
  ['short', backup],
  [
    'long',
    JSON.stringify(JSON.parse(backup, (_key, value) => (Array.isArray(value) ? lengthened(value) : value))),
  ],
])('in a %s file', (_length, original) => {
  test.each([
    ['netWorthItems.1.value', 'notNumber', '"12"'],
    ['netWorthItems.1.value', 'notNumber', 'null'],
    ['netWorthItems.1.value', 'tooSmall', '-1'],
    ['netWorthItems.1.value', 'tooLarge', '1e999'],
    ['netWorthItems.1.value', 'tooLarge', '1000000000000.01'],
    ['netWorthItems.1.value', 'tooManyDecimals', '1.234'],
    ['netWorthItems.1.category', 'notAllowed', '"mortgages"'],
    ['netWorthSnapshots.1.date', 'duplicate', `"${data.netWorthSnapshots[0].date}"`],
    ['events.0.dueDate', 'notDay', '"2027-02-30"'],
    ['events.0.dueDate', 'notDay', '"01/02/2027"'],
    ['events.0.remind', 'notBoolean', '"true"'],
    ['events.3.amount', 'missing', undefined],
    ['debts.1.id', 'duplicate', `"${data.debts[0].id}"`],
    ['debts.1.name', 'blank', '" "'],
    ['debts.1.name', 'notText', '7'],
    ['debts.1.name', 'tooLong', `"${'x'.repeat(MAX_TEXT_LENGTH + 1)}"`],
    ['debts.1', 'notAllowed', 'null'],
    ['alerts.0.threshold', 'tooSmall', '0'],
    ['scenarios.0.createdAt', 'notInstant', '"yesterday"'],
    ['scenarios.0.inputs', 'tooMany', JSON.stringify({ ...Array(MAX_INPUTS + 1).fill(1) })],
    ['settings.countryCode', 'notAllowed', '"UK"'],
    ['holdings', 'missing', undefined],
    ['holdings', 'tooMany', JSON.stringify(Array(MAX_ENTRIES + 1).fill(0))],
  ])('%s is found to be %s', async (path, problem, json) => {
    const { fault, part, position, field, ...rest } = await read(edited(path, json, original));
    const place = [part, position && position - 1, field].filter((step) => step !== undefined).join('.');
    expect([fault, place, rest.problem]).toEqual(['invalid', path, problem]);
  });
});

test.each([
  ['en', 'Debts, entry 2 (“Car loan”), field “Balance” (balance): the number is too small.'],
  ['de', 'Schulden, Eintrag 2 („Car loan“), Feld „Restschuld“ (balance): Die Zahl ist zu klein.'],
  ['ro', 'Datorii, înregistrarea 2 („Car loan”), câmpul „Sold” (balance): numărul este prea mic.'],
])('the message in %s names the entry and the field', async (language, message) => {
  expect(describeFault(translatorFor(language), await read(edited('debts.1.balance', '-1')))).toBe(message);
});

test.each(['<b>$&</b>', '{{field}} {{place}} {{name}}', '$t(backup.parts.debts)'])(
  'the name %s stays text in a message',
  async (name) => {
    const fault = await read(writeDocument({ ...data, debts: [{ ...debt('a', name), apr: 200 }] }));
    expect(describeFault(translatorFor('en'), fault)).toBe(
      `Debts, entry 1 (“${name}”), field “APR” (apr): the number is too large.`,
    );
  },
);

test('the message quotes a value that is not one of those allowed', async () => {
  expect(describeFault(translatorFor('en'), await read(edited('settings.currency', '"euro"')))).toBe(
    'Settings, field “Currency” (currency): Florin does not accept the value "euro".',
  );
});

test('every stored field has a name to be called by', () => {
  const fields = Object.values(sampleData).flat().flatMap(Object.keys);
  expect(new Set(Object.keys(texts.fields))).toEqual(new Set(fields));
});
