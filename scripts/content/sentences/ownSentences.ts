import { createHash } from 'node:crypto';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import type { Wording } from '../../../src/composition/sentence';
import { CONTENT } from '../paths';
import { ContentError, groupBy, readTable } from '../table';
import { annotate } from './annotate';
import type { Draft } from './draft';
import type { Lexicon } from './lexicon';
import { expandPattern } from './pattern';

const text = v.pipe(v.string(), v.nonEmpty());
const rowSchema = v.object({ english: text, chinese: text, words: v.optional(text) });

/** An id comes from the English, so it outlives edits to the Chinese and to other lines. */
function readDrafts(files: readonly string[], prefix: string, lexicon: Lexicon): Draft[] {
  const rows = files.flatMap((file) => readTable(file, rowSchema));
  const idOf = (english: string): string =>
    prefix + createHash('sha1').update(english).digest('hex').slice(0, 8);
  return [...groupBy(rows, ({ english }) => idOf(english))].map(
    ([id, [{ english, chinese, words, place }, twin]]) => {
      if (twin) throw new ContentError(`${twin.place}: the English repeats that of ${place}`);
      const wordings = expandPattern(chinese, place).map((wording) => annotate(wording, place, lexicon));
      const illustrates = words?.split(' ');
      const absent = illustrates?.find((word) => !wordings[0]?.some(({ senseId }) => senseId === word));
      if (absent)
        throw new ContentError(`${place}: the build does not find the sense ${absent} in ${chinese}`);
      return { id, english, wordings: wordings as [Wording, ...Wording[]], illustrates };
    },
  );
}

export function readPracticeSentences(lexicon: Lexicon): Draft[] {
  const folder = path.join(CONTENT, 'sentences');
  const files = readdirSync(folder).filter((name) => name.endsWith('.tsv'));
  return readDrafts(
    files.sort().map((name) => path.join(folder, name)),
    'own-',
    lexicon,
  );
}

export function readExampleSentences(lexicon: Lexicon): Draft[] {
  return readDrafts([path.join(CONTENT, 'examples.tsv')], 'ex-', lexicon);
}
