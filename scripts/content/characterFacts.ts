import path from 'node:path';
import { pinyin } from 'pinyin-pro';
import * as v from 'valibot';
import type { CharacterFacts } from '../../src/composition/characterFacts';
import type { Glossary } from './glossary';
import { CONTENT } from './paths';
import { readTable } from './table';

const FIRST_HANZI = 0x4e00;
const LAST_HANZI = 0x9fff;

/** Numerals, pronouns, and the characters whose other spellings depend on the word. */
const DEPENDS_ON_WORD = /[零一二两兩三四五六七八九十百千万萬亿億他她它你念錶嚐嘗姊姐]/;
/** In these the character is still a number or a pronoun: 第1, 1块钱, 她们. */
const STILL_ITSELF = /^(?:第.|一[块塊道]|[他她它你][们們好]|[零一二两兩三四五六七八九十]+[月号號])$/;
const WEEKDAYS = ['星期', '礼拜', '禮拜', '周', '週'].flatMap((week) =>
  [...'一二三四五六'].map((day) => week + day),
);

function charactersBySyllable(glossary: Glossary): Record<string, string> {
  const bySyllable: Record<string, string> = {};
  const add = (syllable: string, character: string): void => {
    const known = bySyllable[syllable] ?? '';
    if (/^[a-z]+[1-5]$/.test(syllable) && !known.includes(character))
      bySyllable[syllable] = known + character;
  };
  for (let code = FIRST_HANZI; code <= LAST_HANZI; code++) {
    const character = String.fromCodePoint(code);
    const readings = pinyin(character, { multiple: true, type: 'array', toneType: 'num', v: true });
    for (const reading of readings) add(reading.replace('0', '5'), character);
  }
  for (const { hanzi, traditional, readings, taiwanReadings } of glossary.senses) {
    for (const reading of [...readings, ...taiwanReadings]) {
      reading.split(' ').forEach((syllable, at) => {
        // A neutral tone inside a word belongs to the word, not to the character.
        if (syllable.endsWith('5') && hanzi.length > 1) return;
        add(syllable, hanzi.charAt(at));
        add(syllable, traditional.charAt(at));
      });
    }
  }
  return bySyllable;
}

/** `listSpellings` holds the TOCFL list's spellings of each word, the usual one first. */
export function buildCharacterFacts(glossary: Glossary, listSpellings: readonly string[][]): CharacterFacts {
  const own = readTable(
    path.join(CONTENT, 'spellings.tsv'),
    v.object({ expected: v.string(), alsoRight: v.string() }),
  );
  const forms = new Set(glossary.senses.map(({ traditional }) => traditional));
  // 表 may stand for 錶 "watch", but 表 is also a word of its own, for which 錶 is wrong.
  const listed = listSpellings.flatMap(([usual = '', ...others]) =>
    others.flatMap((other): [string, string][] =>
      forms.has(usual) && forms.has(other)
        ? [[usual, other]]
        : [
            [usual, other],
            [other, usual],
          ],
    ),
  );
  const words = glossary.senses.flatMap(({ hanzi, traditional }) => [hanzi, traditional]);
  return {
    bySyllable: charactersBySyllable(glossary),
    spellings: [...own.map(({ expected, alsoRight }): [string, string] => [expected, alsoRight]), ...listed],
    fixedWords: [...new Set([...words, ...WEEKDAYS])].filter(
      (word) => word.length > 1 && DEPENDS_ON_WORD.test(word) && !STILL_ITSELF.test(word),
    ),
  };
}
