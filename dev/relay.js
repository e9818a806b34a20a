const feedAddresses = require('../shared/http/feedAddresses.json');

/** The only files that the relay forwards. A request chooses among them and adds nothing of its own. */
const FILES = [
  /^\/_relay\/(ecb)(\/eurofxref-(?:daily|hist-90d)\.xml)$/,
  /^\/_relay\/(bnr)(\/nbrfxrates(?:10days)?\.xml)$/,
  /^\/_relay\/(bnr)(\/files\/xml\/years\/nbrfxrates20\d\d\.xml)$/,
];

/** A little longer than the app waits, so that the app's own time-out decides. */
const TIMEOUT_MS = 12_000;

/**
 * Serves the banks' rate files to the browser preview under /_relay/, and leaves the rest to Metro.
 * @param {import('connect').NextHandleFunction} metro
 * @returns {import('connect').NextHandleFunction}
 */
function enhanceMiddleware(metro) {
  return async (request, response, next) => {
    if (!request.url.startsWith('/_relay/')) return metro(request, response, next);

    const match = FILES.map((file) => file.exec(request.url)).find(Boolean);
    if (request.method !== 'GET' || !match) return response.writeHead(404).end();

    const [, bank, path] = match;
    try {
      const signal = AbortSignal.timeout(TIMEOUT_MS);
      const reply = await fetch(feedAddresses[bank] + path, { redirect: 'error', signal });
      const body = await reply.text();
      response.writeHead(reply.status, { 'content-type': 'text/plain; charset=utf-8' }).end(body);
    } catch {
      response.writeHead(502).end();
    }
  };
}

module.exports = { enhanceMiddleware };
