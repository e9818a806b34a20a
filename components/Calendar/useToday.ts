import { useSyncExternalStore } from 'react';
import { today } from '@/shared/services/clock';
import { onReturn } from '@/shared/services/connection';

/** Stays right when the app comes back on a later day. */
export function useToday(): string {
  return useSyncExternalStore(onReturn, today);
}
