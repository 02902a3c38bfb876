import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

/**
 * Runs both commands until `appCommand` exits, and rejects if that one fails.
 * If `apiCommand` exits first, `appCommand` runs on without it.
 */
export async function runDevCommands(
  appCommand: ConcurrentlyCommandInput,
  apiCommand?: ConcurrentlyCommandInput,
): Promise<void> {
  // `raw` gives Expo the terminal, for its QR code and key commands.
  const { commands, result } = concurrently(apiCommand ? [appCommand, apiCommand] : [appCommand], {
    raw: true,
    successCondition: 'command-0',
  });
  const [app, api] = commands;
  // Expo reads Ctrl-C as a key press in raw mode, so the terminal sends the API no SIGINT.
  app?.close.subscribe(() => api?.kill());
  await result;
}
