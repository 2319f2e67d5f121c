import { useEffect, useImperativeHandle, useMemo, useRef, useState, type ReactNode } from 'react';
import { AppState, Linking, Platform, useWindowDimensions } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  useCameraPermission,
  usePhotoOutput,
  type CameraDevice,
  type CameraRef,
  type MeteringMode,
} from 'react-native-vision-camera';
import { incomingFile } from '../files';
import { MAX_EV, type CameraProps, type ExposureRange } from './types';

/** Opens the place where the permission can be given. False where an app cannot. */
export async function openCameraSettings(): Promise<boolean> {
  await Linking.openSettings();
  return true;
}

function exposureOf({
  supportsExposureBias,
  minExposureBias: min,
  maxExposureBias: max,
}: CameraDevice): ExposureRange | null {
  if (!supportsExposureBias) return null;
  if (Platform.OS === 'android') return { min, max, step: 1, inEv: false };
  return { min: Math.max(min, -MAX_EV), max: Math.min(max, MAX_EV), step: 0.1, inEv: true };
}

export function CameraView({ ref, size, exposure, onState }: CameraProps): ReactNode {
  const camera = useRef<CameraRef>(null);
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  const [asked, setAsked] = useState(false);
  // `useCameraDevice` gives the same answer while it is still looking as when there is no camera.
  const [device, setDevice] = useState<CameraDevice>();
  const output = usePhotoOutput({ containerFormat: 'jpeg' });
  const outputs = useMemo(() => [output], [output]);
  const constraints = useMemo(() => [{ resolutionBias: output }], [output]);
  const window = useWindowDimensions();
  const aspect = window.width > window.height ? 4 / 3 : 3 / 4;
  const [inFront, setInFront] = useState(true);

  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => setInFront(state === 'active'));
    return () => watch.remove();
  }, []);
  useEffect(() => {
    const fail = (message: string): void => onState({ status: 'failed', message });
    getDefaultCameraDevice('back').then(
      (found) => (found ? setDevice(found) : fail('No back camera was found.')),
      (error: Error) => fail(error.message),
    );
  }, [onState]);
  useEffect(() => {
    if (hasPermission) {
      if (device) onState({ status: 'ready', aspect, exposure: exposureOf(device) });
    } else if (canRequestPermission && !asked)
      void requestPermission().finally(() => setAsked(true));
    else onState({ status: 'denied' });
  }, [hasPermission, canRequestPermission, requestPermission, asked, device, aspect, onState]);

  useImperativeHandle(ref, () => ({
    async capture() {
      const { filePath } = await output.capturePhotoToFile({}, {});
      return incomingFile(`file://${filePath}`, 'Shot.jpg');
    },
    async focusAt({ x, y }) {
      if (!camera.current || !device?.supportsFocusMetering) return false;
      const modes: MeteringMode[] = device.supportsExposureMetering ? ['AF', 'AE'] : ['AF'];
      // By default the focus would drift back after five seconds.
      await camera.current.focusTo(
        { x: x * size.width, y: y * size.height },
        { modes, adaptiveness: 'locked', autoResetAfter: null },
      );
      return true;
    },
  }));

  if (!hasPermission || !device) return null;
  return (
    <Camera
      ref={camera}
      style={size}
      device={device}
      isActive={inFront}
      outputs={outputs}
      constraints={constraints}
      exposure={device.supportsExposureBias ? exposure : undefined}
      // The device's own orientation stops updating when the phone lies flat, as for every flat-lay.
      orientationSource="interface"
      mirrorMode="off"
      resizeMode="contain"
      implementationMode="compatible"
      onError={({ message }) => onState({ status: 'failed', message })}
    />
  );
}
