import { createServer } from 'node:http';

/** Runs an HTTP server on 127.0.0.1 for the tests of one file. Without a `response` it hangs. */
export function setUpLoopbackServer() {
  const loopback = { baseUrl: '', response: undefined, requests: [] };
  const server = createServer((request, serverResponse) => {
    loopback.requests.push({ url: request.url, headers: request.headers });
    if (!loopback.response) return;
    const { status = 200, headers = {}, body = '' } = loopback.response;
    serverResponse.writeHead(status, headers);
    serverResponse.end(typeof body === 'string' ? body : JSON.stringify(body));
  });

  beforeAll(async () => {
    await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
    loopback.baseUrl = `http://127.0.0.1:${server.address().port}`;
  });
  beforeEach(() => Object.assign(loopback, { response: undefined, requests: [] }));
  afterAll(async () => {
    server.closeAllConnections();
    await new Promise((resolve) => server.close(resolve));
  });
  return loopback;
}
