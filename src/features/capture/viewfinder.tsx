import { useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { fitInside, type Point, type Size } from '@/domain/geometry';
import { placed } from '@/parts/guide-lines';
import { CameraView } from '@/platform/camera';
import type { CameraHandle, CameraProps } from '@/platform/camera/types';
import { useInView } from '@/ui/screen';
import { toast } from '@/ui/toast';

const MARKER = 64;

interface Props extends Pick<CameraProps, 'exposure' | 'onState'> {
  camera: RefObject<CameraHandle | null>;
  room: Size;
  cameraAspect: number;
  /** The aspect of the photo's first crop, which is centred. Only that part shows. */
  aspect: number;
  children: ReactNode;
}

export function Viewfinder({
  camera,
  room,
  cameraAspect,
  aspect,
  exposure,
  onState,
  children,
}: Props): ReactNode {
  const [marker, setMarker] = useState<Point | null>(null);
  const inView = useInView();
  const window = fitInside(aspect, room);
  const width = Math.max(window.width, window.height * cameraAspect);
  const size = { width, height: width / cameraAspect };
  const focus = async ({ x, y }: Point): Promise<void> => {
    setMarker({ x: x / window.width, y: y / window.height });
    const point = {
      x: 0.5 + (x - window.width / 2) / size.width,
      y: 0.5 + (y - window.height / 2) / size.height,
    };
    // A newer tap cancels an older one, which is no failure.
    const focused = await camera.current?.focusAt(point).catch(() => true);
    if (!focused) toast('This camera cannot focus on a point');
  };
  const tap = useTapGesture({ runOnJS: true, onActivate: ({ x, y }) => void focus({ x, y }) });
  return (
    <View style={[styles.window, window]}>
      {inView && <CameraView ref={camera} size={size} exposure={exposure} onState={onState} />}
      <View style={[StyleSheet.absoluteFill, styles.inert]}>
        {children}
        {marker && (
          <View testID="focus-marker" style={[placed({ ...marker, w: 0, h: 0 }), styles.marker]} />
        )}
      </View>
      <GestureDetector gesture={tap}>
        <View
          accessible
          role="img"
          aria-label="Viewfinder"
          collapsable={false}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'black',
  },
  inert: { pointerEvents: 'none' },
  marker: {
    width: MARKER,
    height: MARKER,
    margin: -MARKER / 2,
    borderWidth: 2,
    borderRadius: MARKER,
    borderColor: '#FFD54A',
  },
});
