import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import { i18n } from '@/shared/i18n/i18n';
import { toast } from './toast';

export interface SummaryLine {
  label: string;
  /** A line without a text is left out. */
  text: string | null | undefined | false;
}

/** Plain text for the clipboard or another app: a title, paragraphs of figures, and the disclaimer. */
export function summaryText(title: string, ...paragraphs: readonly (readonly SummaryLine[])[]): string {
  const body = paragraphs.map((lines) =>
    lines.flatMap(({ label, text }) => (text ? [i18n.t('common.labelled', { label, text })] : [])).join('\n'),
  );
  return [`${title} · ${i18n.t('common.appName')}`, ...body, i18n.t('common.disclaimer')]
    .filter(Boolean)
    .join('\n\n');
}

export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text)) toast.success(i18n.t('common.copied'));
  else toast.error(i18n.t('common.copyFailed'));
}

export async function shareText(message: string): Promise<void> {
  if (Platform.OS === 'web' && !('share' in navigator)) return copyText(message);
  // A browser rejects when its share dialog is dismissed.
  await Share.share({ message }).catch(() => undefined);
}
