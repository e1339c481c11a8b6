import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

export interface HttpStub {
  url: string;
  /** The requests received so far. `message` gives the headers and parses the body. */
  requests: { path: string; message: Response }[];
  close(): Promise<void>;
}

/** Listens on loopback and answers every request with `body`, in place of a service that an operator hosts. */
export async function startHttpStub(body: string, statusCode = 200): Promise<HttpStub> {
  const requests: HttpStub['requests'] = [];
  const server = createServer((request, response) => {
    void buffer(request).then((requestBody) => {
      const headers = Object.entries(request.headers).map(([name, value]): [string, string] => [
        name,
        String(value),
      ]);
      requests.push({
        path: request.url ?? '',
        message: new Response(new Uint8Array(requestBody), { headers }),
      });
      response.writeHead(statusCode, { 'content-type': 'application/json', connection: 'close' }).end(body);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') throw new Error('the stub has no TCP address');
  return {
    url: `http://127.0.0.1:${address.port}`,
    requests,
    close: async () => void (await once(server.close(), 'close')),
  };
}
