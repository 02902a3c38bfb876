import { existsSync } from 'node:fs';

import concurrently from 'concurrently';

const hasServerPackages = existsSync('server/node_modules');

console.log(`
Browser preview: press w, or open the web address below.
Phone: install the development build once (npm run android, or npm run ios), then open it.
`);
if (!hasServerPackages) {
  console.log('The API is off, because its packages are missing: run npm ci --prefix server.\n');
}

const commands = [
  { command: 'expo start dev --dev-client --scheme nearside', env: { EXPO_NO_TELEMETRY: '1' } },
  ...(hasServerPackages ? [{ command: 'npm run dev --prefix server --silent' }] : []),
];

// `raw` gives Expo the terminal, for its QR code and key commands. If the API cannot start it says
// why and exits, and the app runs on without it.
concurrently(commands, { raw: true, successCondition: 'command-0' }).result.catch(() => {
  process.exitCode = 1;
});
