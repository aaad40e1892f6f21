import type { WordList } from '../pinyin/word';

/** "hsk1" to "hsk6", "tocfl1" to "tocfl4", or the stand-in, "everyday1". */
export type CourseId = string;

export function courseIdOf({ list, level }: { list: WordList; level: number }): CourseId {
  return `${list.toLowerCase()}${level}`;
}
