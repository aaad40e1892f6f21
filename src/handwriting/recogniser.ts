import { normalise, type Stroke } from './ink';
import { mapDistance, orientationMap } from './orientationMap';
import { piecesOf, strokeDistance } from './strokeDistance';
import { decodeTemplates, unpackStrokes } from './templates';

export type { Point, Stroke } from './ink';

export interface HandwritingRecogniser {
  /** The five likeliest characters, best first; none for an empty canvas, mere taps or a long scribble. */
  recognise(strokes: readonly Stroke[]): string[];
  /** Whether the character has a template, without which it can never be recognised. */
  knows(character: string): boolean;
}

const CANDIDATES = 5;
/** How many of the templates with the closest maps are then compared stroke by stroke. */
const SHORTLIST = 80;
/** Well above the stroke count of any character of the courses. */
const MAX_STROKES = 50;

const closest = <T extends { distance: number }>(matches: T[], count: number): T[] =>
  matches.sort((a, b) => a.distance - b.distance).slice(0, count);

/** Throws unless the bytes are one whole template file. */
export function createRecogniser(templates: Uint8Array): HandwritingRecogniser {
  const decoded = decodeTemplates(templates);
  const known = new Set(decoded.map(({ character }) => character));

  return {
    knows: (character) => known.has(character),

    recognise(strokes) {
      if (strokes.length > MAX_STROKES) return [];
      const drawn = normalise(strokes);
      if (drawn.length === 0) return [];

      const map = orientationMap(drawn);
      const byMap = decoded.map((template) => ({ template, distance: mapDistance(map, template.map) }));

      const pieces = piecesOf(drawn);
      const byStrokes = closest(byMap, SHORTLIST).map(({ template, distance }) => ({
        character: template.character,
        distance: distance + strokeDistance(pieces, piecesOf(unpackStrokes(template.packedStrokes))),
      }));
      return closest(byStrokes, CANDIDATES).map(({ character }) => character);
    },
  };
}
