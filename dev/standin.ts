import { StatusError, UnreachableError } from '@/shared/http/errors';

const STALL_MS = 10_000;

/** Answers for a stand-in feed as EXPO_PUBLIC_FLORIN_FEEDS says: `ok` (the default), `fail`, `refuse` or `stall`. */
export async function answer<Reply>(reply: () => Reply): Promise<Reply> {
  switch (process.env.EXPO_PUBLIC_FLORIN_FEEDS) {
    case 'fail':
      throw new UnreachableError();
    case 'refuse':
      throw new StatusError(429);
    case 'stall':
      await new Promise((resolve) => setTimeout(resolve, STALL_MS));
      throw new Error('The stand-in timed out');
    default:
      return reply();
  }
}
