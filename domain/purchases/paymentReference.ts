const REFERENCE_CHARACTER_COUNT = 16;

/** The spelling that the app shows and shares. */
const GROUPED_REFERENCE_PATTERN = /\b[0-9a-z]{4}(-[0-9a-z]{4}){3}\b/i;

/** Removes the spacing and punctuation of a reference, and any text pasted around it. */
export function compactReference(input: string): string {
  const reference = GROUPED_REFERENCE_PATTERN.exec(input)?.[0] ?? input;
  return reference.replace(/[^0-9a-z]/gi, '').toUpperCase();
}

/** Returns a message for the learner, or null where `input` is worth sending to the server. */
export function getReferenceError(input: string): string | null {
  const characterCount = compactReference(input).length;
  if (characterCount === REFERENCE_CHARACTER_COUNT) return null;
  if (characterCount === 0) return 'Enter your payment reference';
  return `A reference has ${REFERENCE_CHARACTER_COUNT} letters and numbers. This has ${characterCount}.`;
}
