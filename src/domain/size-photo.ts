import * as v from 'valibot';
import { pointSchema } from './geometry';

/** The size photo's key in a product's listing order, among the slot ids. */
export const SIZE_PHOTO_KEY = 'size';

/** A measured line. Its ends are fractions of the source, so they follow every crop and turn. */
const dimensionSchema = v.object({
  from: pointSchema,
  to: pointSchema,
  millimetres: v.pipe(v.number(), v.gtValue(0)),
});
export type Dimension = v.InferOutput<typeof dimensionSchema>;

export const sizePhotoSchema = v.object({
  candidateId: v.string(),
  length: dimensionSchema,
  width: dimensionSchema,
});
export type SizePhoto = v.InferOutput<typeof sizePhotoSchema>;
