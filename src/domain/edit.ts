import * as v from 'valibot';
import { adjustSchema, isAdjusted, NO_ADJUST } from './adjust';
import { spotSchema, whitenSchema } from './finish';
import { rectSchema } from './geometry';
import { FIXED_RATIOS } from './ratio';
import { NO_TURN, turnSchema } from './turn';

const gain = v.pipe(v.number(), v.finite(), v.gtValue(0));

export const lookSchema = v.object({
  /** Red, green and blue gains in linear light, from matching the reference or picking a neutral. */
  balance: v.nullable(v.tuple([gain, gain, gain])),
  adjust: adjustSchema,
  whiten: v.nullable(whitenSchema),
  spots: v.array(spotSchema),
});

/** Everything that changes a photo's colours. */
export type Look = v.InferOutput<typeof lookSchema>;

const fitSchema = v.picklist(['extend', 'trim']);

/** What gives way when a photo is too narrow to widen its crop to another ratio. */
export type Fit = v.InferOutput<typeof fitSchema>;

export const editSchema = v.object({
  turn: turnSchema,
  /** The maker's crop, in fractions of the frame. Null is the largest centred one. */
  crop: v.nullable(rectSchema),
  /** Crops that the maker adjusted for one other ratio. */
  ratioCrops: v.record(v.picklist(FIXED_RATIOS), v.optional(rectSchema)),
  fits: v.record(v.picklist(FIXED_RATIOS), v.optional(fitSchema)),
  look: lookSchema,
});

/** All that a maker did to a photo. It holds parameters only: originals never change. */
export type Edit = v.InferOutput<typeof editSchema>;

export const NO_LOOK: Look = { balance: null, adjust: NO_ADJUST, whiten: null, spots: [] };
export const NO_EDIT: Edit = { turn: NO_TURN, crop: null, ratioCrops: {}, fits: {}, look: NO_LOOK };

export function hasLook(look: Look): boolean {
  return (
    look.balance !== null ||
    look.whiten !== null ||
    look.spots.length > 0 ||
    isAdjusted(look.adjust)
  );
}
