import { readingsOf } from './characterFacts';

/** `nearSound` is a slip of zh/z, ch/c, sh/s, n/l or n/ng. */
export type Likeness = 'sameSound' | 'otherTone' | 'nearSound';

const toneless = (syllable: string): string => syllable.slice(0, -1);
const blurred = (syllable: string): string =>
  toneless(syllable)
    .replace(/^([zcs])h/, '$1')
    .replace(/^l/, 'n')
    .replace(/ng$/, 'n');

type Sounds = readonly [exact: readonly string[], toneless: readonly string[], blurred: readonly string[]];
const LIKENESSES = ['sameSound', 'otherTone', 'nearSound'] as const;
const soundsByCharacter = new Map<string, Sounds>();

function soundsOf(character: string): Sounds {
  let sounds = soundsByCharacter.get(character);
  if (!sounds) {
    const readings = readingsOf(character);
    sounds = [readings, readings.map(toneless), readings.map(blurred)];
    soundsByCharacter.set(character, sounds);
  }
  return sounds;
}

/** For one text, a function that says where it has characters that sound like a given one, under any of their readings. */
export function indexBySound(text: readonly string[]): (character: string) => Map<number, Likeness> {
  const positions = LIKENESSES.map(() => new Map<string, number[]>());
  text.forEach((character, at) =>
    soundsOf(character).forEach((sounds, level) => {
      for (const sound of sounds) positions[level]!.set(sound, [...(positions[level]!.get(sound) ?? []), at]);
    }),
  );
  return (character) => {
    const found = new Map<number, Likeness>();
    soundsOf(character).forEach((sounds, level) => {
      for (const sound of sounds) {
        for (const at of positions[level]!.get(sound) ?? [])
          if (!found.has(at)) found.set(at, LIKENESSES[level]!);
      }
    });
    return found;
  };
}
