import type { TextStyle } from 'react-native';

/** The colours that text and icons can take. */
export type Tone =
  | 'text'
  | 'muted'
  | 'accent'
  | 'onAccent'
  | 'surplus'
  | 'shortfall'
  | 'caution';

/** The tones that also have a pale ground to sit on. */
export type TintedTone = Exclude<Tone, 'text' | 'onAccent'>;

export interface Palette extends Record<Tone, string> {
  dark: boolean;
  background: string;
  card: string;
  border: string;
  /** The edge of a field or switch, which needs more contrast than a card's. */
  outline: string;
  scrim: string;
  tints: Record<TintedTone, string>;
}

export const LIGHT: Palette = {
  dark: false,
  background: '#FFFFFF',
  card: '#FAF9F5',
  border: '#E4DED6',
  outline: '#968C84',
  scrim: 'rgba(17, 17, 17, 0.55)',
  text: '#222222',
  muted: '#6B625C',
  accent: '#C2410C',
  onAccent: '#FFFFFF',
  surplus: '#1B7A3D',
  shortfall: '#B3123A',
  caution: '#8A5A00',
  tints: {
    muted: '#F0EDE7',
    accent: '#FDEFE6',
    surplus: '#E8F5EC',
    shortfall: '#FCEBEF',
    caution: '#FCF2DC',
  },
};

export const DARK: Palette = {
  dark: true,
  background: '#111111',
  card: '#222222',
  border: '#3B3633',
  outline: '#7D736D',
  scrim: 'rgba(0, 0, 0, 0.7)',
  text: '#F5EDE8',
  muted: '#B5A59D',
  accent: '#FF8A50',
  onAccent: '#111111',
  surplus: '#6FD08C',
  shortfall: '#FF8A9B',
  caution: '#FFC15E',
  tints: {
    muted: '#312E2C',
    accent: '#3B271D',
    surplus: '#1D3325',
    shortfall: '#3C2227',
    caution: '#392E19',
  },
};

// One file a weight, by PostScript name. Adding a fontWeight would make Android look for another file.
export const FONTS = {
  regular: 'Figtree-Regular',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
} as const;

export const TYPE = {
  result: {
    fontFamily: FONTS.bold,
    fontSize: 44,
    lineHeight: 52,
    letterSpacing: -1,
  },
  title: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 23 },
  strong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;

export const RADIUS = { field: 12, card: 18, dialog: 25, pill: 26 } as const;

export const TOUCH_TARGET = 48;
