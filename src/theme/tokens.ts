import type {TextStyle} from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  /** Between cards. */
  md: 12,
  /** Inside a card. */
  lg: 16,
  /** At the screen's edges. */
  screen: 20,
  xl: 24,
} as const;

export const radius = {sm: 8, button: 14, card: 16, lg: 24, full: 999} as const;

export const sizes = {touchTarget: 44, button: 52, beltControl: 64} as const;

export const shadows = {
  card: '0 2px 10px rgba(19, 62, 135, 0.09)',
  floating: '0 4px 16px rgba(11, 20, 36, 0.18)',
} as const;

export const PRESSED_OPACITY = 0.7;

const figure = {
  fontWeight: '700',
  fontVariant: ['tabular-nums'],
} satisfies TextStyle;

export const typography = {
  figureHuge: {...figure, fontSize: 72, lineHeight: 78, letterSpacing: -2},
  figureLarge: {...figure, fontSize: 44, lineHeight: 52, letterSpacing: -1},
  figureMedium: {...figure, fontSize: 30, lineHeight: 36, letterSpacing: -0.5},
  figure: {...figure, fontSize: 20, lineHeight: 26},
  title: {fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.3},
  heading: {fontSize: 20, lineHeight: 26, fontWeight: '700'},
  section: {fontSize: 17, lineHeight: 23, fontWeight: '700'},
  lead: {fontSize: 17, lineHeight: 25, fontWeight: '400'},
  bodyStrong: {fontSize: 15, lineHeight: 21, fontWeight: '700'},
  body: {fontSize: 15, lineHeight: 21, fontWeight: '400'},
  captionStrong: {fontSize: 13, lineHeight: 18, fontWeight: '700'},
  caption: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  label: {fontSize: 12, lineHeight: 16, fontWeight: '500'},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
