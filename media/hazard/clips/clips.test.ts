import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { CLIPS } from '.';
import { createManifestEntry } from '../analysis/manifestEntry';
import { findStagingErrors } from '../analysis/stagingErrors';
import { MANIFEST_PATH } from '../paths';

for (const clip of CLIPS) {
  test(`${clip.id} has no staging errors`, () => {
    assert.deepEqual(findStagingErrors(clip), []);
  });
}

test('clips.json matches the scene scripts', () => {
  assert.deepEqual(JSON.parse(readFileSync(MANIFEST_PATH, 'utf8')), CLIPS.map(createManifestEntry));
});
