import type { Piece } from './segment';

/** What surrounds one word of a sentence. */
export interface Context {
  /** All the text on either side. */
  before: string;
  after: string;
  previous?: Piece;
  next?: Piece;
  /** The words after this one, as far as the next punctuation. */
  restOfClause: readonly Piece[];
}

export const NUMERALS = '零一二两三四五六七八九十百千万亿';

export function textOf(words: readonly { hanzi: string }[]): string {
  return words.map(({ hanzi }) => hanzi).join('');
}

export function contextAt(pieces: readonly Piece[], index: number): Context {
  const rest = pieces.slice(index + 1);
  const clauseEnd = rest.findIndex(({ sense }) => !sense);
  return {
    before: textOf(pieces.slice(0, index)),
    after: textOf(rest),
    previous: pieces[index - 1],
    next: rest[0],
    restOfClause: clauseEnd < 0 ? rest : rest.slice(0, clauseEnd),
  };
}

/** Whether the word's main part of speech is one of these. */
export function isMainly(piece: Piece | undefined, ...parts: string[]): boolean {
  return parts.includes(piece?.sense?.pos[0] ?? '');
}

export function canBe(piece: Piece | undefined, ...parts: string[]): boolean {
  return piece?.sense?.pos.some((part) => parts.includes(part)) ?? false;
}
