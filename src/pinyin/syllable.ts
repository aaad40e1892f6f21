/** 5 is the neutral tone. */
export type Tone = 1 | 2 | 3 | 4 | 5;

export interface Syllable {
  /** Lower-case letters with v for ü, without the erhua suffix. */
  letters: string;
  tone: Tone;
  erhua: boolean;
}

export const NEUTRAL = 5;
export const TONES: readonly Tone[] = [1, 2, 3, 4, 5];
const COMBINING_MARKS = ['\u0304', '\u0301', '\u030c', '\u0300', ''];

/** Reads the stored form, "na3 r5" or "lv4 se4". Throws on anything else. */
export function parseReading(numbered: string): Syllable[] {
  const syllables: Syllable[] = [];
  for (const part of numbered.split(' ')) {
    const previous = syllables[syllables.length - 1];
    if (!/^[a-z]+[1-5]$/.test(part)) throw new Error(`"${numbered}" is not numbered pinyin`);
    if (part === 'r5' && previous) previous.erhua = true;
    else syllables.push({ letters: part.slice(0, -1), tone: Number(part.slice(-1)) as Tone, erhua: false });
  }
  return syllables;
}

export function formatReading(syllables: readonly Syllable[]): string {
  return syllables.map(({ letters, tone, erhua }) => `${letters}${tone}${erhua ? ' r5' : ''}`).join(' ');
}

/** The mark goes on a or e, on the o of ou, and otherwise on the last vowel. */
export function markPosition(letters: string): number {
  const preferred = letters.search(/[ae]|ou/i);
  return preferred >= 0 ? preferred : Math.max(0, letters.search(/[iouvü][^iouvü]*$/i));
}

export function addToneMark(letters: string, tone: Tone): string {
  const after = markPosition(letters) + 1;
  const marked = letters.slice(0, after) + COMBINING_MARKS[tone - 1] + letters.slice(after);
  return marked.replace(/v/g, 'ü').replace(/V/g, 'Ü').normalize('NFC');
}

export function markSyllable({ letters, tone, erhua }: Syllable): string {
  return addToneMark(letters, tone) + (erhua ? 'r' : '');
}

/** Spells a word with marks: "nv3 er2" is nǚ’ér. */
export function markReading(numbered: string): string {
  return parseReading(numbered)
    .map(
      (syllable, index) => (index > 0 && /^[aeo]/.test(syllable.letters) ? '’' : '') + markSyllable(syllable),
    )
    .join('');
}

/** After j, q, x and y the u is a ü, so a v there is the same letter. */
export function standardSpelling(letters: string): string {
  return letters.replace(/^([jqxy])v/, '$1u');
}

export function toneName(tone: Tone): string {
  return tone === NEUTRAL ? 'neutral' : `tone ${tone}`;
}
