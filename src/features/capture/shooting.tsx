import { useKeepAwake } from 'expo-keep-awake';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { ASPECTS } from '@/domain/ratio';
import type { Slot } from '@/library/model';
import { pictureOf } from '@/library/pictures';
import { GuideLines } from '@/parts/guide-lines';
import type { ImportTarget } from '@/parts/importing';
import { showError } from '@/parts/use-action';
import { useShortcuts } from '@/parts/use-shortcuts';
import { Workbench } from '@/parts/workbench';
import type { CameraHandle, CameraState } from '@/platform/camera/types';
import type { IncomingFile } from '@/platform/files/types';
import { Choice, type Option } from '@/ui/choice';
import { Column, Row } from '@/ui/layout';
import { signed, Slider } from '@/ui/slider';
import { Text } from '@/ui/text';
import { TARGET } from '@/ui/tokens';
import { Touch } from '@/ui/touch';
import { CameraUnavailable } from './camera-unavailable';
import { ReferenceOverlay } from './reference-overlay';
import { Viewfinder } from './viewfinder';

type Tool = 'ghost' | 'edges' | 'exposure';

const TOOLS: Option<Tool>[] = [
  { value: 'ghost', label: 'Ghost' },
  { value: 'edges', label: 'Edges' },
  { value: 'exposure', label: 'Exposure' },
];

function percent(value: number): string {
  'worklet';
  return `${value}%`;
}

function inEv(value: number): string {
  'worklet';
  return `${signed(Math.round(value * 10) / 10)} EV`;
}

interface Props {
  view: Pick<Slot, 'ratio' | 'guide' | 'reference'>;
  /** Where Import puts photos when there is no camera. */
  target: ImportTarget;
  /** Called at the tap, so that the shot is filed by what was up then. The shutter does not wait. */
  onShot: (shot: Promise<IncomingFile>) => Promise<unknown>;
  left?: ReactNode;
  right?: ReactNode;
}

/** The live camera with its overlay, tools and shutter. */
export function Shooting({ view, target, onShot, left, right }: Props): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const camera = useRef<CameraHandle>(null);
  const [state, setState] = useState<CameraState>({ status: 'starting' });
  const [tool, setTool] = useState<Tool>('ghost');
  const [edges, setEdges] = useState(false);
  const [opacity, setOpacity] = useState(40);
  const [exposure, setExposure] = useState(0);
  const liveOpacity = useSharedValue(opacity);
  const ready = state.status === 'ready' ? state : null;
  const shoot = (): void => {
    if (ready && camera.current) onShot(camera.current.capture()).catch(showError);
  };
  useShortcuts({ space: shoot });

  if (state.status === 'denied' || state.status === 'failed') {
    return (
      <CameraUnavailable
        failure={state.status === 'failed' ? state.message : null}
        target={target}
        retry={() => setState({ status: 'starting' })}
      />
    );
  }
  const cameraAspect = ready?.aspect ?? 3 / 4;
  const aspect = view.ratio === 'free' ? cameraAspect : ASPECTS[view.ratio];
  const choose = (next: Tool): void => {
    setTool(next);
    if (next !== 'exposure') setEdges(next === 'edges');
  };
  return (
    <Workbench
      stage={(room) => (
        <Viewfinder {...{ camera, room, cameraAspect, aspect, exposure }} onState={setState}>
          {view.reference && (
            <ReferenceOverlay
              picture={pictureOf(view.reference, view.ratio)}
              edges={edges}
              opacity={liveOpacity}
            />
          )}
          <GuideLines guide={view.guide} />
        </Viewfinder>
      )}
    >
      {view.reference && (
        <Row justify="center">
          <Choice hideLabel label="Tool" options={TOOLS} value={tool} onChange={choose} />
        </Row>
      )}
      <Column justify="center" style={{ minHeight: TARGET }}>
        {view.reference && tool !== 'exposure' ? (
          <Slider
            key="opacity"
            label="Overlay opacity"
            min={0}
            max={100}
            nudge={10}
            value={opacity}
            live={liveOpacity}
            format={percent}
            onCommit={setOpacity}
          />
        ) : ready?.exposure ? (
          <Slider
            key="exposure"
            label="Exposure"
            {...ready.exposure}
            value={exposure}
            format={ready.exposure.inEv ? inEv : null}
            onCommit={setExposure}
          />
        ) : (
          <Text variant="small" colour="muted" centred>
            {ready ? 'This camera has no exposure control.' : 'Starting the camera…'}
          </Text>
        )}
      </Column>
      <Row gap="md">
        <Row fill>{left}</Row>
        <Touch aria-label="Shutter" disabled={!ready} onPress={shoot} style={styles.ring}>
          <View style={styles.disc} />
        </Touch>
        <Row fill justify="flex-end">
          {right}
        </Row>
      </Row>
    </Workbench>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 4, borderWidth: 3, borderRadius: 40, borderColor: 'white' },
  disc: { width: 62, height: 62, borderRadius: 31, backgroundColor: 'white' },
});
