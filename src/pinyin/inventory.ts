import { standardSpelling } from './syllable';

const FINALS_BY_INITIALS: Record<string, string> = {
  '': 'a ai an ang ao e ei en eng er o ou',
  b: 'a ai an ang ao ei en eng i ian iao ie in ing o u',
  p: 'a ai an ang ao ei en eng i ian iao ie in ing o ou u',
  m: 'a ai an ang ao e ei en eng i ian iao ie in ing iu o ou u',
  f: 'a an ang ei en eng o ou u',
  d: 'a ai an ang ao e ei en eng i ia ian iao ie ing iu ong ou u uan ui un uo',
  t: 'a ai an ang ao e ei eng i ian iao ie ing ong ou u uan ui un uo',
  n: 'a ai an ang ao e ei en eng i ian iang iao ie in ing iu ong ou u uan uo v ve g',
  l: 'a ai an ang ao e ei eng i ia ian iang iao ie in ing iu o ong ou u uan un uo v ve',
  'g k h': 'a ai an ang ao e ei en eng ong ou u ua uai uan uang ui un uo',
  'j q x': 'i ia ian iang iao ie in ing iong iu u uan ue un',
  'zh ch sh': 'a ai an ang ao e ei en eng i ong ou u ua uai uan uang ui un uo',
  r: 'an ang ao e en eng i ong ou u uan ui un uo',
  'z c s': 'a ai an ang ao e ei en eng i ong ou u uan ui un uo',
  y: 'a an ang ao e i in ing o ong ou u uan ue un',
  w: 'a ai an ang ei en eng o u',
};

const SYLLABLES = new Set(
  Object.entries(FINALS_BY_INITIALS).flatMap(([initials, finals]) =>
    initials.split(' ').flatMap((initial) => finals.split(' ').map((final) => initial + final)),
  ),
);

/** "zhuang" and the "er" of the erhua suffix. */
export const LONGEST_SYLLABLE = 8;

export function isSyllable(letters: string): boolean {
  return SYLLABLES.has(standardSpelling(letters));
}
