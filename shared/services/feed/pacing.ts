import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import * as z from 'zod/mini';

import { StatusError, UnreachableError } from '@/shared/http/errors';

/** How often a publisher may be asked. */
export interface Pace {
  /** The least time between two requests. */
  gapMs: number;
  /** Whether the wait also binds the user's own refresh, and follows a request that found no connection. */
  strict: boolean;
}

/** The wait that the last request began. It is stored, so a restart does not shorten it. */
export const waitSchema = z.object({ since: z.number(), until: z.number(), refusals: z.number() });
export type Wait = z.infer<typeof waitSchema>;

const REFUSALS = [401, 403, 429];
const LONGEST_BACK_OFF_MS = 15 * millisecondsInMinute;

/** A wait that began in the future means that the clock was set back, and is void. */
export function isWaiting(wait: Wait | null): boolean {
  const now = Date.now();
  return wait !== null && wait.since <= now && now < wait.until;
}

/** The wait after a request, which failed with `error` if there is one. */
export function nextWait(pace: Pace, last: Wait | null, error?: unknown): Wait | null {
  if (error instanceof UnreachableError && !pace.strict) return last;

  const answer = error instanceof StatusError ? error : null;
  const refusals = answer && REFUSALS.includes(answer.status) ? (last?.refusals ?? 0) + 1 : 0;
  const asked = Math.min(answer?.retryAfterMs ?? backOff(refusals), millisecondsInDay);
  const since = Date.now();
  return { since, until: since + Math.max(pace.gapMs, asked), refusals };
}

/** One minute after a first refusal, doubling with each one in a row. */
function backOff(refusals: number): number {
  return refusals === 0 ? 0 : Math.min(millisecondsInMinute * 2 ** (refusals - 1), LONGEST_BACK_OFF_MS);
}
