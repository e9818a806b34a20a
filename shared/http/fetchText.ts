import { StatusError, UnreachableError } from './errors';

const TIMEOUT_MS = 10_000;

/** The largest real reply, a full year of BNR rates, is about 350 kB. */
const MAX_BYTES = 2_000_000;

/**
 * The app's only way to the network: a GET with no cookies. The time-out covers the whole body.
 * Expo's `fetch` streams on a phone as a browser's does, so an oversized body is cut off early.
 */
export async function fetchText(url: string, timeoutMs: number = TIMEOUT_MS): Promise<string> {
  const signal = AbortSignal.timeout(timeoutMs);
  const response = await fetch(url, { signal, credentials: 'omit', referrerPolicy: 'no-referrer' }).catch(
    (error: unknown) => {
      throw signal.aborted ? error : new UnreachableError();
    },
  );
  const reader = response.body?.getReader();
  try {
    if (!response.ok) throw new StatusError(response.status, response.headers.get('retry-after'));
    return reader ? await readCapped(reader) : '';
  } finally {
    // Frees the connection. It rejects only if the stream has failed already.
    reader?.cancel().catch(() => undefined);
  }
}

async function readCapped(reader: ReadableStreamDefaultReader<Uint8Array>): Promise<string> {
  const decoder = new TextDecoder();
  let text = '';
  let bytes = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    bytes += chunk.value.byteLength;
    if (bytes > MAX_BYTES) throw new Error(`The reply is over ${MAX_BYTES} bytes`);
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text + decoder.decode();
}
