import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { HeroCard, HeroRule } from '@/components/ui/HeroCard';
import { Inline, Stack } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { ComparedTool } from '@/engine';
import { toolLink } from '@/shared/config/tools';
import type { Scenario } from '@/shared/entities/scenario';
import { useFormat } from '@/shared/i18n/useFormat';
import { useIsCramped } from '@/shared/theme';
import { SideBySide } from './SideBySide';
import type { WrittenComparison, WrittenVerdict } from './writeComparison';

function VerdictCard({ verdicts }: { verdicts: readonly WrittenVerdict[] }): ReactNode {
  return (
    <HeroCard testID="hero">
      {verdicts.map(({ label, winner, lead }, place) => (
        <Fragment key={label}>
          {place > 0 && <HeroRule />}
          <Stack accessible gap="none" testID={`verdict-${place}`}>
            <Text variant="label" weight="medium" color={place === 0 ? 'heroGold' : 'onHeroMuted'}>
              {label}
            </Text>
            <Text variant={place === 0 ? 'display' : 'value'} color="onHero" numberOfLines={3}>
              {winner}
            </Text>
            {lead !== undefined && (
              <Text variant="label" color="onHeroMuted">
                {lead}
              </Text>
            )}
          </Stack>
        </Fragment>
      ))}
    </HeroCard>
  );
}

interface ComparisonResultProps extends WrittenComparison {
  tool: ComparedTool;
  scenarios: readonly Scenario[];
}

export function ComparisonResult({
  tool,
  scenarios,
  verdicts,
  basis,
  bestLabel,
  rows,
  notes,
}: ComparisonResultProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const columns = scenarios.map(({ name, createdAt, inputs, currency }) => ({
    title: name,
    caption: format.dayMonth(createdAt),
    link: {
      label: t('comparison.open', { name }),
      onPress: () => router.push(toolLink(tool, { ...inputs, currency })),
    },
  }));

  return (
    <>
      {verdicts.length > 0 && <VerdictCard verdicts={verdicts} />}
      <Inline wrap justify="space-between">
        <Text variant="label" color="textMuted" grow={!useIsCramped()} testID="basis">
          {basis.map((line) => t('common.labelled', line)).join(' · ')}
        </Text>
        <Badge tone="positive" icon={Check} label={bestLabel} />
      </Inline>
      <SideBySide columns={columns} rows={rows} bestLabel={bestLabel} />
      {notes.length > 0 && <Notice testID="comparison-notes" message={notes.join(' ')} />}
    </>
  );
}
