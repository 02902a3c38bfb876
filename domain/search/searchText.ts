const APOSTROPHES = /['`´‘’‛ʼ′＇]/g;

/** Applied to indexed text and to queries alike, so that "drivers hours" finds "Drivers’ hours". */
export function normaliseSearchText(text: string): string {
  return text.toLowerCase().replace(APOSTROPHES, '').replace(/\s+/g, ' ').trim();
}
