import { NEUTRAL, type Tone } from './syllable';

/** One letter of the input, with whatever was typed between it and the next letter. */
export interface TypedLetter {
  /** a to z, with v for ü. A digit that follows no letter stands here as itself. */
  letter: string;
  marks: Tone[];
  digits: string;
  /** A space, an apostrophe or other punctuation follows. */
  gapAfter: boolean;
  /** Where the letter, its marks and its digits lie in the input. */
  start: number;
  end: number;
}

const LOOKALIKES: Record<string, string> = { ɑ: 'a', ɡ: 'g', ı: 'i' };
const DIAERESIS = '\u0308';
const TONE_OF_MARK: Record<string, Tone> = {
  '\u0304': 1,
  '\u0301': 2,
  '\u030c': 3,
  '\u0306': 3,
  '\u0300': 4,
  ˉ: 1,
  ˊ: 2,
  ˇ: 3,
  ˋ: 4,
};
// These stand in for an apostrophe on many keyboards. Decomposed, ´ would pass for a second tone.
const APOSTROPHES = /[´ʼʻʹ]/;
const INVISIBLE = /[\p{Cf}\u034f\ufe00-\ufe0f\u3164]/u;

export interface TypedText {
  letters: TypedLetter[];
  /** The first letter or accent that pinyin does not have. */
  foreign?: string;
}

/** Reads pinyin as keyboards produce it: any width and case, composed or combining marks, odd spaces. */
export function readLetters(input: string): TypedText {
  const letters: TypedLetter[] = [];
  let foreign: string | undefined;
  let end = 0;
  for (const character of input) {
    const start = end;
    end += character.length;
    if (INVISIBLE.test(character)) continue;
    for (const part of APOSTROPHES.test(character) ? "'" : character.normalize('NFKD').toLowerCase()) {
      const last = letters[letters.length - 1];
      const letter = LOOKALIKES[part] ?? part;
      const mark = TONE_OF_MARK[part];
      if (/[a-z]/.test(letter) || (!last && /\d/.test(part))) {
        letters.push({ letter, marks: [], digits: '', gapAfter: false, start, end });
        continue;
      }
      if (last && mark) last.marks.push(mark);
      else if (last && /\d/.test(part)) last.digits += part;
      else if (last && /[uv]/.test(last.letter) && !last.digits && (part === DIAERESIS || part === ':'))
        last.letter = 'v';
      else {
        if (/[\p{L}\p{M}\p{N}]/u.test(part))
          foreign ??= /\p{M}/u.test(character) ? input.slice(last?.start, end) : character;
        else if (last) last.gapAfter = true;
        continue;
      }
      last.end = end;
    }
  }
  return { letters, foreign };
}

export function spell(letters: readonly TypedLetter[]): string {
  return letters.reduce((text, { letter }) => text + letter, '');
}

export function toneMarks(letters: readonly TypedLetter[]): Tone[] {
  return letters.flatMap(({ marks }) => marks);
}

/** The tone that marks and digits give, or undefined where they disagree or are no tone. */
export function toneGiven(marks: readonly Tone[], digits: string): Tone | undefined {
  if (marks.length > 1 || !/^[0-5]?$/.test(digits)) return undefined;
  if (!digits) return marks[0] ?? NEUTRAL;
  const tone = (Number(digits) || NEUTRAL) as Tone;
  return (marks[0] ?? tone) === tone ? tone : undefined;
}
