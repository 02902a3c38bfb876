import { BRITISH_VOICE, createFakeSpeechEngine } from '@/dev/fakes/fakeSpeechEngine';

import { findVoice } from './findVoice';
import type { SpeechEngine } from './speechEngine';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function findVoiceWith(getVoices: SpeechEngine['getVoices']) {
  const result = findVoice({ ...createFakeSpeechEngine(), getVoices });
  await jest.runAllTimersAsync();
  return result;
}

test('finds a voice that appears after an empty first list', async () => {
  const getVoices = jest.fn().mockResolvedValueOnce([]).mockResolvedValue([BRITISH_VOICE]);
  expect(await findVoiceWith(getVoices)).toBe(BRITISH_VOICE);
});

test.each([
  ['stays empty', async () => []],
  ['never resolves', () => new Promise<never>(() => undefined)],
  ['rejects', () => Promise.reject(new Error('No engine'))],
])('finds no voice where the list %s', async (_description, getVoices) => {
  expect(await findVoiceWith(getVoices)).toBeNull();
});
