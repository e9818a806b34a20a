import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod/mini';

import { fetchText } from '@/shared/http/fetchText';
import { createFeed } from '@/shared/services/feed/createFeed';
import { eraseData } from '@/shared/stores/useDataStore';

import { FAULTS, setUpFeedServer } from '../support/feedServer';

const MINUTE = 60_000;
const server = setUpFeedServer();
let now;

/** A second call stands for a restart: nothing in memory, the same storage. */
function startFeed(rules = {}) {
  return createFeed({
    name: 'editions',
    schema: z.object({ edition: z.number() }),
    pace: { gapMs: MINUTE, strict: false },
    load: async (key) => JSON.parse(await fetchText(`${server.address}/${key}`)),
    isOlder: (reply, saved) => reply.edition < saved.edition,
    ...rules,
  });
}

const startStrictFeed = () => startFeed({ pace: { gapMs: MINUTE, strict: true } });
const edition = (number) => JSON.stringify({ edition: number });
const minutesToWait = (feed) => (feed.store.getState().a.wait.until - now) / MINUTE;

beforeEach(async () => {
  now = Date.parse('2027-01-07T10:00:00Z');
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  server.serve(edition(2));
  await eraseData();
});

test('each key has its own cache, which a restart reads with no request', async () => {
  server.serve((path) => edition(path === '/a' ? 1 : 2));
  const feed = startFeed();
  await Promise.all([feed.refresh('a', 'auto'), feed.refresh('b', 'auto')]);

  const restarted = startFeed();
  expect([await restarted.read('a'), await restarted.read('b')]).toEqual([{ edition: 1 }, { edition: 2 }]);
  expect(server.timeouts).toEqual([10_000, 10_000]);
});

test('refreshes at the same time share one request', async () => {
  const feed = startFeed();
  const outcomes = await Promise.all(['auto', 'user', 'user'].map((trigger) => feed.refresh('a', trigger)));
  expect(outcomes).toEqual(['updated', 'updated', 'updated']);
  expect(server.requests).toEqual(['/a']);
});

test.each([
  ['an older reply', edition(1)],
  ['a reply of another shape', '{"edition":"3"}'],
])('%s leaves the cache alone', async (_name, reply) => {
  const feed = startFeed();
  await feed.refresh('a', 'user');
  server.serve(reply);

  expect(await feed.refresh('a', 'user')).toBe('failed');
  expect(feed.store.getState().a).toMatchObject({ saved: { data: { edition: 2 } }, confirmed: false });
  expect(await startFeed().read('a')).toEqual({ edition: 2 });
});

test.each(Object.entries(FAULTS))('%s is a failure', async (_name, fault) => {
  server.serve(edition(2), fault);
  expect(await startFeed().refresh('a', 'user')).toBe('failed');
});

test('the gap holds automatic refreshes back, also after a restart, but not the user', async () => {
  await startFeed().refresh('a', 'auto');
  const feed = startFeed();
  expect(await feed.refresh('a', 'auto')).toBe('skipped');
  expect(await feed.refresh('a', 'user')).toBe('updated');
  now += MINUTE;
  expect(await feed.refresh('a', 'auto')).toBe('updated');
});

test('current data is refreshed only by the user', async () => {
  const feed = startFeed({ isCurrent: () => true });
  await feed.refresh('a', 'auto');
  now += MINUTE;
  expect(await feed.refresh('a', 'auto')).toBe('skipped');
  expect(await feed.refresh('a', 'user')).toBe('updated');
});

test('a request that found no connection starts no wait, unless the pace is strict', async () => {
  server.serve(edition(2), FAULTS.reset);
  await startFeed().refresh('a', 'auto');
  await startStrictFeed().refresh('b', 'auto');

  server.serve(edition(2));
  expect(await startFeed().refresh('a', 'auto')).toBe('updated');
  expect(await startStrictFeed().refresh('b', 'user')).toBe('skipped');
});

test.each([401, 403, 429])(
  'status %i doubles the wait up to 15 minutes, and a reply resets it',
  async (status) => {
    const feed = startStrictFeed();
    const waits = [];
    for (const isRefused of [true, true, true, true, true, true, false, true]) {
      server.serve(edition(2), isRefused ? (response) => response.writeHead(status).end() : undefined);
      await feed.refresh('a', 'user');
      waits.push(minutesToWait(feed));
      now += waits.at(-1) * MINUTE;
    }
    expect(waits).toEqual([1, 2, 4, 8, 15, 15, 1, 1]);
  },
);

test.each([
  ['1800', 30],
  ['Thu, 07 Jan 2027 10:20:00 GMT', 20],
  ['5', 1],
  ['soon', 1],
  ['999999999', 24 * 60],
])('Retry-After: %s means %i minutes', async (header, minutes) => {
  server.serve('', (response) => response.writeHead(429, { 'retry-after': header }).end());
  const feed = startStrictFeed();
  await feed.refresh('a', 'auto');
  expect(minutesToWait(feed)).toBe(minutes);
});

test('setting the clock back does not prolong a wait', async () => {
  const feed = startStrictFeed();
  await feed.refresh('a', 'auto');
  now -= 1000 * MINUTE;
  expect(await feed.refresh('a', 'auto')).toBe('updated');
});

test('a reply that arrives after Delete all is dropped', async () => {
  server.serve(edition(2), (response, body) => eraseData().then(() => response.end(body)));
  const feed = startFeed();
  expect(await feed.refresh('a', 'auto')).toBe('skipped');
  expect(feed.store.getState()).toEqual({});
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
