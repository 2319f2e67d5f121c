import { useLocalSearchParams } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cropSize, deriveCrop, ownCrop, shapeOf } from '@/domain/crop';
import { aspectOf, fitInside, WHOLE, type Rect } from '@/domain/geometry';
import { FIXED_RATIOS, ratioLabel } from '@/domain/ratio';
import { frameSize } from '@/domain/turn';
import { framed } from '@/library/model';
import { getCandidate, type CandidateInSlot } from '@/library/queries';
import { Loaded } from '@/parts/loaded';
import { PhotoView } from '@/parts/photo-view';
import { RectButtons } from '@/parts/rect-buttons';
import { RectEditor } from '@/parts/rect-editor';
import { routes } from '@/parts/routes';
import { UndoButtons } from '@/parts/undo-buttons';
import { useEdit } from '@/parts/use-edit';
import { useLibraryQuery } from '@/parts/use-library-query';
import { useRouteId } from '@/parts/use-route-id';
import { Workbench } from '@/parts/workbench';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { goBack, Neutral, Screen } from '@/ui/screen';
import { space } from '@/ui/tokens';

export function CropScreen(): ReactNode {
  const query = useLibraryQuery(getCandidate, useRouteId());
  return (
    <Neutral>
      <Loaded query={query}>{(data) => <CropTool {...data} />}</Loaded>
    </Neutral>
  );
}

function CropTool({ product, slot, candidate }: CandidateInSlot): ReactNode {
  const asked = useLocalSearchParams<{ ratio?: string }>().ratio;
  /** A ratio other than the view's has a crop of its own, which leaves the maker's as it is. */
  const other = FIXED_RATIOS.find((each) => each === asked && each !== slot.ratio);
  const ratio = other ?? slot.ratio;
  const photo = framed(slot, candidate);
  const frame = frameSize(candidate.photo, candidate.edit.turn);
  const rect = other ? deriveCrop(photo, other, { fit: 'trim' }).rect : ownCrop(photo);
  const pixels = cropSize(photo, rect);
  const editPhotos = useEdit(product.batchId);
  const setCrop = (crop: Rect | null): Promise<void> =>
    editPhotos('crop', [candidate.id], (edit) =>
      other
        ? { ...edit, ratioCrops: { ...edit.ratioCrops, [other]: crop ?? undefined } }
        : { ...edit, crop },
    );
  const whole = {
    photo: candidate.photo,
    edit: { ...candidate.edit, crop: null, ratioCrops: {} },
    crop: WHOLE,
  };
  const back = routes.compare(slot.id);

  return (
    <Screen
      title="Crop"
      subtitle={`${slot.name} · ${ratioLabel(ratio)} · ${Math.round(pixels.width)} × ${Math.round(pixels.height)}`}
      back={back}
      scroll={false}
      width="full"
      actions={<UndoButtons batchId={product.batchId} />}
    >
      <Workbench
        stage={(room) => {
          const size = fitInside(aspectOf(frame), { ...room, width: room.width - 2 * space.xl });
          return (
            <View style={size}>
              <PhotoView picture={whole} size="preview" fit="cover" style={size} />
              <RectEditor
                label="Crop area"
                size={size}
                rect={rect}
                shape={ratio === 'free' ? null : shapeOf(frame, ratio)}
                onCommit={setCrop}
              />
            </View>
          );
        }}
      >
        <RectButtons rect={rect} onChange={setCrop} />
        <Row gap="sm">
          <Button icon={RotateCcw} label="Reset" onPress={() => setCrop(null)} />
          <Button grow kind="primary" label="Done" onPress={() => goBack(back)} />
        </Row>
      </Workbench>
    </Screen>
  );
}
