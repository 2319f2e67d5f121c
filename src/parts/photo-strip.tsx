import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Candidate, Slot } from '@/library/model';
import { candidatePicture } from '@/library/pictures';
import { themedStyles } from '@/ui/theme';
import { radius } from '@/ui/tokens';
import { Touch } from '@/ui/touch';
import { Tile } from './product-summary';

interface Props {
  slot: Slot;
  currentId?: string;
  /** Puts the last shot first. */
  newestFirst?: boolean;
  onPress: (candidate: Candidate) => unknown;
}

export function PhotoStrip({ slot, currentId, newestFirst, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <FlashList
        horizontal
        data={newestFirst ? [...slot.candidates].reverse() : slot.candidates}
        extraData={currentId}
        keyExtractor={({ id }) => id}
        showsHorizontalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <Touch
            aria-label={`Photo ${slot.candidates.indexOf(item) + 1}`}
            style={[styles.cell, item.id === currentId && styles.current]}
            onPress={() => onPress(item)}
          >
            <Tile picture={candidatePicture(slot, item)} />
          </Touch>
        )}
      />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  strip: { height: 56, flexGrow: 1 },
  cell: {
    width: 56,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.control - 2,
  },
  current: { borderColor: theme.accent },
}));
