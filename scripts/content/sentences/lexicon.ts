import path from 'node:path';
import * as v from 'valibot';
import { indexSenses, readSenses, type Glossary, type Sense } from '../glossary';
import { CONTENT } from '../paths';
import { ContentError, groupBy, matching, readTable } from '../table';

/** A stretch of text whose words are fixed wherever its surroundings match. */
export interface Correction {
  hanzi: string;
  preceded: RegExp;
  senses: Sense[];
  followed: RegExp;
}

export interface Lexicon {
  /** The glossary's senses and the sentences' extra words. */
  byHanzi: Glossary['byHanzi'];
  byId: ReadonlyMap<string, Sense>;
  glossaryIds: ReadonlySet<string>;
  /** By first character. */
  corrections: ReadonlyMap<string, readonly Correction[]>;
}

const correctionSchema = v.object({
  preceded: v.string(),
  words: matching(/^\p{Script=Han}+\d?(?: \p{Script=Han}+\d?)*$/u),
  followed: v.string(),
});

function readCorrections(byId: Lexicon['byId']): Correction[] {
  const rows = readTable(path.join(CONTENT, 'sentence-corrections.tsv'), correctionSchema);
  return rows.map(({ preceded, words, followed, place }) => {
    const senses = words.split(' ').map((id) => {
      const sense = byId.get(id);
      if (!sense) throw new ContentError(`${place}: ${id} is in neither the glossary nor sentence-words.tsv`);
      return sense;
    });
    try {
      return {
        hanzi: senses.map(({ hanzi }) => hanzi).join(''),
        preceded: new RegExp(`(?:${preceded})$`, 'u'),
        senses,
        followed: new RegExp(`^(?:${followed})`, 'u'),
      };
    } catch (error) {
      throw new ContentError(`${place}: ${(error as Error).message}`);
    }
  });
}

export function readLexicon(glossary: Glossary): Lexicon {
  const extraWords = readSenses(path.join(CONTENT, 'sentence-words.tsv'));
  const { senses, byHanzi } = indexSenses([...glossary.senses, ...extraWords]);
  const byId = new Map(senses.map((sense) => [sense.id, sense]));
  return {
    byHanzi,
    byId,
    glossaryIds: new Set(glossary.senses.map(({ id }) => id)),
    corrections: groupBy(readCorrections(byId), ({ hanzi }) => hanzi.charAt(0)),
  };
}
