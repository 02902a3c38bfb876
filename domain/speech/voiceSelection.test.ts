import { selectVoice } from './voiceSelection';

const buildVoice = (identifier: string, language: string) => ({
  identifier,
  language,
  isEnhanced: false,
});

test('prefers a British voice', () => {
  const voices = [buildVoice('samantha', 'en-US'), buildVoice('daniel', 'en-GB')];
  expect(selectVoice(voices)?.identifier).toBe('daniel');
});

test('prefers a voice that works offline', () => {
  const voices = [
    buildVoice('en-gb-x-gba-network', 'en-GB'),
    buildVoice('en-gb-x-gba-local', 'en-GB'),
  ];
  expect(selectVoice(voices)?.identifier).toBe('en-gb-x-gba-local');
});

test('selects nothing where no voice is English', () => {
  expect(selectVoice([buildVoice('amelie', 'fr-FR')])).toBeNull();
});
