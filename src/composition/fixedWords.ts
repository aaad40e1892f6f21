import { FIXED_WORDS } from './characterFacts';

const LONGEST_FIXED_WORD = 4;

/** The longer words that hold all of characters[start, end), with where each starts. */
export function wordsAround(
  characters: readonly string[],
  start: number,
  end: number,
): { word: string; at: number }[] {
  const words = [];
  for (let from = Math.max(0, end - LONGEST_FIXED_WORD); from <= start; from++) {
    let word = characters.slice(from, end - 1).join('');
    for (let to = end; to <= Math.min(characters.length, from + LONGEST_FIXED_WORD); to++) {
      word += characters[to - 1];
      if (FIXED_WORDS.has(word)) words.push({ word, at: from });
    }
  }
  return words;
}
