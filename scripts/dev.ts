import { existsSync } from 'node:fs';

import { runDevCommands } from './runDevCommands';

const hasServerPackages = existsSync('server/node_modules');

console.log(`
Browser preview: press w, or open the web address below.
Phone: install the development build once (npm run android, or npm run ios), then open it.
`);
if (!hasServerPackages) {
  console.log('The API is off, because its packages are missing: run npm ci --prefix server.\n');
}

runDevCommands(
  { command: 'expo start dev --dev-client --scheme nearside', env: { EXPO_NO_TELEMETRY: '1' } },
  hasServerPackages ? 'npm run dev --prefix server --silent' : undefined,
).catch(() => {
  process.exitCode = 1;
});
