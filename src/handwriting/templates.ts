import { normalise, STROKE_POINTS, type Point, type Stroke } from './ink';
import { MAP_SIZE, orientationMap } from './orientationMap';

// The file is SIGNATURE, the number of templates (3 bytes, big-endian), and then for each template its code
// point (3 bytes), number of strokes (1 byte), orientation map and points (a byte each for x and y).

/** "HWT" and a version, which must rise whenever normalisation, the map or this layout changes. */
const SIGNATURE = [0x48, 0x57, 0x54, 1];
const STROKE_BYTES = STROKE_POINTS * 2;
/** A coordinate's byte is ORIGIN + STEPS_PER_UNIT * its normalised value. */
const ORIGIN = 128;
const STEPS_PER_UNIT = 32;

export interface Template {
  character: string;
  map: Uint8Array;
  /** Left packed, since a drawing is compared with the strokes of only a few templates. */
  packedStrokes: Uint8Array;
}

export function encodeTemplates(models: ReadonlyMap<string, readonly Stroke[]>): Uint8Array {
  const threeBytes = (value: number): number[] => [value >> 16, (value >> 8) & 255, value & 255];
  const records = [...models].flatMap(([character, model]) => {
    const strokes = normalise(model);
    const coordinates = strokes.flat(2).map((value) => ORIGIN + STEPS_PER_UNIT * value);
    return [
      ...threeBytes(character.codePointAt(0)!),
      strokes.length,
      ...orientationMap(strokes),
      ...coordinates,
    ];
  });
  return new Uint8Array(
    Uint8ClampedArray.from([...SIGNATURE, ...threeBytes(models.size), ...records]).buffer,
  );
}

/** Throws unless the bytes are one whole template file. */
export function decodeTemplates(bytes: Uint8Array): Template[] {
  let offset = 0;
  const take = (length: number): Uint8Array => {
    if (offset + length > bytes.length) throw new Error('The handwriting templates are cut short.');
    offset += length;
    return bytes.subarray(offset - length, offset);
  };
  const takeNumber = (length: number): number => take(length).reduce((value, byte) => value * 256 + byte, 0);

  if (SIGNATURE.some((byte) => takeNumber(1) !== byte)) {
    throw new Error('These are not handwriting templates of this version.');
  }
  const templates: Template[] = [];
  for (let left = takeNumber(3); left > 0; left--) {
    const character = String.fromCodePoint(takeNumber(3));
    const strokeCount = takeNumber(1);
    templates.push({ character, map: take(MAP_SIZE), packedStrokes: take(strokeCount * STROKE_BYTES) });
  }
  if (offset < bytes.length) throw new Error('The handwriting templates run on past their end.');
  return templates;
}

export function unpackStrokes(packed: Uint8Array): Stroke[] {
  const strokes: Stroke[] = [];
  for (let start = 0; start < packed.length; start += STROKE_BYTES) {
    const points: Point[] = [];
    for (let at = start; at < start + STROKE_BYTES; at += 2) {
      points.push([(packed[at]! - ORIGIN) / STEPS_PER_UNIT, (packed[at + 1]! - ORIGIN) / STEPS_PER_UNIT]);
    }
    strokes.push(points);
  }
  return strokes;
}
