import type { Ref } from 'react';
import type { Point, Size } from '@/domain/geometry';
import type { IncomingFile } from '../files/types';

export interface ExposureRange {
  min: number;
  max: number;
  step: number;
  /** Android gives step numbers and hides their size, so they are never shown as EV. */
  inEv: boolean;
}

export type CameraState =
  | { status: 'starting' | 'denied' }
  | { status: 'failed'; message: string }
  /** `aspect` is that of the upright photo, which the preview shows whole. */
  | { status: 'ready'; aspect: number; exposure: ExposureRange | null };

export interface CameraHandle {
  capture(): Promise<IncomingFile>;
  /** Focuses and meters on a point, in fractions of the preview. False if this camera cannot. */
  focusAt(point: Point): Promise<boolean>;
}

export interface CameraProps {
  ref: Ref<CameraHandle>;
  size: Size;
  exposure: number;
  onState: (state: CameraState) => void;
}

export const MAX_EV = 2;
