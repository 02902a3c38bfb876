/**
 * Splits after a full stop, question mark or exclamation mark that a capital or digit follows.
 * Joining the result gives `text` again.
 */
export function splitSentences(text: string): string[] {
  return text.match(/[\s\S]+?(?:[.?!]['"’”)]?\s+(?=['"‘“]?[A-Z\d])|$)/g) ?? [];
}
