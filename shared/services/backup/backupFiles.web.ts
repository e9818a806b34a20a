import { getDocumentAsync } from 'expo-document-picker';
import type { BackupFiles } from './types';

const objectUrls: string[] = [];

export const backupFiles: BackupFiles = {
  async share(name, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = name;
    link.click();
    objectUrls.push(link.href);
  },

  async choose(read) {
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    if (!assets?.[0]?.file) return null;
    objectUrls.push(assets[0].uri);
    return read(assets[0].file);
  },

  async removeCopies() {
    for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
  },
};
