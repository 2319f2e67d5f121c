import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitInside, type Rect } from '@/domain/geometry';
import { ASPECTS, type ViewRatio } from '@/domain/ratio';
import type { Picture } from '@/library/pictures';
import { aspectOfPicture, PhotoView } from '@/parts/photo-view';
import { RectButtons } from '@/parts/rect-buttons';
import { RectEditor } from '@/parts/rect-editor';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';

const BOX = { width: 260, height: 260 };

interface Props {
  picture: Picture | null;
  ratio: ViewRatio;
  rect: Rect;
  onChange: (rect: Rect) => void;
}

/** The guide's rectangle, drawn on the reference or on a blank frame of the view's ratio. */
export function GuideEditor({ picture, ratio, rect, onChange }: Props): ReactNode {
  const { outline } = useTheme();
  const size = fitInside(
    picture ? aspectOfPicture(picture) : ASPECTS[ratio === 'free' ? '3:4' : ratio],
    BOX,
  );
  return (
    <Column gap="md" align="center">
      <View style={[size, { backgroundColor: outline }]}>
        {picture && <PhotoView picture={picture} fit="cover" style={StyleSheet.absoluteFill} />}
        <RectEditor label="Guide rectangle" size={size} rect={rect} onCommit={onChange} />
      </View>
      <RectButtons rect={rect} onChange={onChange} />
      <Text variant="small" colour="muted">
        Drag the corners around the product.
      </Text>
    </Column>
  );
}
