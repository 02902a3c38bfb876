import { createFile } from 'mp4box';

import { readVideoFile } from './videoFile';
import { createTemporaryProject } from '../testing/temporaryProject';

const project = createTemporaryProject();
afterAll(() => project.remove());

it('reads the duration of an MP4 in milliseconds', () => {
  const movie = createFile().init({ timescale: 600, duration: 18_300 });
  const filePath = project.writeFile('clip.mp4', new Uint8Array(movie.getBuffer().buffer));
  expect(readVideoFile(filePath)?.durationMs).toBe(30_500);
});

it('gives no duration for another kind of file', () => {
  expect(readVideoFile(project.writeFile('text.mp4', 'text'))).toEqual({
    byteCount: 4,
    durationMs: null,
  });
});
