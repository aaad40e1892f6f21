import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Stroke } from '../../src/handwriting/ink';
import { encodeTemplates } from '../../src/handwriting/templates';

const DATA_FOLDER = path.dirname(require.resolve('hanzi-writer-data/package.json'));
/** hanzi-writer-data's y runs upwards, and has this value at the top edge. */
const TOP = 900;

/** The centre lines of a character's strokes, with y downwards, if hanzi-writer-data has them. */
export function modelStrokes(character: string): Stroke[] | undefined {
  const file = path.join(DATA_FOLDER, `${character}.json`);
  if (!existsSync(file)) return undefined;
  const { medians } = JSON.parse(readFileSync(file, 'utf8')) as { medians: Stroke[] };
  return medians.map((stroke) => stroke.map(([x, y]) => [x, TOP - y]));
}

/** The recogniser's template file. Order and repeats make no difference; characters without data are left out. */
export function buildHandwritingTemplates(characters: Iterable<string>): Uint8Array {
  const models = new Map<string, Stroke[]>();
  for (const character of [...new Set(characters)].sort()) {
    const strokes = modelStrokes(character);
    if (strokes) models.set(character, strokes);
  }
  return encodeTemplates(models);
}
