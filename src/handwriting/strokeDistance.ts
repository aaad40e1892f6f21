import { resample, STROKE_POINTS, type Stroke } from './ink';

/** What a stroke with no counterpart costs, so that one stray stroke cannot outweigh the rest. */
const UNMATCHED_COST = 1;
const COST_PER_EXTRA_STROKE = 0.75;
/** Writers vary more in where they put a stroke than in its shape. */
const SHAPE_WEIGHT = 4;

/** One stroke, or two consecutive strokes drawn as one. */
interface Piece {
  firstStroke: number;
  lastStroke: number;
  centreX: number;
  centreY: number;
  /** The points, measured from the centre. */
  xs: number[];
  ys: number[];
}

export interface Pieces {
  singles: readonly Piece[];
  pairs: readonly Piece[];
}

/** Prepares normalised strokes for comparison. */
export function piecesOf(strokes: readonly Stroke[]): Pieces {
  return {
    singles: strokes.map((stroke, index) => toPiece(stroke, index, index)),
    pairs: strokes
      .slice(1)
      .map((next, index) => toPiece(resample(strokes[index]!.concat(next), STROKE_POINTS), index, index + 1)),
  };
}

function toPiece(stroke: Stroke, firstStroke: number, lastStroke: number): Piece {
  const centreX = stroke.reduce((sum, point) => sum + point[0], 0) / STROKE_POINTS;
  const centreY = stroke.reduce((sum, point) => sum + point[1], 0) / STROKE_POINTS;
  const xs = stroke.map((point) => point[0] - centreX);
  const ys = stroke.map((point) => point[1] - centreY);
  return { firstStroke, lastStroke, centreX, centreY, xs, ys };
}

/**
 * How far, on average, each stroke of either character is from the closest stroke of the other, in any order.
 * The character with more strokes also offers them in pairs, to meet a join or a split.
 */
export function strokeDistance(a: Pieces, b: Pieces): number {
  const [fewer, more] = a.singles.length <= b.singles.length ? [a, b] : [b, a];
  const extraStrokes = more.singles.length - fewer.singles.length;
  const offered = extraStrokes > 0 ? more.singles.concat(more.pairs) : more.singles;

  const fewerCosts = fewer.singles.map(() => UNMATCHED_COST);
  const moreCosts = more.singles.map(() => UNMATCHED_COST);
  for (const one of fewer.singles) {
    for (const other of offered) {
      const cost = pieceDistance(one, other);
      if (cost >= UNMATCHED_COST) continue;
      if (cost < fewerCosts[one.firstStroke]!) fewerCosts[one.firstStroke] = cost;
      if (cost < moreCosts[other.firstStroke]!) moreCosts[other.firstStroke] = cost;
      if (cost < moreCosts[other.lastStroke]!) moreCosts[other.lastStroke] = cost;
    }
  }
  const costs = fewerCosts.concat(moreCosts);
  return costs.reduce((sum, cost) => sum + cost, COST_PER_EXTRA_STROKE * extraStrokes) / costs.length;
}

/** Either piece may have been drawn backwards. */
function pieceDistance(a: Piece, b: Piece): number {
  const offset = squaredLength(a.centreX - b.centreX, a.centreY - b.centreY);
  if (offset >= UNMATCHED_COST * UNMATCHED_COST) return UNMATCHED_COST;

  let forwards = 0;
  let backwards = 0;
  for (let i = 0, j = STROKE_POINTS - 1; j >= 0; i++, j--) {
    const x = a.xs[i]!;
    const y = a.ys[i]!;
    forwards += squaredLength(x - b.xs[i]!, y - b.ys[i]!);
    backwards += squaredLength(x - b.xs[j]!, y - b.ys[j]!);
  }
  return Math.sqrt(offset + (SHAPE_WEIGHT * Math.min(forwards, backwards)) / STROKE_POINTS);
}

function squaredLength(dx: number, dy: number): number {
  return dx * dx + dy * dy;
}
