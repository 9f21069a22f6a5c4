/** Uploads whose bodies are written piece by piece. */
import { once } from 'node:events';
import { type IncomingMessage, request as createRequest } from 'node:http';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { getMemberPath, getUploadHeaders, type Member, MIB } from './members';

/** Sends the headers only. Without a `Content-Length` in `headers`, the body is chunked. */
export function openUpload(relay: { url: string }, member: Member, headers = {}) {
  const request = createRequest(relay.url + getMemberPath(member), {
    method: 'PUT',
    agent: false,
    headers: { ...getUploadHeaders(member), Connection: 'keep-alive', ...headers },
  });
  const status = once(request, 'response').then(
    ([response]) => (response as IncomingMessage).statusCode,
  );
  request.flushHeaders();
  return { request, status };
}

/** Sends a whole chunked body and only then reads the raw response, as blocking clients do. */
export async function uploadBeforeReading(
  relay: { url: string },
  member: Member,
  sizeMib: number,
): Promise<string> {
  const { host, hostname, port } = new URL(relay.url);
  const headers = {
    ...getUploadHeaders(member),
    Host: host,
    Connection: 'close',
    'Transfer-Encoding': 'chunked',
  };
  const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
  const chunk = Buffer.from(`${MIB.toString(16)}\r\n${'x'.repeat(MIB)}\r\n`);

  const socket = connect(Number(port), hostname);
  socket.write(`PUT ${getMemberPath(member)} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
  for (let sentMib = 0; sentMib < sizeMib; sentMib += 1) {
    if (!socket.write(chunk)) await once(socket, 'drain');
  }
  socket.write('0\r\n\r\n');
  return text(socket);
}
