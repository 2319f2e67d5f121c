import { stopIfCancelled } from '@/domain/errors';
import type { Size } from '@/domain/geometry';
import type { Pixels } from '@/domain/pixels';
import type { JpegPlan } from '@/domain/render-plan';
import { encodeJpeg, type Encoder } from './jpeg/encode';
import { plateSample } from './scene/plate';
import { buildScene, type Scene } from './scene/scene';
import type { Jpeg, Sample } from './types';

/** An original that has been decoded. */
export interface Original {
  read(sample: Sample): Promise<Pixels>;
  close(): void;
}

/** Decodes an original finely enough for all the samples. */
export type Open = (samples: Sample[]) => Promise<Original>;

/** Paints a scene, and hands its encoder to `take`. */
export type Painter = (scene: Scene, take: (encoder: Encoder) => Promise<Jpeg>) => Promise<Jpeg>;

/** A decoder's own reduction is cruder than Lanczos, so it must leave Lanczos this much to do. */
const DECODE_EXCESS = 1.15;

/** The share of the source's width and height that has to be decoded. */
export function scaleFor(source: Size, samples: Sample[]): number {
  const scales = samples.flatMap(({ region, size }) => [
    size.width / (region.w * source.width),
    size.height / (region.h * source.height),
  ]);
  return Math.min(1, Math.max(...scales) * DECODE_EXCESS);
}

/** One decode, then one sample at a time, so that only what `take` keeps stays in memory. */
async function eachSample<T>(
  open: Open,
  samples: Sample[],
  take: (pixels: Pixels, index: number) => T | Promise<T>,
  signal?: AbortSignal,
): Promise<T[]> {
  if (samples.length === 0) return [];
  const original = await open(samples);
  try {
    const results: T[] = [];
    for (const [index, sample] of samples.entries()) {
      stopIfCancelled(signal);
      results.push(await take(await original.read(sample), index));
    }
    return results;
  } finally {
    original.close();
  }
}

export function readSamples(
  open: Open,
  samples: Sample[],
  signal?: AbortSignal,
): Promise<Pixels[]> {
  return eachSample(open, samples, (pixels) => pixels, signal);
}

export function renderPlans(
  open: Open,
  paint: Painter,
  plans: JpegPlan[],
  signal?: AbortSignal,
): Promise<Jpeg[]> {
  const samples = plans.map(plateSample);
  const render = (pixels: Pixels, index: number): Promise<Jpeg> => {
    const plan = plans[index]!;
    const scene = buildScene(plan, { pixels, region: samples[index]!.region });
    return paint(scene, (encoder) => encodeJpeg(encoder, plan));
  };
  return eachSample(open, samples, render, signal);
}
