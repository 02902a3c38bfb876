import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';

const require = createRequire(import.meta.url);
// One family for each weight, so that an Inter installed on the system is never selected.
for (const face of ['500Medium', '700Bold']) {
  const fontPath = require.resolve(`@expo-google-fonts/inter/${face}/Inter_${face}.ttf`);
  GlobalFonts.registerFromPath(fontPath, `Inter${Number.parseInt(face, 10)}`);
}

const measuringContext = createCanvas(1, 1).getContext('2d');

export function getFont(size: number, weight: number): string {
  return `${size}px Inter${weight}`;
}

export function measureText(text: string, size: number, weight = 700): number {
  measuringContext.font = getFont(size, weight);
  return measuringContext.measureText(text).width;
}

/** Prefers a break at the end of a sentence, and avoids one between a number and its unit. */
function getBreakPenalty(word: string, nextWord: string): number {
  if (/[.:?]$/.test(word)) return 0.7;
  return /\d$/.test(word) && /^(hour|minute|day|degree|metre|centimetre)/.test(nextWord) ? 1.3 : 1;
}

/** Returns one line, or the two most even lines. Throws if two lines exceed `maxWidth`. */
export function wrapText(text: string, size: number, weight: number, maxWidth: number): string[] {
  if (measureText(text, size, weight) <= maxWidth) return [text];
  const words = text.split(' ');
  const [bestSplit] = words
    .map((word, index) => {
      const lines = [words.slice(0, index + 1).join(' '), words.slice(index + 1).join(' ')];
      const width = Math.max(...lines.map((line) => measureText(line, size, weight)));
      return { lines, width, cost: width * getBreakPenalty(word, words[index + 1] ?? '') };
    })
    .filter((split) => split.width <= maxWidth)
    .sort((first, second) => first.cost - second.cost);
  if (!bestSplit) throw new Error(`"${text}" exceeds two lines of ${maxWidth} px.`);
  return bestSplit.lines;
}
