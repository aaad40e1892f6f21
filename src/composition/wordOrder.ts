import type { DiffStep } from './diff';

export interface Move {
  text: string;
  /** The steps where the text belongs, and those where it was typed. */
  from: number[];
  to: number[];
}

/** The longest text that is lacking at some steps and typed at others. */
function longestMove(steps: readonly DiffStep[], moves: readonly Move[]): Move | undefined {
  const isLacking = (at: number): boolean =>
    steps[at]?.kind !== 'same' &&
    steps[at]?.expected !== undefined &&
    !moves.some(({ from }) => from.includes(at));
  const isSurplus = (at: number): boolean =>
    steps[at]?.kind !== 'same' && steps[at]?.typed !== undefined && !moves.some(({ to }) => to.includes(at));
  let longest: Move | undefined;
  steps.forEach((_, from) => {
    if (!isLacking(from)) return;
    steps.forEach((__, to) => {
      const move: Move = { text: '', from: [], to: [] };
      for (
        let n = 0;
        steps[from + n]?.expected === steps[to + n]?.typed && isLacking(from + n) && isSurplus(to + n);
        n++
      ) {
        move.text += steps[from + n]?.expected;
        move.from.push(from + n);
        move.to.push(to + n);
      }
      if (move.from.length > (longest?.from.length ?? 0)) longest = move;
    });
  });
  return longest;
}

/** Finds what was typed right but in the wrong place. `isWholeWords` rules out chance matches of part of a word. */
export function findMoves(
  steps: readonly DiffStep[],
  isWholeWords: (from: readonly number[]) => boolean,
): Move[] {
  const moves: Move[] = [];
  for (let move = longestMove(steps, moves); move; move = longestMove(steps, moves)) moves.push(move);
  const movedCount = moves.reduce((count, { text }) => count + 2 * [...text].length, 0);
  const slipCount = steps.reduce(
    (count, { kind, expected, typed }) =>
      count + (kind === 'same' ? 0 : Number(!!expected) + Number(!!typed)),
    0,
  );
  return movedCount === slipCount ? moves : moves.filter(({ from }) => isWholeWords(from));
}
