import path from 'node:path';
import * as v from 'valibot';
import type { Region, Token, Wording } from '../../../src/composition/sentence';
import { CONTENT } from '../paths';
import { matching, readTable } from '../table';
import { annotate } from './annotate';
import { textOf } from './context';
import type { Draft } from './draft';
import type { Lexicon } from './lexicon';

/** The words, or runs of words, that only one region says. */
export type RegionalWords = ReadonlyMap<string, Region>;

/** HSK lists these as words, where TOCFL lists only their parts. */
const COMPOUNDS_SPLIT_FOR_TAIWAN = new Set('这个 那个 哪个 哪些 这边 那边 你好 不要 绿茶 做饭'.split(' '));

const rowSchema = v.object({
  word: matching(/^\p{Script=Han}+$/u),
  region: v.picklist(['mainland', 'taiwan']),
});

export function readRegionalWords(): RegionalWords {
  const rows = readTable(path.join(CONTENT, 'regional-words.tsv'), rowSchema);
  return new Map(rows.map(({ word, region }) => [word, region]));
}

/** The words of a wording that this region does not say. Erhua counts as the mainland's. */
export function foreignWords(wording: Wording, region: Region, regional: RegionalWords): Token[] {
  return wording.filter(({ hanzi, pinyin, senseId }, index) => {
    // The sense id catches a split verb (打个车), and the pair a word that is two tokens (服务员).
    const forms = [hanzi, senseId ?? hanzi, hanzi + (wording[index + 1]?.hanzi ?? '')];
    const homes = [
      ...forms.map((form) => regional.get(form)),
      pinyin.endsWith(' r5') ? 'mainland' : undefined,
    ];
    return homes.some((home) => home !== undefined && home !== region);
  });
}

/** The sentence as TOCFL shows it: its model answer is the first wording that Taiwan would say, if there is one. */
export function taiwanFormOf(original: Draft, lexicon: Lexicon, regional: RegionalWords): Draft {
  const { id, wordings } = original;
  const chosen = wordings.find((each) => foreignWords(each, 'taiwan', regional).length === 0) ?? wordings[0];
  const model = annotate(textOf(chosen), id, lexicon, COMPOUNDS_SPLIT_FOR_TAIWAN);
  return {
    ...original,
    id: `tw:${id}`,
    wordings: [model, ...wordings.filter((each) => each !== chosen)],
    original,
  };
}
