import type { TextStyle } from 'react-native';

/** The 4-point grid. */
export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { photo: 6, control: 12, card: 16, round: 999 } as const;

/** The least size of anything that can be tapped. */
export const TARGET = 48;
/** From this window width, screens lay out side by side. */
export const WIDE = 840;

export const font = {
  regular: 'Inter-Regular',
  strong: 'Inter-SemiBold',
  title: 'Fraunces-SemiBold',
} as const;

export const type = {
  display: { fontFamily: font.title, fontSize: 32, lineHeight: 40, letterSpacing: -0.5 },
  title: { fontFamily: font.title, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  heading: { fontFamily: font.title, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: font.strong, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: font.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: font.strong, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: font.strong, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;
export type TypeStyle = keyof typeof type;
