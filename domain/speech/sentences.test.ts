import fc from 'fast-check';

import { splitSentences } from './sentences';

test('splits at sentence ends, and not at a decimal point', () => {
  expect(splitSentences('It is 12.8 metres long. Is that legal? 44 people wait.')).toEqual([
    'It is 12.8 metres long. ',
    'Is that legal? ',
    '44 people wait.',
  ]);
});

test('keeps a closing quotation mark with its sentence', () => {
  expect(splitSentences('He says, "Stop." She brakes.')).toEqual([
    'He says, "Stop." ',
    'She brakes.',
  ]);
});

test('loses no character', () => {
  fc.assert(fc.property(fc.string(), (text) => splitSentences(text).join('') === text));
});
