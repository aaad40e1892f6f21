import { isSyllable, LONGEST_SYLLABLE } from './inventory';
import type { TypedLetter } from './letters';
import { readPiece, type Piece } from './piece';
import type { Syllable } from './syllable';

export type SyllableStatus = 'right' | 'tone' | 'spelling' | 'missing' | 'extra';

export interface AlignedSyllable {
  status: SyllableStatus;
  expected?: Syllable;
  typed?: Piece;
}

export interface Alignment {
  syllables: AlignedSyllable[];
  /** Zero exactly when every syllable is right. */
  cost: number;
}

// A misspelling is cheaper than a missing syllable plus an extra one, but two unrelated ones are not,
// so a syllable that was typed right keeps its place when a neighbour is dropped or added.
const COST = {
  tone: 3,
  spelling: 6,
  everyLetterWrong: 8,
  missing: 10,
  extra: 10,
  notASyllable: 3,
  spansGap: 5,
  secondMark: 12,
};

function editDistance(a: string, b: string): number {
  let above = Array.from({ length: b.length + 1 }, (_, column) => column);
  for (let row = 1; row <= a.length; row++) {
    const current = [row];
    for (let column = 1; column <= b.length; column++) {
      const swap = above[column - 1]! + (a[row - 1] === b[column - 1] ? 0 : 1);
      current.push(Math.min(swap, above[column]! + 1, current[column - 1]! + 1));
    }
    above = current;
  }
  return above[b.length]!;
}

function oddness(piece: Piece): number {
  return (piece.hasGap ? COST.spansGap : 0) + (piece.markCount > 1 ? COST.secondMark : 0);
}

function pair(typed: Piece, expected: Syllable): [SyllableStatus, number] {
  const toneCost = typed.tone === expected.tone ? 0 : COST.tone;
  if (typed.letters === expected.letters && typed.erhua === expected.erhua) {
    return toneCost === 0 ? ['right', 0] : ['tone', toneCost + oddness(typed) / 2];
  }
  const share =
    editDistance(typed.letters, expected.letters) / Math.max(typed.letters.length, expected.letters.length);
  const shapeCost = (isSyllable(typed.letters) ? 0 : COST.notASyllable) + oddness(typed);
  return ['spelling', COST.spelling + share * COST.everyLetterWrong + toneCost + shapeCost];
}

function extraCost(piece: Piece): number {
  return (
    COST.extra + oddness(piece) + (isSyllable(piece.letters) ? 0 : COST.notASyllable * piece.letters.length)
  );
}

/** For each letter, every piece that can start there, with how many letters it takes. */
export type PieceTable = readonly (readonly { piece: Piece; length: number }[])[];

export function tabulatePieces(letters: readonly TypedLetter[]): PieceTable {
  return letters.map((_, start) => {
    const pieces = [];
    for (let length = Math.min(LONGEST_SYLLABLE, letters.length - start); length > 0; length--) {
      const run = letters.slice(start, start + length);
      for (const suffixLength of run[length - 1]?.letter === 'r' ? [0, 1, 2] : [0]) {
        const piece = readPiece(run, suffixLength);
        if (piece) pieces.push({ piece, length });
      }
    }
    return pieces;
  });
}

interface Path {
  cost: number;
  step?: AlignedSyllable;
  rest?: Path;
}

/** The cheapest way to cut the typed letters into the word's own syllables. */
export function align(pieces: PieceTable, reading: readonly Syllable[]): Alignment {
  const best: Path[][] = Array.from({ length: pieces.length + 1 }, () => []);
  for (let at = pieces.length; at >= 0; at--) {
    for (let index = reading.length; index >= 0; index--) {
      const expected = reading[index];
      const candidates = pieces[at] ?? [];
      let path: Path = { cost: expected || at < pieces.length ? Infinity : 0 };
      const consider = (step: AlignedSyllable, cost: number, rest: Path): void => {
        if (cost + rest.cost < path.cost) path = { cost: cost + rest.cost, step, rest };
      };
      if (expected) {
        for (const { piece, length } of candidates) {
          if (piece.erhua && !expected.erhua) continue;
          const [status, cost] = pair(piece, expected);
          consider({ status, expected, typed: piece }, cost, best[at + length]![index + 1]!);
        }
        consider({ status: 'missing', expected }, COST.missing, best[at]![index + 1]!);
      }
      for (const { piece, length } of candidates) {
        if (!piece.erhua)
          consider({ status: 'extra', typed: piece }, extraCost(piece), best[at + length]![index]!);
      }
      best[at]![index] = path;
    }
  }
  const syllables: AlignedSyllable[] = [];
  for (let path = best[0]![0]; path?.step; path = path.rest) syllables.push(path.step);
  return { syllables, cost: best[0]![0]!.cost };
}
