import { segmentsOf, type Stroke } from './ink';

const GRID = 6;
/** Level, falling, upright and rising. */
const ORIENTATIONS = 4;
export const MAP_SIZE = GRID * GRID * ORIENTATIONS;

/** How far the grid reaches from the centre of normalised ink. */
const REACH = 1.8;
/** The standard deviation of the blur, in cells. */
const BLUR = 0.6;
/** The Euclidean length of every map, chosen so that its values fit in bytes. */
const MAP_LENGTH = 510;

/**
 * How much of the normalised ink runs in each orientation in each cell of a grid. It does not depend on the
 * order or direction of the strokes, nor on where one ends and the next begins.
 */
export function orientationMap(strokes: readonly Stroke[]): Uint8Array {
  const ink = new Float64Array(MAP_SIZE);
  for (const { x, y, dx, dy, length } of segmentsOf(strokes)) {
    const orientation = (Math.atan2(dy, dx) / Math.PI + 1) * ORIENTATIONS;
    const below = Math.floor(orientation);
    const share = orientation - below;
    const columns = blurOverCells(x);
    blurOverCells(y).forEach((rowWeight, row) => {
      for (let column = 0; column < GRID; column++) {
        const cell = (row * GRID + column) * ORIENTATIONS;
        const amount = length * rowWeight * columns[column]!;
        ink[cell + (below % ORIENTATIONS)]! += amount * (1 - share);
        ink[cell + ((below + 1) % ORIENTATIONS)]! += amount * share;
      }
    });
  }
  // Square roots keep the long strokes from drowning out the dots.
  const total = ink.reduce((sum, amount) => sum + amount, 0);
  return Uint8Array.from(ink, (amount) => Math.min(255, Math.round(MAP_LENGTH * Math.sqrt(amount / total))));
}

function blurOverCells(position: number): number[] {
  const centre = ((position / REACH + 1) * GRID - 1) / 2;
  const weights: number[] = [];
  for (let cell = 0; cell < GRID; cell++) weights.push(Math.exp(-(((cell - centre) / BLUR) ** 2) / 2));
  return weights;
}

/** 0 for equal maps, and about 1.4 for maps with nothing in common. */
export function mapDistance(a: Uint8Array, b: Uint8Array): number {
  let sum = 0;
  for (let i = 0, size = MAP_SIZE; i < size; i++) {
    const difference = a[i]! - b[i]!;
    sum += difference * difference;
  }
  return Math.sqrt(sum) / MAP_LENGTH;
}
