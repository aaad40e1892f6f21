import { LONGEST_PINYIN_ANSWER } from './gradePinyin';
import { isSyllable } from './inventory';
import { readLetters, spell } from './letters';
import type { Piece } from './piece';
import { splitSyllables } from './split';
import { addToneMark, markSyllable, NEUTRAL, type Tone } from './syllable';

export type ToneInput = 'numbers' | 'marks';

export interface FieldState {
  text: string;
  caret: number;
}

function syllablesOf(text: string): Piece[] {
  return text.length > LONGEST_PINYIN_ANSWER ? [] : splitSyllables(text);
}

function syllableAtCaret({ text, caret }: FieldState): Piece | undefined {
  const pieces = syllablesOf(text);
  return pieces.filter(({ start }) => start < caret).pop() ?? pieces[0];
}

function replacePiece({ text, caret }: FieldState, { start, end }: Piece, replacement: string): FieldState {
  return {
    text: text.slice(0, start) + replacement + text.slice(end),
    caret: start + replacement.length + Math.max(0, caret - end),
  };
}

/** Gives the syllable at the caret this tone, in place of any that it has. */
export function applyTone(field: FieldState, tone: Tone, style: ToneInput): FieldState {
  const piece = syllableAtCaret(field);
  if (!piece) return field;
  const typed = field.text.slice(piece.start, piece.end);
  const bare = typed
    .normalize('NFKD')
    .replace(/[\u0300\u0301\u0304\u0306\u030cˉˊˇˋ\d]/g, '')
    .normalize('NFC');
  // The er of na3er is a suffix, so the tone goes before it.
  const suffix =
    piece.erhua && spell(readLetters(typed).letters).length > piece.letters.length + 1 ? 'er' : '';
  const stem = bare.slice(0, bare.length - suffix.length);
  const toned = style === 'numbers' ? stem + tone : addToneMark(stem.replace(/u:/i, 'v'), tone);
  return replacePiece(field, piece, toned + suffix);
}

/** Turns the u of nu, lu, nue or lue at the caret into ü; anywhere else, types a ü. */
export function applyUmlaut(field: FieldState): FieldState {
  const { text, caret } = field;
  const before = text.slice(0, caret).normalize('NFD');
  const changed = before.replace(/([nl]u)(?=\p{M}?e?\p{M}?\d?$)(?!\u0308)/iu, '$1\u0308');
  const typed = changed === before ? `${text.slice(0, caret)}ü` : changed.normalize('NFC');
  return { text: typed + text.slice(caret), caret: typed.length };
}

/** The input as the grader reads it, with marks: "ni3hao3" is "nǐ hǎo". */
export function previewMarks(text: string): string {
  return syllablesOf(text)
    .map(({ letters, tone, erhua, start, end }) =>
      tone && (isSyllable(letters) || tone === NEUTRAL)
        ? markSyllable({ letters, tone, erhua })
        : text.slice(start, end),
    )
    .join(' ');
}
