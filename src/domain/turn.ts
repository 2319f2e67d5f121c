import * as v from 'valibot';
import { chain, invert, type Affine, type Size } from './geometry';

export const MAX_STRAIGHTEN = 45;

export const turnSchema = v.object({
  /** Clockwise quarter turns, applied first. */
  quarters: v.picklist([0, 1, 2, 3]),
  /** Mirrors left and right, after the quarter turns. */
  flip: v.boolean(),
  /** Clockwise degrees, applied last. */
  straighten: v.pipe(v.number(), v.minValue(-MAX_STRAIGHTEN), v.maxValue(MAX_STRAIGHTEN)),
});

/**
 * How the *source* (the upright original) becomes the *frame* in which crops are drawn. Straightening
 * shrinks the frame until the photo fills it, so a crop never meets an empty corner.
 */
export type Turn = v.InferOutput<typeof turnSchema>;

export const NO_TURN: Turn = { quarters: 0, flip: false, straighten: 0 };

const QUARTER_TURNS: Record<Turn['quarters'], Affine> = {
  0: [1, 0, 0, 1, 0, 0],
  1: [0, 1, -1, 0, 0, 0],
  2: [-1, 0, 0, -1, 0, 0],
  3: [0, -1, 1, 0, 0, 0],
};

/** The frame's size in source pixels. It is fractional once the photo is straightened. */
export function frameSize(source: Size, turn: Turn): Size {
  'worklet';
  const sideways = turn.quarters % 2 === 1;
  const width = sideways ? source.height : source.width;
  const height = sideways ? source.width : source.height;
  const angle = (Math.abs(turn.straighten) * Math.PI) / 180;
  const shrink = Math.cos(angle) + Math.sin(angle) * Math.max(width / height, height / width);
  return { width: width / shrink, height: height / shrink };
}

/** Maps fractions of the source to fractions of the frame. */
export function sourceToFrame(source: Size, turn: Turn): Affine {
  'worklet';
  const frame = frameSize(source, turn);
  const angle = (turn.straighten * Math.PI) / 180;
  return chain(
    [source.width, 0, 0, source.height, -source.width / 2, -source.height / 2],
    QUARTER_TURNS[turn.quarters],
    [turn.flip ? -1 : 1, 0, 0, 1, 0, 0],
    [Math.cos(angle), Math.sin(angle), -Math.sin(angle), Math.cos(angle), 0, 0],
    [1 / frame.width, 0, 0, 1 / frame.height, 0.5, 0.5],
  );
}

export function frameToSource(source: Size, turn: Turn): Affine {
  'worklet';
  return invert(sourceToFrame(source, turn));
}
