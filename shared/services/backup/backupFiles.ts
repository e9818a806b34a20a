import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { BackupFiles } from './types';

// Both are in the cache directory, which no cloud backup takes.
const EXPORTS_FOLDER = 'exports';
const PICKER_FOLDER = 'DocumentPicker';

export const backupFiles: BackupFiles = {
  // The file has to outlive the call: the receiving app may read it after the share sheet has closed.
  async share(name, text) {
    const file = new File(Paths.cache, EXPORTS_FOLDER, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async choose(read) {
    // The iOS picker always hands over a copy. Asking for a second would leave the first behind.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: Platform.OS !== 'ios' });
    if (!assets?.[0]) return null;
    const copy = new File(assets[0].uri);
    try {
      return await read(copy);
    } finally {
      copy.delete();
    }
  },

  async removeCopies() {
    for (const name of [EXPORTS_FOLDER, PICKER_FOLDER]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
