import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { MAX_BACKUP_BYTES } from '@/shared/entities/limits';
import { chooseBackup, exportBackup, removeBackupCopies } from '@/shared/services/backup';
import { deleteAll } from '@/shared/services/deleteAll';
import { readDocument, writeDocument } from '@/shared/services/storage/document';
import { changeData } from '@/shared/stores/useDataStore';
import { debt, sampleData } from '../support/personalData';

// The files live in expo-file-system's own in-memory mock. Only the system's two dialogs are replaced here.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const data = { ...sampleData, debts: [debt('a', 'Küche')] };

const filesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : entry.name));

function pick(content) {
  const copy = new File(Paths.cache, 'DocumentPicker', 'copy.bin');
  copy.create({ intermediates: true });
  copy.write(new Uint8Array(Buffer.from(content)));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: copy.uri, mimeType: 'application/octet-stream' }] });
}

beforeEach(() => changeData(() => data));
afterEach(removeBackupCopies);

test('an export is written to the cache directory alone, and can be repeated', async () => {
  expect([await exportBackup(), await exportBackup()]).toEqual([true, true]);
  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toContain(Paths.cache.uri);
  expect(options.mimeType).toBe('application/json');
  expect(readDocument(await new File(uri).text())).toEqual({ data });
  expect(filesIn(Paths.document)).toEqual([]);
});

test.each([
  ['android', true],
  ['ios', false],
])(
  'on %s any type of file can be chosen, and its one copy is deleted once read',
  async (os, copyToCacheDirectory) => {
    jest.replaceProperty(Platform, 'OS', os);
    pick(`\ufeff${writeDocument(data, 2)}`);
    expect(await chooseBackup()).toEqual({ data });
    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory });
    expect(filesIn(Paths.cache)).toEqual([]);
  },
);

test.each([
  ['notUtf8', Buffer.from(writeDocument(data), 'latin1')],
  ['fileTooLarge', Buffer.alloc(MAX_BACKUP_BYTES + 1)],
])('the copy of a file refused as %s is deleted too', async (fault, content) => {
  pick(content);
  expect(await chooseBackup()).toEqual({ fault });
  expect(filesIn(Paths.cache)).toEqual([]);
});

test('closing the picker is no error', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await chooseBackup()).toBeNull();
});

test('Delete all removes exports, and a picker’s copy that was never read', async () => {
  await exportBackup();
  pick('{}');
  expect(filesIn(Paths.cache)).toHaveLength(2);
  await deleteAll();
  expect(filesIn(Paths.cache)).toEqual([]);
});
