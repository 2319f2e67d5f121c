import * as v from 'valibot';
import { pointSchema } from './geometry';

export const whitenSchema = v.object({
  /** 0 evens the backdrop out; 100 lifts it to pure white. */
  strength: v.pipe(v.number(), v.minValue(0), v.maxValue(100)),
});
export type Whiten = v.InferOutput<typeof whitenSchema>;

/** A healed speck, in fractions of the source. Its radius is a fraction of the long edge. */
export const spotSchema = v.object({ ...pointSchema.entries, radius: v.number() });
export type Spot = v.InferOutput<typeof spotSchema>;
