import type { Box } from '@/domain/pixels';
import type { RenderPlan } from '@/domain/render-plan';
import { extendBackdrop, type Backdrop } from './backdrop';
import type { Mark } from './marks';
import { photoBox, type Plate } from './plate';

/**
 * A picture as plain data, worked out once for both painters. They place the plate, extend the
 * backdrop, apply the look's curves, its vignette and its grain, and draw the marks, in that order.
 */
export interface Scene {
  plan: RenderPlan;
  plate: Plate;
  /** Where the photo lies in the picture. */
  photo: Box;
  /** Null when the photo fills the picture. */
  backdrop: Backdrop | null;
  marks: Mark[];
}

export function buildScene(plan: RenderPlan, plate: Plate): Scene {
  const photo = photoBox(plan);
  const extended = photo.width < plan.size.width || photo.height < plan.size.height;
  return {
    plan,
    plate,
    photo,
    backdrop: extended ? extendBackdrop(plan, plate, photo) : null,
    marks: [],
  };
}
