import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import { expect, it, onTestFinished } from 'vitest';

import { createMailer } from './mailer.ts';

it('reports mail_unavailable when the SMTP server never greets', async () => {
  const silentServer = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void silentServer.close());
  await once(silentServer, 'listening');
  const { port } = silentServer.address() as AddressInfo;

  const mailer = createMailer(`smtp://127.0.0.1:${port}`, 'test@example.com');

  await expect(mailer.verifyConnection()).rejects.toMatchObject({ code: 'mail_unavailable' });
});
