/** Runs `shutDown` once, on the first SIGINT or SIGTERM. Later signals do not interrupt it. */
export function registerShutdown(shutDown: () => Promise<void>): void {
  let shutdown: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      shutdown ??= shutDown();
    });
  }
}
