import { enhanceMiddleware } from '@/dev/relay';
import feedAddresses from '@/shared/http/feedAddresses.json';
import { bnrSource } from '@/shared/services/rates/bnr';
import { ecbSource } from '@/shared/services/rates/ecb';

import { FAULTS, setUpFeedServer } from '../support/feedServer';
import { bnrFile, ecbFile } from '../support/rateFiles';

// The relay never learns a real address here.
jest.mock('@/shared/http/feedAddresses.json', () => ({}));

const bank = setUpFeedServer();
const preview = setUpFeedServer();
const relay = enhanceMiddleware((_request, response) => response.end('from Metro'));
const statusOf = async (path, options) => (await fetch(preview.address + path, options)).status;

beforeEach(() => {
  Object.assign(feedAddresses, { ecb: `${bank.address}/ecb`, bnr: `${bank.address}/bnr` });
  preview.serve('', (response) => relay(response.req, response));
});

test.each([
  ['ecb', ecbSource, ecbFile],
  ['bnr', bnrSource, bnrFile],
])('forwards what the %s source asks for', async (name, createSource, file) => {
  const day = { date: '2027-01-06', rates: { USD: 1.17 } };
  bank.serve((path) => (path.startsWith(`/${name}/`) ? file({ [day.date]: day.rates }) : undefined));
  const source = createSource(`${preview.address}/_relay/${name}`);
  expect(await source.latest()).toEqual(day);
  expect(await source.history([])).toContainEqual(day);
});

test('forwards no other file or method', async () => {
  const paths = ['ecb/other.xml', 'ecb/nbrfxrates.xml', 'bnr/nbrfxrates.xml?x=1', 'coinGecko/coins/markets'];
  for (const path of paths) expect(await statusOf(`/_relay/${path}`)).toBe(404);
  expect(await statusOf('/_relay/bnr/nbrfxrates.xml', { method: 'POST' })).toBe(404);
  expect(bank.requests).toEqual([]);
});

test('leaves other paths to Metro', async () => {
  expect(await (await fetch(`${preview.address}/loan`)).text()).toBe('from Metro');
});

test.each([
  ['a refusal', 429, FAULTS['status 429']],
  ['a reset', 502, FAULTS['reset halfway']],
  ['a redirect', 502, (response) => response.writeHead(302, { location: '/home' }).end()],
])('answers %s with status %i', async (_name, status, fault) => {
  bank.serve('<DataSet/>', fault);
  expect(await statusOf('/_relay/bnr/nbrfxrates10days.xml')).toBe(status);
  expect(bank.requests).toEqual(['/bnr/nbrfxrates10days.xml']);
});
