import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function NoMatch(): ReactNode {
  const { t } = useTranslation();
  return <EmptyState icon={SearchX} title={t('common.noMatch')} message={t('common.noMatchHint')} />;
}
