import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import type { ReactNode } from 'react';
import { slideInside } from '@/domain/crop';
import { scaleRect } from '@/domain/drag-rect';
import type { Rect } from '@/domain/geometry';
import { IconButton } from '@/ui/button';
import { Row } from '@/ui/layout';

const STEP = 0.02;

/** Does by taps what a `RectEditor` does by dragging. */
export function RectButtons({
  rect,
  onChange,
}: {
  rect: Rect;
  onChange: (rect: Rect) => unknown;
}): ReactNode {
  const move = (x: number, y: number): unknown =>
    onChange(slideInside({ ...rect, x: rect.x + x, y: rect.y + y }));
  return (
    <Row justify="center" wrap>
      <IconButton label="Nudge left" icon={ArrowLeft} onPress={() => move(-STEP, 0)} />
      <IconButton label="Nudge up" icon={ArrowUp} onPress={() => move(0, -STEP)} />
      <IconButton label="Nudge down" icon={ArrowDown} onPress={() => move(0, STEP)} />
      <IconButton label="Nudge right" icon={ArrowRight} onPress={() => move(STEP, 0)} />
      <IconButton label="Smaller" icon={Minimize} onPress={() => onChange(scaleRect(rect, 0.95))} />
      <IconButton
        label="Larger"
        icon={Maximize}
        onPress={() => onChange(scaleRect(rect, 1 / 0.95))}
      />
    </Row>
  );
}
