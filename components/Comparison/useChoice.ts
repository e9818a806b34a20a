import { useMemo, useState } from 'react';
import type { ComparedTool } from '@/engine';
import type { Scenario } from '@/shared/entities/scenario';
import { useEntries } from '@/shared/stores/entries';

const MAX_COMPARED = 3;

export interface Choice {
  /** The tool's scenarios, newest first. */
  saved: Scenario[];
  /** In the order they were saved. */
  chosen: Scenario[];
  isFull: boolean;
  toggle: (id: string) => void;
}

/** Which of a tool's saved scenarios are compared: the newest three, until the user picks others. */
export function useChoice(tool: ComparedTool): Choice {
  const scenarios = useEntries('scenarios');
  const saved = useMemo(
    () =>
      scenarios
        .filter((scenario) => scenario.tool === tool)
        .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
        .reverse(),
    [scenarios, tool],
  );
  const [pickedIds, setPickedIds] = useState<string[] | null>(null);
  const chosen = pickedIds ? saved.filter(({ id }) => pickedIds.includes(id)) : saved.slice(0, MAX_COMPARED);
  const ids = chosen.map(({ id }) => id);

  return {
    saved,
    chosen: chosen.reverse(),
    isFull: ids.length >= MAX_COMPARED,
    toggle: (id) => setPickedIds(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]),
  };
}
