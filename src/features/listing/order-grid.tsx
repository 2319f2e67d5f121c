import type { ReactNode } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { fitInside } from '@/domain/geometry';
import { listingPicture } from '@/library/export/plan';
import { listedSlots, type Product } from '@/library/model';
import { aspectOfPicture, PhotoView } from '@/parts/photo-view';
import { themedStyles } from '@/ui/theme';
import { radius } from '@/ui/tokens';
import { Touch } from '@/ui/touch';

const CELL = { width: 48, height: 48 };

interface Props {
  product: Product;
  currentId: string;
  onChoose: (slotId: string) => void;
  onReorder: (slotIds: string[]) => unknown;
}

/** The listing's photos: tap one to edit it, or hold and drag it to another place. */
export function OrderGrid({ product, currentId, onChoose, onReorder }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Sortable.Grid
      columns={6}
      data={listedSlots(product)}
      keyExtractor={({ id }) => id}
      onDragEnd={({ data, fromIndex, toIndex }) =>
        fromIndex !== toIndex && void onReorder(data.map(({ id }) => id))
      }
      renderItem={({ item }) => {
        const picture = listingPicture(product, item);
        return (
          <Touch
            aria-label={`Edit ${item.name}`}
            style={[styles.cell, item.id === currentId && styles.current]}
            onPress={() => onChoose(item.id)}
          >
            <View testID="listing-preview" style={fitInside(aspectOfPicture(picture), CELL)}>
              <PhotoView picture={picture} fit="cover" style={styles.photo} />
            </View>
          </Touch>
        );
      }}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  cell: {
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.control - 2,
  },
  current: { borderColor: theme.accent },
  photo: { flex: 1, pointerEvents: 'none' },
}));
