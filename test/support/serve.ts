import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

/** Serves an exported web build on loopback, as a static host would. */
export async function serve(folder) {
  const server = createServer(sirv(folder, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}
