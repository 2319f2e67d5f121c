import { useEffect, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { incomingFile } from '../files';
import { MAX_EV, type CameraProps, type CameraState, type ExposureRange } from './types';

/** What the Image Capture specification adds to a track, which TypeScript's DOM types lack. */
interface Capabilities extends MediaTrackCapabilities {
  exposureCompensation?: { min: number; max: number; step: number };
  focusMode?: string[];
}

/** Browsers let no page open their settings. */
export function openCameraSettings(): Promise<boolean> {
  return Promise.resolve(false);
}

function exposureOf(track: MediaStreamTrack): ExposureRange | null {
  const range = (track.getCapabilities() as Capabilities).exposureCompensation;
  // Webcams report a brightness scale from 0 here, which is not EV.
  if (!range || range.min >= 0) return null;
  return {
    min: Math.max(range.min, -MAX_EV),
    max: Math.min(range.max, MAX_EV),
    step: range.step || 0.1,
    inEv: true,
  };
}

function constrain(track: MediaStreamTrack, wanted: object): Promise<void> {
  return track.applyConstraints({ advanced: [wanted] });
}

function stateFor(error: Error): CameraState {
  if (error.name === 'NotAllowedError') return { status: 'denied' };
  return {
    status: 'failed',
    message: error.name === 'NotFoundError' ? 'No camera was found.' : error.message,
  };
}

export function CameraView({ ref, size, exposure, onState }: CameraProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();

  useEffect(() => {
    const opening = navigator.mediaDevices.getUserMedia({
      video: { facingMode: 'environment', width: { ideal: 4032 }, height: { ideal: 3024 } },
    });
    opening.then(
      (stream) => {
        if (video.current) video.current.srcObject = stream;
        setTrack(stream.getVideoTracks()[0]);
      },
      (error: Error) => onState(stateFor(error)),
    );
    return () =>
      void opening.then(
        (stream) => stream.getTracks().forEach((each) => each.stop()),
        () => undefined,
      );
  }, [onState]);

  useEffect(() => {
    if (track && exposureOf(track))
      constrain(track, { exposureCompensation: exposure }).catch((error: Error) =>
        onState(stateFor(error)),
      );
  }, [track, exposure, onState]);

  useImperativeHandle(ref, () => ({
    // The frame in view is the photo, so what lies under the overlay is what the photo holds.
    async capture() {
      const frame = video.current;
      if (!frame) throw new Error('The camera has stopped.');
      const canvas = new OffscreenCanvas(frame.videoWidth, frame.videoHeight);
      canvas.getContext('2d')?.drawImage(frame, 0, 0);
      return incomingFile(
        await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 }),
        'Shot.jpg',
      );
    },
    async focusAt(point) {
      if (!track || !(track.getCapabilities() as Capabilities).focusMode?.includes('single-shot'))
        return false;
      await constrain(track, { pointsOfInterest: [point], focusMode: 'single-shot' });
      return true;
    },
  }));

  const report = ({ currentTarget }: { currentTarget: HTMLVideoElement }): void => {
    if (!track || currentTarget.readyState < currentTarget.HAVE_CURRENT_DATA) return;
    onState({
      status: 'ready',
      aspect: currentTarget.videoWidth / currentTarget.videoHeight,
      exposure: exposureOf(track),
    });
  };
  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={size}
      onLoadedData={report}
      onResize={report}
    />
  );
}
