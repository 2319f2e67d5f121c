import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Camera from 'lucide-react-native/icons/camera';
import Columns from 'lucide-react-native/icons/columns-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Batch, Product, Slot } from '@/library/model';
import { candidatePicture } from '@/library/pictures';
import { StatusBadge, Tile } from '@/parts/product-summary';
import { routes } from '@/parts/routes';
import { Row, useWide } from '@/ui/layout';
import { Text } from '@/ui/text';
import { TARGET } from '@/ui/tokens';
import { Touch } from '@/ui/touch';

const STATES = {
  empty: { icon: Camera, words: 'to shoot' },
  candidates: { icon: Columns, words: 'choose one' },
  selected: { icon: undefined, words: 'selected' },
  skipped: { icon: Ban, words: 'skipped' },
};

/** One cell per view, in columns that line up from row to row. Views that do not fit wrap. */
function Cells({ children }: { children: ReactNode[] }): ReactNode {
  const [fewest, most] = useWide() ? [6, 12] : [3, 6];
  const width = `${100 / Math.min(most, Math.max(fewest, children.length))}%` as const;
  return (
    <Row wrap style={{ margin: -2 }}>
      {children.map((child, index) => (
        <View key={index} style={{ width, padding: 2 }}>
          {child}
        </View>
      ))}
    </Row>
  );
}

export function ViewHeadings({ views }: Pick<Batch, 'views'>): ReactNode {
  return (
    <Cells>
      {views.map(({ viewId, name }) => (
        <Text key={viewId} variant="caption" colour="muted" centred numberOfLines={1}>
          {name}
        </Text>
      ))}
    </Cells>
  );
}

/** Where a tap mends the slot. */
function routeFor({ id, state, productId }: Slot): string {
  if (state === 'skipped') return routes.product(productId);
  return state === 'empty' ? routes.capture(id) : routes.compare(id);
}

export function BoardRow({ product }: { product: Product }): ReactNode {
  return (
    <View>
      <Touch onPress={() => router.push(routes.product(product.id))}>
        <Row gap="sm" style={{ minHeight: TARGET }}>
          <Text variant="strong" numberOfLines={1} style={{ flex: 1 }}>
            {product.name}
          </Text>
          <StatusBadge status={product.status} />
        </Row>
      </Touch>
      <Cells>
        {product.slots.map((slot) => (
          <Touch
            key={slot.id}
            aria-label={`${slot.name} of ${product.name}: ${STATES[slot.state].words}`}
            onPress={() => router.push(routeFor(slot))}
          >
            <Tile
              picture={slot.selected && candidatePicture(slot, slot.selected)}
              icon={STATES[slot.state].icon}
              fit="contain"
            />
          </Touch>
        ))}
      </Cells>
    </View>
  );
}
