import { router, useLocalSearchParams } from 'expo-router';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Plus from 'lucide-react-native/icons/plus';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { shareText } from '@/components/ui/sharing';
import { compare, COMPARED_TOOLS, type ComparedTool } from '@/engine';
import { toolLink } from '@/shared/config/tools';
import { useFormat } from '@/shared/i18n/useFormat';
import { useRates } from '@/shared/services/rates/useRates';
import { useSettings } from '@/shared/stores/settings';
import { candidateOf } from './candidateOf';
import { ComparisonResult } from './ComparisonResult';
import { ScenarioChooser } from './ScenarioChooser';
import { useChoice } from './useChoice';
import { comparisonText, writeComparison } from './writeComparison';

function ToolComparison({ tool }: { tool: ComparedTool }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency } = useSettings();
  const { tables } = useRates();
  const choice = useChoice(tool);

  const measured = choice.chosen.map((scenario) => candidateOf(tool, scenario));
  const candidates = measured.filter((candidate) => candidate !== null);
  const scenarios = choice.chosen.filter((_, place) => measured[place]);
  const broken = choice.chosen.filter((_, place) => !measured[place]);
  const written =
    candidates.length > 1 &&
    writeComparison(compare({ tool, candidates, currency, tables }), scenarios, t, format);

  const title = t(`comparison.titles.${tool}`);
  const add = { icon: Plus, label: t('comparison.add'), onPress: () => router.push(toolLink(tool)) };
  const share = (): void => void (written && shareText(comparisonText(title, written, scenarios, t)));

  return (
    <Screen
      title={title}
      disclaimer
      actions={
        <>
          <IconButton testID="add-entry" {...add} />
          <IconButton
            icon={Share2}
            label={t('common.share')}
            testID="share"
            disabled={!written}
            onPress={share}
          />
        </>
      }
    >
      {written ? (
        <ComparisonResult tool={tool} scenarios={scenarios} {...written} />
      ) : (
        <EmptyState
          icon={Columns3}
          title={t('comparison.tooFewTitle')}
          message={t('comparison.tooFewMessage')}
          testID="too-few"
        >
          <Button {...add} />
        </EmptyState>
      )}
      {broken.map(({ id, name }) => (
        <Notice key={id} tone="warning" testID="broken" message={t('comparison.notes.broken', { name })} />
      ))}
      {choice.saved.length > 1 && <ScenarioChooser {...choice} />}
    </Screen>
  );
}

export function ComparisonScreen(): ReactNode {
  const params = useLocalSearchParams();
  const tool = COMPARED_TOOLS.find((id) => id === params.tool) ?? 'leasing';
  return <ToolComparison key={tool} tool={tool} />;
}
