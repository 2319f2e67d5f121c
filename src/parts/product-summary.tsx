import Gem from 'lucide-react-native/icons/gem';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { STATUS_LABELS, type ProductStatus } from '@/domain/status';
import { listedSlots, type Product } from '@/library/model';
import { candidatePicture, type Picture } from '@/library/pictures';
import { Badge, type Tone } from '@/ui/feedback';
import { Icon, type Glyph } from '@/ui/icon';
import { themedStyles } from '@/ui/theme';
import { radius } from '@/ui/tokens';
import { PhotoView } from './photo-view';

const TONES: Record<ProductStatus, Tone> = {
  draft: 'plain',
  shooting: 'warn',
  ready: 'good',
  exported: 'accent',
};

export function StatusBadge({ status }: { status: ProductStatus }): ReactNode {
  return <Badge label={STATUS_LABELS[status]} tone={TONES[status]} />;
}

/** The listing's first photo or, before any is selected, a candidate. */
export function coverOf(product: Product | undefined): Picture | null {
  if (!product) return null;
  const slot = listedSlots(product)[0] ?? product.slots.find((each) => each.candidates.length > 0);
  const candidate = slot?.selected ?? slot?.candidates[0];
  return slot && candidate ? candidatePicture(slot, candidate) : null;
}

interface TileProps {
  picture: Picture | null;
  /** Stands in for a picture that is not there yet. */
  icon?: Glyph;
  label?: string;
  fit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

/** A square with a picture in it, or the place for one. */
export function Tile({ picture, icon = Gem, label, fit = 'cover', style }: TileProps): ReactNode {
  const styles = useStyles();
  if (picture)
    return <PhotoView picture={picture} label={label} fit={fit} style={[styles.square, style]} />;
  return (
    <View style={[styles.square, styles.blank, style]}>
      <Icon glyph={icon} size={24} colour="outline" />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  square: { aspectRatio: 1 },
  blank: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.photo,
    backgroundColor: theme.sunken,
  },
}));
