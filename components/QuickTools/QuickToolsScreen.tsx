import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/ui/Segmented';
import { DiscountTool } from './DiscountTool';
import { MarginTool } from './MarginTool';
import { SplitTool } from './SplitTool';
import { UnitPriceTool } from './UnitPriceTool';

const QUICK_TOOLS = [
  { id: 'discount', Tool: DiscountTool },
  { id: 'margin', Tool: MarginTool },
  { id: 'split', Tool: SplitTool },
  { id: 'unitPrice', Tool: UnitPriceTool },
] as const;

export function QuickToolsScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const { id, Tool } = QUICK_TOOLS.find((tool) => tool.id === params.tool) ?? QUICK_TOOLS[0];

  /** A link's values were meant for one tool, so they do not follow to the next. */
  function switchTo(tool: string): void {
    const cleared = Object.keys(params).map((name) => [name, undefined]);
    router.setParams({ ...Object.fromEntries(cleared), tool });
  }

  const options = QUICK_TOOLS.map((tool) => ({ value: tool.id, label: t(`tools.names.${tool.id}`) }));
  return (
    <Tool
      mode={
        <Segmented label={t('tools.groups.quickTools')} options={options} value={id} onChange={switchTo} />
      }
    />
  );
}
