import { BRITISH_VOICE, createFakeSpeechEngine } from '@/dev/fakes/fakeSpeechEngine';

import { createCaptionNarrator } from './captionNarrator';

const captions = [
  { startMs: 1000, endMs: 3000, text: 'First.' },
  { startMs: 3000, endMs: 9000, text: 'Second.' },
  { startMs: 9000, endMs: 12_000, text: 'Third.' },
];

function setUpNarrator(rate = 1) {
  const speech = createFakeSpeechEngine();
  const onFailure = jest.fn();
  const narrator = createCaptionNarrator({
    captions,
    speech,
    voice: BRITISH_VOICE,
    rate,
    onFailure,
  });

  async function updateTimes(...timesMs: number[]) {
    for (const timeMs of timesMs) {
      await Promise.resolve();
      narrator.updateTime(timeMs);
    }
  }
  return { speech, narrator, onFailure, updateTimes };
}

it('is silent before the first caption', async () => {
  const { speech, updateTimes } = setUpNarrator();
  await updateTimes(0, 500);
  expect(speech.spokenTexts).toEqual([]);
});

it('speaks a caption once', async () => {
  const { speech, updateTimes } = setUpNarrator();
  await updateTimes(1000);
  speech.endUtterance('done');
  await updateTimes(1500, 2000);
  expect(speech.spokenTexts).toEqual(['First.']);
});

it('finishes a sentence that overruns before it starts the next', async () => {
  const { speech, updateTimes } = setUpNarrator();
  await updateTimes(1000, 2500, 3500);
  expect(speech.spokenTexts).toEqual(['First.']);

  speech.endUtterance('done');
  await updateTimes(3750);
  expect(speech.spokenTexts).toEqual(['First.', 'Second.']);
});

it('moves to the new caption after a seek', async () => {
  const { speech, updateTimes } = setUpNarrator();
  await updateTimes(1000, 9000, 9250);
  expect(speech.spokenTexts).toEqual(['First.', 'Third.']);
});

it('repeats an interrupted caption when playback resumes', async () => {
  const { speech, narrator, updateTimes } = setUpNarrator();
  await updateTimes(1000);
  narrator.stopSpeaking();
  expect(speech.isSpeaking()).toBe(false);

  await updateTimes(1250);
  expect(speech.spokenTexts).toEqual(['First.', 'First.']);
});

it('reports a failure once and then stays silent', async () => {
  const { speech, onFailure, updateTimes } = setUpNarrator();
  await updateTimes(1000);
  speech.endUtterance('failed');
  await updateTimes(2500, 3500);
  expect(onFailure).toHaveBeenCalledTimes(1);
  expect(speech.spokenTexts).toEqual(['First.']);
});

it('raises a rate that is too slow for the captions', async () => {
  const { speech, updateTimes } = setUpNarrator(0.5);
  const speak = jest.spyOn(speech, 'speak');
  await updateTimes(1000);
  expect(speak).toHaveBeenCalledWith('First.', { voice: BRITISH_VOICE, rate: 0.8 });
});
