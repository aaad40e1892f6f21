import built from '../../assets/generated/characters.json';

export interface CharacterFacts {
  /** For each numbered syllable, the characters of both scripts that can be read so. */
  bySyllable: Record<string, string>;
  /** A word as a sentence has it, and another spelling that is right for it: ["計畫", "計劃"]. */
  spellings: [string, string][];
  /** Longer words in which a character is no word of its own: the 一 of 一起, the 他 of 其他, the 念 of 想念. */
  fixedWords: string[];
}

const facts = built as CharacterFacts;

let readingsByCharacter: Map<string, string[]> | undefined;

/** Every numbered reading of a character, in no particular order. */
export function readingsOf(character: string): readonly string[] {
  if (!readingsByCharacter) {
    readingsByCharacter = new Map();
    for (const [syllable, characters] of Object.entries(facts.bySyllable)) {
      for (const each of characters) {
        const known = readingsByCharacter.get(each);
        if (known) known.push(syllable);
        else readingsByCharacter.set(each, [syllable]);
      }
    }
  }
  return readingsByCharacter.get(character) ?? [];
}

export const SPELLINGS: readonly (readonly [string, string])[] = facts.spellings;
export const FIXED_WORDS: ReadonlySet<string> = new Set(facts.fixedWords);
