import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

import { readPlatformExports } from './exportMetadata';

const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e|scripts)\//;

const expectedVideoCount = readdirSync('assets', { recursive: true, encoding: 'utf8' }).filter(
  (file) => file.endsWith('.mp4'),
).length;

for (const { platform, bundlePath, assets } of readPlatformExports()) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  const videoCount = assets.filter(({ extension }) => extension === 'mp4').length;

  assert.ok(sources.includes('/app/App.tsx'), `${platform}: source paths have an unexpected form`);
  assert.deepEqual(developmentSources, [], `${platform}: the bundle holds development code`);
  assert.equal(videoCount, expectedVideoCount, `${platform}: videos in assets/ are not exported`);
  console.log(
    `${platform}: ${videoCount} videos, and no development code in ${sources.length} modules`,
  );
}
