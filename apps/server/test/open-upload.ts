import { request, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';

/** A PUT whose body the test writes bit by bit. It is chunked unless `headers` give its length. */
export function openUpload(url: URL, accessToken: string, headers: Record<string, number> = {}) {
  const body = request(url, { method: 'PUT', headers: { authorization: `Bearer ${accessToken}`, ...headers } });
  // Either side may cut the connection.
  body.on('error', () => {});
  const reply = new Promise<IncomingMessage>((resolve) => body.on('response', resolve)).then(async (response) => ({
    status: response.statusCode,
    body: (await json(response)) as any,
  }));
  return { body, reply };
}
