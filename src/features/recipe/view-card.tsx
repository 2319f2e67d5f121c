import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ratioLabel, VIEW_RATIOS } from '@/domain/ratio';
import type { Guide, RecipeView } from '@/domain/recipe';
import { problemWith, viewNameSchema } from '@/domain/text';
import { pictureOf } from '@/library/pictures';
import { listReferences } from '@/library/references';
import { Tile } from '@/parts/product-summary';
import { pickReference } from '@/parts/reference-picker';
import { useLibraryQuery } from '@/parts/use-library-query';
import { IconButton } from '@/ui/button';
import { Choice, type Option } from '@/ui/choice';
import { Column, Row } from '@/ui/layout';
import { Card } from '@/ui/list';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { Touch } from '@/ui/touch';
import { GuideEditor } from './guide-editor';

const RATIOS = VIEW_RATIOS.map((value) => ({ value, label: ratioLabel(value) }));
const GUIDES: Option<Guide['type']>[] = [
  { value: 'none', label: 'None' },
  { value: 'center', label: 'Centre' },
  { value: 'thirds', label: 'Thirds' },
  { value: 'rect', label: 'Rectangle' },
];
const FIRST_RECT = { x: 0.2, y: 0.2, w: 0.6, h: 0.6 };

interface Props {
  collectionId: string;
  view: RecipeView;
  index: number;
  total: number;
  showErrors: boolean;
  onChange: (fields: Partial<RecipeView>) => void;
  onMove: (by: -1 | 1) => void;
  onRemove: () => void;
}

export function ViewCard(props: Props): ReactNode {
  const { collectionId, view, index, total, showErrors, onChange, onMove, onRemove } = props;
  const references = useLibraryQuery(listReferences, collectionId).data;
  const reference = references?.find(({ id }) => id === view.referenceId);
  const picture = reference ? pictureOf(reference.photo, view.ratio) : null;
  const choose = async (): Promise<void> => {
    const answer = await pickReference(collectionId);
    if (answer !== undefined) onChange({ referenceId: answer?.id ?? null });
  };
  return (
    <Card role="group" aria-label={`View ${index + 1}`}>
      <Row gap="md" align="flex-start">
        <Touch onPress={choose} style={{ width: 80 }}>
          <Tile picture={picture} icon={ImagePlus} label="Chosen" />
          <Text variant="caption" colour="accent" centred>
            Reference
          </Text>
        </Touch>
        <Column fill>
          <TextField
            hideLabel
            label="View name"
            placeholder="View name"
            value={view.name}
            error={showErrors ? problemWith(viewNameSchema, view.name) : null}
            onChangeText={(name) => onChange({ name })}
          />
          <Row justify="flex-end">
            <IconButton
              label="Move up"
              icon={ArrowUp}
              disabled={index === 0}
              onPress={() => onMove(-1)}
            />
            <IconButton
              label="Move down"
              icon={ArrowDown}
              disabled={index === total - 1}
              onPress={() => onMove(1)}
            />
            <IconButton
              label="Remove view"
              icon={Trash}
              disabled={total === 1}
              onPress={onRemove}
            />
          </Row>
        </Column>
      </Row>
      <Choice
        label="Crop ratio"
        options={RATIOS}
        value={view.ratio}
        onChange={(ratio) => onChange({ ratio })}
      />
      <Choice
        label="Placement guide"
        options={GUIDES}
        value={view.guide.type}
        onChange={(type) =>
          type !== view.guide.type &&
          onChange({ guide: type === 'rect' ? { type, rect: FIRST_RECT } : { type } })
        }
      />
      {view.guide.type === 'rect' && (
        <GuideEditor
          picture={picture}
          ratio={view.ratio}
          rect={view.guide.rect}
          onChange={(rect) => onChange({ guide: { type: 'rect', rect } })}
        />
      )}
    </Card>
  );
}
