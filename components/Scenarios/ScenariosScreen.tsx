import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryListScreen } from '@/components/EntryList/EntryListScreen';
import { useEntryEditor } from '@/components/EntryList/useEntryEditor';
import { NameSheet } from '@/components/Form/NameSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import type { RowProps } from '@/components/ui/Row';
import { isToolId, scenarioLink, toolLink, TOOLS } from '@/shared/config/tools';
import type { Scenario } from '@/shared/entities/scenario';
import { useFormat } from '@/shared/i18n/useFormat';

export function ScenariosScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const editor = useEntryEditor('scenarios');
  const { entry } = editor;

  function row(scenario: Scenario): RowProps {
    const { tool, name, currency, createdAt } = scenario;
    const link = scenarioLink(scenario);
    return {
      title: name,
      icon: isToolId(tool) ? TOOLS[tool].icon : Bookmark,
      subtitle: [isToolId(tool) ? t(`tools.names.${tool}`) : tool, currency, format.date(createdAt)].join(
        ' · ',
      ),
      ...(link && { onPress: () => router.push(link) }),
    };
  }

  return (
    <EntryListScreen
      title={t('scenarios.title')}
      editor={editor}
      sections={[{ items: [...editor.entries].reverse() }]}
      row={row}
      rowControl={(scenario) => (
        <IconButton
          icon={Pencil}
          label={t('scenarios.edit', { name: scenario.name })}
          testID="edit-entry"
          onPress={() => editor.open(scenario)}
        />
      )}
      empty={
        <EmptyState icon={Bookmark} title={t('scenarios.emptyTitle')} message={t('scenarios.emptyMessage')}>
          <Button label={t('scenarios.openLoan')} onPress={() => router.push(toolLink('loan'))} />
        </EmptyState>
      }
      sheet={
        entry && (
          <NameSheet
            title={t('scenarios.editTitle')}
            name={entry.name}
            onSave={({ name }) => editor.save(() => ({ ...entry, name }))}
            onDelete={() => editor.remove(entry)}
            onClose={editor.close}
          />
        )
      }
    />
  );
}
