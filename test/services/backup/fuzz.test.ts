import assert from 'node:assert';
import fc from 'fast-check';
import { translatorFor } from '@/shared/i18n/i18n';
import { LANGUAGES } from '@/shared/i18n/languages';
import { describeFault } from '@/shared/services/backup/describeFault';
import { readBackup } from '@/shared/services/backup/readBackup';
import { writeDocument } from '@/shared/services/storage/document';
import { fileOf, sampleData } from '../../support/personalData';

const backup = writeDocument({ ...sampleData, netWorthSnapshots: sampleData.netWorthSnapshots.slice(0, 3) });
const translators = LANGUAGES.map(translatorFor);

/** Keys and plain values are at the odd places, with the punctuation between them. */
const tokens = backup.split(/("[^"]*"|[\d.]+|true|false|null)/);
const anyPlace = (count) => fc.noBias(fc.nat(count - 1));
const anyJson = fc.oneof(
  fc.json({ maxDepth: 2 }),
  fc.constantFrom(
    '1e999',
    '-1e999',
    '-0',
    '0',
    '5e-324',
    '1e12',
    '""',
    '"2027-02-29"',
    '"0000-01-01"',
    '"__proto__"',
    '"\\ud83c"',
  ),
  fc.constantFrom(...tokens.filter((_token, index) => index % 2 === 1)),
);

const withOtherValues = fc
  .array(fc.tuple(anyPlace((tokens.length - 1) / 2), anyJson), { minLength: 1, maxLength: 3 })
  .map((edits) =>
    Object.assign([...tokens], ...edits.map(([place, json]) => ({ [2 * place + 1]: json }))).join(''),
  );

const withOtherPart = fc
  .tuple(fc.constantFrom(...Object.keys(sampleData)), fc.jsonValue({ maxDepth: 3 }))
  .map(([part, value]) => writeDocument({ ...sampleData, [part]: value }));

const bytes = Buffer.from(backup);
const withOtherBytes = fc
  .tuple(anyPlace(bytes.length), fc.oneof(fc.nat(3), fc.nat(bytes.length)), fc.uint8Array({ maxLength: 3 }))
  .map(([start, removed, added]) =>
    Buffer.concat([bytes.subarray(0, start), added, bytes.subarray(start + removed)]),
  );

const anyFile = fc.oneof(
  { arbitrary: withOtherValues, weight: 5 },
  { arbitrary: withOtherBytes, weight: 2 },
  withOtherPart,
  anyJson,
  fc.uint8Array(),
);

test('any file gives a whole message, or data that survives another export and import', async () => {
  await fc.assert(
    fc.asyncProperty(anyFile, fc.constantFrom(...translators), async (content, t) => {
      const reading = await readBackup(fileOf(content));
      if ('fault' in reading) {
        const withoutOwnText = { ...reading, name: reading.name && 'Name', value: '1' };
        assert.doesNotMatch(describeFault(t, withoutOwnText), /backup\.\w|\{\{|undefined|NaN|^$/);
      } else {
        const exported = writeDocument(reading.data, 2);
        assert.strictEqual(writeDocument((await readBackup(fileOf(exported))).data, 2), exported);
      }
    }),
  );
}, 3_600_000);
