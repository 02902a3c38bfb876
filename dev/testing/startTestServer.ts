import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { createAccountApi } from '@/services/account/accountApi';
import { createApiClient } from '@/services/api/apiClient';
import type { Services } from '@/services/services';
import { createSyncApi } from '@/services/sync/syncApi';

/** What a test needs of a server, real or fake. */
export interface TestServer {
  connect(tokenStore: Services['tokenStore']): Pick<Services, 'accountApi' | 'syncApi'>;
  getResetCode(email: string): Promise<string | undefined> | string | undefined;
}

/** Starts the real API on a free loopback port, with a temporary PostgreSQL database. */
export async function startTestServer() {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/startTestServer.ts'], {
    cwd: 'server',
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const url = await readUrl(child.stdout);

  const server: TestServer = {
    connect(tokenStore) {
      const api = createApiClient({ getBaseUrl: async () => url, tokenStore });
      return { api, accountApi: createAccountApi(api), syncApi: createSyncApi(api) };
    },
    async getResetCode(email) {
      const response = await fetch(`${url}/dev/mail?to=${encodeURIComponent(email)}`);
      const { messages } = (await response.json()) as { messages: { code: string }[] };
      return messages[0]?.code;
    },
  };

  async function stop(): Promise<void> {
    child.kill('SIGTERM');
    await exit;
  }

  return { ...server, url, stop };
}

export type RunningTestServer = Awaited<ReturnType<typeof startTestServer>>;

function readUrl(output: NodeJS.ReadableStream): Promise<string> {
  return new Promise((resolve, reject) => {
    createInterface(output)
      .on('line', (line) => {
        const url = /^API listening on (\S+)/.exec(line)?.[1];
        if (url) resolve(url);
      })
      .on('close', () =>
        reject(
          new Error('The test server exited. It needs `npm ci --prefix server` and PostgreSQL.'),
        ),
      );
  });
}
