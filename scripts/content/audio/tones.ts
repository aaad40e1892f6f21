import { NEUTRAL, type Tone } from '../../../src/pinyin/syllable';
import { toSemitones, trackPitch, type PitchTrack } from './pitch';
import { FRAME_SECONDS, interpolate, mean, quantile, type Samples } from './signal';

/** The middle of both speakers' range; their level tones lie within a quarter of a semitone of each other. */
export const MIDDLE_HERTZ = 240;

/** Evenly spaced pitches across a syllable's voiced part, in semitones from MIDDLE_HERTZ. */
export type Contour = readonly number[];

/** A syllable said alone. The full tones lie between the two speakers' medians. */
export const LONE_CONTOURS: Record<Tone, Contour> = {
  1: [4.2, 4.2, 4.2, 4.1, 4.1, 4.1, 4.1, 4.1, 4.2],
  2: [-1, -1.7, -1.9, -1.7, -1.1, 0, 1.8, 3.8, 4.7],
  3: [-1.2, -2.8, -4.4, -5.5, -5.9, -5.6, -4.3, -1.8, -0.5],
  4: [5.7, 5.4, 5, 3.8, 1.8, -0.2, -1.5, -2.1, -2.6],
  5: [-0.5, -3],
};

/** Before another syllable the third tone stays low. */
export const HALF_THIRD: Contour = [-1.5, -3.2, -4.4, -5, -5.2];

/** A neutral syllable takes its pitch from the tone before it. */
export const NEUTRAL_AFTER: Record<Tone, Contour> = {
  1: [1, -2.5],
  2: [2.5, -1],
  3: [-0.5, 1.5],
  4: [-2.5, -4.2],
  5: [-2, -3.5],
};

export const LONGEST_NEUTRAL_SECONDS = 0.24;
const POINTS = 9;
const SHORTEST_RUN_FRAMES = 4;
/** Further than this from the syllable's median, a pitch is creak or the tracker's octave error. */
const WIDEST_SEMITONES = 9;
/** The height of a voice varies more than the shape of its tones. */
const HEIGHT_WEIGHT = 0.35;

export interface MeasuredContour {
  contour: Contour;
  seconds: number;
}

export interface HeardTone {
  tone: Tone;
  /** How much worse the next best tone fits, in semitones. */
  margin: number;
}

/** The frames of the voiced runs that last, leaving out stray pitches. */
export function steadyFrames(track: PitchTrack): number[] {
  const median = quantile(track.filter(Boolean), 0.5);
  const runs: number[][] = [[]];
  track.forEach((hertz, frame) => {
    if (hertz && Math.abs(toSemitones(hertz, median)) <= WIDEST_SEMITONES) runs[runs.length - 1]!.push(frame);
    else runs.push([]);
  });
  return runs.filter(({ length }) => length >= SHORTEST_RUN_FRAMES).flat();
}

function resample(points: readonly number[], from = 0, to = 1): number[] {
  return Array.from({ length: POINTS }, (_, point) =>
    interpolate(points, from + ((to - from) * point) / (POINTS - 1)),
  );
}

export function measureContour(track: PitchTrack): MeasuredContour | undefined {
  const frames = steadyFrames(track);
  if (frames.length === 0) return undefined;
  const pitches = frames.flatMap((frame, index) => {
    const next = frames[index + 1] ?? frame + 1;
    const ends = [track[frame]!, track[frames[index + 1] ?? frame]!];
    return Array.from({ length: next - frame }, (_, step) =>
      toSemitones(interpolate(ends, step / (next - frame)), MIDDLE_HERTZ),
    );
  });
  return { contour: resample(pitches, 0.04, 0.96), seconds: pitches.length * FRAME_SECONDS };
}

export function contourDistance(measured: Contour, model: Contour): number {
  const gaps = resample(model).map((pitch, point) => measured[point]! - pitch);
  const height = mean(gaps);
  return Math.hypot(Math.sqrt(mean(gaps.map((gap) => (gap - height) ** 2))), HEIGHT_WEIGHT * height);
}

/** The tone of one syllable said alone, from its pitch only; undefined where it has no voice. */
export function hearTone(samples: Samples): HeardTone | undefined {
  const measured = measureContour(trackPitch(samples));
  if (!measured) return undefined;
  const tones: Tone[] = measured.seconds <= LONGEST_NEUTRAL_SECONDS ? [1, 2, 3, 4, NEUTRAL] : [1, 2, 3, 4];
  const [best, second] = tones
    .map((tone) => ({ tone, distance: contourDistance(measured.contour, LONE_CONTOURS[tone]) }))
    .sort((a, b) => a.distance - b.distance);
  return { tone: best!.tone, margin: second!.distance - best!.distance };
}
