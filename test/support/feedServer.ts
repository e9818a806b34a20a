import { once } from 'node:events';
import { createServer } from 'node:http';

const HTML = '<!DOCTYPE html><html><head><title>Home</title></head><body><p>Welcome</p></body></html>';

/**
 * The ways a feed goes wrong. Each gets the response, the body that a healthy server would send, and
 * `expire`, which ends the client's time-out at once so that no test waits for it.
 */
export const FAULTS = {
  stall: (_response, _body, expire) => expire(),
  trickle: (response, body, expire) => {
    let sent = 0;
    const drip = setInterval(() => {
      response.write(body.charAt(sent++));
      if (sent === 10) expire();
    }, 5);
    response.on('close', () => clearInterval(drip));
  },
  reset: (response) => response.socket.resetAndDestroy(),
  'reset halfway': (response, body) =>
    response.write(body.slice(0, body.length / 2), () => response.socket.resetAndDestroy()),
  'status 403': (response) => response.writeHead(403).end(HTML),
  'status 429': (response) => response.writeHead(429).end('Too many requests'),
  'status 500': (response, body) => response.writeHead(500).end(body),
  'HTML with status 200': (response) => response.end(HTML),
  'empty body': (response) => response.end(),
  'cut-off body': (response, body) => response.end(body.slice(0, body.length * 0.8)),
  'oversized body': (response, body) => response.end(body + ' '.repeat(3_000_000)),
};

/**
 * A publisher on loopback for the tests of one file. `serve(reply, fault?)` sets what it answers:
 * `reply` is a body, or a function from the request's path to one (404 if it gives none), and `fault`
 * is one of FAULTS or a function like them. `requests` and `timeouts` hold each request's path and
 * the time that the client allowed it.
 */
export function setUpFeedServer() {
  let answer;
  let deadlines;
  const feed = {
    address: '',
    requests: [],
    timeouts: [],
    serve(reply, fault = (response, body) => response.end(body)) {
      answer = (path, response) => {
        const body = typeof reply === 'function' ? reply(path) : reply;
        if (body === undefined) response.writeHead(404).end();
        else fault(response, body, () => deadlines.forEach((deadline) => deadline.abort()));
      };
    },
  };
  const server = createServer((request, response) => {
    feed.requests.push(request.url);
    answer(request.url, response);
  });

  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    feed.address = `http://127.0.0.1:${server.address().port}`;
  });
  beforeEach(() => {
    deadlines = [];
    Object.assign(feed, { requests: [], timeouts: [] }).serve(undefined);
    jest.spyOn(AbortSignal, 'timeout').mockImplementation((milliseconds) => {
      feed.timeouts.push(milliseconds);
      deadlines.push(new AbortController());
      return deadlines.at(-1).signal;
    });
  });
  afterAll(() => {
    server.close();
    server.closeAllConnections();
  });
  return feed;
}
