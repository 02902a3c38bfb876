import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
// The production entry logs the port as JSON, and the dev entries print a URL.
const PORT_PATTERN = /(?:"port":|listening on http:\/\/.+:)(\d+)/;

/** Runs Node with `nodeArguments` in server/, with `variables` added to the environment. */
export function spawnServer(nodeArguments: string[], variables: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PORT: '0', ...variables },
  });
  let stderr = '';
  child.stderr.on('data', (chunk: Buffer) => (stderr += chunk.toString()));
  const exit = once(child, 'close').then(() => ({ exitCode: child.exitCode, stderr }));

  const url = new Promise<string>((resolve) => {
    createInterface(child.stdout).on('line', (line) => {
      const port = PORT_PATTERN.exec(line)?.[1];
      if (port) resolve(`http://127.0.0.1:${port}`);
    });
  });

  return {
    pid: Number(child.pid),
    waitForExit: () => exit,
    async waitForUrl(): Promise<string> {
      const result = await Promise.race([url, exit]);
      if (typeof result !== 'string') throw new Error(`The server exited: ${result.stderr}`);
      return result;
    },
    terminate() {
      child.kill('SIGTERM');
      return exit;
    },
  };
}

/** The production entry's variables, with no payment provider. Nothing may send mail with them. */
export function createProductionVariables(databaseUrl: string): NodeJS.ProcessEnv {
  return {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'test@example.com',
  };
}
