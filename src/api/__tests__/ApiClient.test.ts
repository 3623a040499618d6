import { once } from 'node:events';
import { createServer } from 'node:http';
import { ApiClient } from '../ApiClient';
import { createHttpClient } from '../httpClient';

let server;
afterEach(() => server.close().closeAllConnections());

async function sendRequestTo(requestListener, timeoutMs) {
  server = createServer(requestListener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const httpClient = createHttpClient(`http://127.0.0.1:${server.address().port}`);
  httpClient.defaults.proxy = false;
  return new ApiClient(httpClient, null).sendRequest({ method: 'POST', path: '/tasks', timeoutMs });
}

it("treats a captive portal's page as a network error", async () => {
  const request = sendRequestTo((_request, response) =>
    response.end('<html>Log in to Wi-Fi</html>'),
  );
  await expect(request).rejects.toMatchObject({ code: 'network' });
});

it("treats a proxy's 401 as a network error, so that it signs nobody out", async () => {
  const request = sendRequestTo((_request, response) => response.writeHead(401).end());
  await expect(request).rejects.toMatchObject({ status: 0, code: 'network' });
});

it('times out when no response arrives', async () => {
  await expect(sendRequestTo(() => undefined, 50)).rejects.toMatchObject({ code: 'network' });
});
