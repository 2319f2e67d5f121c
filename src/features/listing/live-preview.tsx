import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { Adjust } from '@/domain/adjust';
import { NO_LOOK } from '@/domain/edit';
import { fitInside, type Size } from '@/domain/geometry';
import type { Picture } from '@/library/pictures';
import { PhotoCanvas } from '@/parts/photo-canvas';
import { aspectOfPicture, PhotoView, usePictureUri } from '@/parts/photo-view';

interface Props {
  room: Size;
  picture: Picture;
  adjust: SharedValue<Adjust>;
  showBefore: boolean;
}

/** The canvas follows the sliders. The cached JPEG beneath it shows until the canvas has painted. */
export function LivePreview({ room, picture, adjust, showBefore }: Props): ReactNode {
  const plain = { ...picture, edit: { ...picture.edit, look: NO_LOOK } };
  const { uri } = usePictureUri(plain, 'preview');
  const size = fitInside(aspectOfPicture(picture), room);
  return (
    <View accessible role="img" aria-label="Preview" style={size}>
      <PhotoView picture={picture} fit="cover" style={styles.layer} />
      <View style={styles.layer}>
        {uri !== null && (
          <PhotoCanvas uri={uri} size={size} balance={picture.edit.look.balance} adjust={adjust} />
        )}
      </View>
      {showBefore && <PhotoView picture={plain} size="preview" fit="cover" style={styles.layer} />}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', inset: 0, borderRadius: 0 } });
