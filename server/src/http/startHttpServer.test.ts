import { EventEmitter, once } from 'node:events';
import type { ServerResponse } from 'node:http';

import { expect, it } from 'vitest';

import { startHttpServer } from './startHttpServer.ts';

it('finishes a request in flight before it closes', async () => {
  const requests = new EventEmitter();
  const server = await startHttpServer((_request, response) => requests.emit('request', response), {
    port: 0,
    host: '127.0.0.1',
  });
  const reply = fetch(`http://127.0.0.1:${server.port}`);
  const [response] = (await once(requests, 'request')) as [ServerResponse];

  const closing = server.close();
  response.end('complete');

  expect(await (await reply).text()).toBe('complete');
  await closing;
});
