/** Ratios are width:height of the upright picture. */
export const FIXED_RATIOS = ['1:1', '4:5', '3:4', '2:3', '16:9'] as const;
export const VIEW_RATIOS = [...FIXED_RATIOS, 'free'] as const;
export const LISTING_FORMATS = ['keep', '1:1', '4:5', '3:4'] as const;

export type FixedRatio = (typeof FIXED_RATIOS)[number];
export type ViewRatio = (typeof VIEW_RATIOS)[number];
export type ListingFormat = (typeof LISTING_FORMATS)[number];

export const ASPECTS: Record<FixedRatio, number> = {
  '1:1': 1,
  '4:5': 4 / 5,
  '3:4': 3 / 4,
  '2:3': 2 / 3,
  '16:9': 16 / 9,
};

export function ratioLabel(ratio: ViewRatio): string {
  return ratio === 'free' ? 'Free' : ratio;
}
