import { NEUTRAL, parseReading, type Syllable } from '../../../src/pinyin/syllable';
import { charactersOf } from '../../../src/pinyin/toneChange';

export interface WrittenWord {
  hanzi: string;
  reading: string;
}

export interface SpokenWord {
  hanzi: string;
  reading: string;
  /** The character of each syllable. */
  characters: string[];
  /** With the tones that are heard. */
  syllables: Syllable[];
}

/** Within a word, a third tone before a third tone rises. */
export function spokenSyllables(reading: string): Syllable[] {
  return parseReading(reading).map((syllable, index, all) =>
    syllable.tone === 3 && all[index + 1]?.tone === 3 ? { ...syllable, tone: 2 } : syllable,
  );
}

/** The words between two pauses. Working backwards gives wǒ hén hǎo and wó yě hén hǎo. */
export function speakPhrase(words: readonly WrittenWord[]): SpokenWord[] {
  const spoken = words.map(({ hanzi, reading }): SpokenWord => {
    const syllables = spokenSyllables(reading);
    return { hanzi, reading, syllables, characters: charactersOf(hanzi, syllables) };
  });
  for (let index = spoken.length - 2; index >= 0; index--) {
    const { syllables, characters } = spoken[index]!;
    const [last, next] = [syllables.at(-1)!, spoken[index + 1]!.syllables[0]!];
    const risesAsBu = characters.at(-1) === '不' && last.tone === 4 && next.tone === 4;
    if (risesAsBu || (last.tone === 3 && next.tone === 3)) last.tone = 2;
  }
  return spoken;
}

/** True as well of two readings that are the same. */
export function differOnlyByNeutralTones(first: string, second: string): boolean {
  const [these, those] = [parseReading(first), parseReading(second)];
  return (
    these.length === those.length &&
    these.every(({ letters, tone, erhua }, index) => {
      const other = those[index]!;
      const tonesAgree = tone === other.tone || tone === NEUTRAL || other.tone === NEUTRAL;
      return letters === other.letters && erhua === other.erhua && tonesAgree;
    })
  );
}
