import { useRef } from 'react';

/** Ignores a second tap while `task` runs: the system's picker and share sheet throw if opened twice. */
export function useOneAtATime(task: () => Promise<void>): () => void {
  const running = useRef(false);
  return () => {
    if (running.current) return;
    running.current = true;
    void task().finally(() => (running.current = false));
  };
}
