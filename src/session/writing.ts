/** How each character of a word went, in order: what the recogniser read, or SKIPPED. */
export interface WrittenCharacter {
  read: string;
  isRight: boolean;
}

/** A character that has no template, and so was not graded. */
export const SKIPPED: WrittenCharacter = { read: '-', isRight: true };

export function judgeCharacter(intended: string, topFive: readonly string[]): WrittenCharacter {
  const isRight = topFive.includes(intended);
  return { read: isRight ? intended : (topFive[0] ?? '?'), isRight };
}

export function outcomeOfWriting(written: readonly WrittenCharacter[]): 'correct' | 'wrong' | 'skipped' {
  if (written.every((character) => character === SKIPPED)) return 'skipped';
  return written.every(({ isRight }) => isRight) ? 'correct' : 'wrong';
}

/** One line on each character that was not recognised, from the stored readings. */
export function explainWriting(intended: string, read: string): string[] {
  const readings = [...read];
  return [...intended].flatMap((character, at) => {
    const reading = readings[at];
    if (reading === character) return [];
    if (reading === SKIPPED.read) return [`${character} was skipped.`];
    return [
      reading === '?' ? `${character} was not recognised.` : `Your ${character} looked more like ${reading}.`,
    ];
  });
}
