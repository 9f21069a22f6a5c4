/** A local HTTP server that stands in for a language-model provider and records its requests. */
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import type { ProviderResponse } from './providerResponses';

type Reply = ProviderResponse | ((response: ServerResponse) => void);

/** Sends `replies` in order, and repeats the last one. */
export async function startProviderServer(replies: Reply[]) {
  const requests: { method?: string; url?: string; headers: IncomingHttpHeaders; body: string }[] =
    [];

  function sendReply(response: ServerResponse): void {
    const reply = replies[Math.min(requests.length, replies.length) - 1];
    if (typeof reply !== 'object') return reply?.(response);
    response.writeHead(reply.status, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(reply.json));
  }

  const server = createServer((request, response) => {
    void readText(request).then((body) => {
      requests.push({ method: request.method, url: request.url, headers: request.headers, body });
      sendReply(response);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    stop(): void {
      server.closeAllConnections();
      server.close();
    },
  };
}
