/** One way in which a shot falls short. */
export interface Finding {
  kind:
    | 'blur'
    | 'cut'
    | 'exposure'
    | 'warmth'
    | 'tint'
    | 'blown'
    | 'size'
    | 'position'
    | 'backdrop'
    | 'uneven';
  area: 'lighting' | 'framing' | 'background' | 'placement';
  /** A sentence with a direction. */
  text: string;
  /** A word or two, for a thumbnail. */
  short: string;
  /** The aid that mends it. */
  fix: 'frame' | 'colour' | null;
}
