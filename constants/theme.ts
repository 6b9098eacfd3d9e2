export const LIGHT_COLORS = {
  background: '#F5F8F3',
  backdropShape: '#E8EFE7',
  surface: '#FFFFFF',
  tintedSurface: '#EAF2E4',
  text: '#111827',
  secondaryText: '#5B6472',
  border: '#E1EAE3',
  controlTrack: '#C5CFC8',
  primary: '#3F7050',
  onPrimary: '#FFFFFF',
  /** Decoration only: it does not reach text contrast. */
  accent: '#8FBF6A',
  warning: '#9A4A06',
  warningSurface: '#FDF1DC',
  error: '#C62828',
  errorSurface: '#FDECEC',
  onError: '#FFFFFF',
  endBar: '#14263A',
  placeholderRing: '#3F70501A',
  zoneFill: '#3F705026',
  faintZoneStroke: '#5B647280',
  faintZoneFill: '#5B647214',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors | keyof typeof FIXED_COLORS;

export const DARK_COLORS: Colors = {
  background: '#0D1B2A',
  backdropShape: '#142731',
  surface: '#152233',
  tintedSurface: '#1B3036',
  text: '#EEF2F0',
  secondaryText: '#9AADAA',
  border: '#243547',
  controlTrack: '#3B4D61',
  primary: '#7BC091',
  onPrimary: '#0D1B2A',
  accent: '#A8D485',
  warning: '#FBBF24',
  warningSurface: '#33301F',
  error: '#F87171',
  errorSurface: '#35222C',
  onError: '#0D1B2A',
  endBar: '#27415E',
  placeholderRing: '#7BC0911A',
  zoneFill: '#7BC0912E',
  faintZoneStroke: '#9AADAA80',
  faintZoneFill: '#9AADAA14',
};

/** Colors that are the same in both themes, mostly for content on a gradient. */
export const FIXED_COLORS = {
  onGradient: '#FFFFFF',
  gradientShape: '#FFFFFF0D',
  gradientTrack: '#FFFFFF38',
  gradientBar: '#FFFFFF66',
  gradientBadge: '#00000033',
  startBarFill: '#8FD6A173',
  endBarFill: '#7FB2E559',
  knob: '#FFFFFF',
  onKnob: '#173B2E',
  stubPaper: '#FFFFFF',
  stubLine: '#D5E2D8',
  transparent: '#00000000',
};

export type Gradient = readonly [start: string, end: string];

export const GRADIENTS = {
  free: ['#17402A', '#35724A'],
  paid: ['#7A3203', '#AD4E08'],
  capped: ['#14263A', '#2F5679'],
} as const satisfies Record<string, Gradient>;

export const SPACING = { tight: 4, small: 8, gap: 12, card: 14, gutter: 18, section: 24 } as const;

export const RADII = { input: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Below this window height, the ticket's map becomes a thumbnail. */
export const SHORT_WINDOW_HEIGHT = 740;

export const FLOATING_SHADOW = '0 2px 8px rgba(13, 27, 42, 0.18)';

export const OPACITY = { pressed: 0.65, disabled: 0.4 } as const;

export const FONT_FAMILIES = {
  '400': 'Inter_400Regular',
  '500': 'Inter_500Medium',
  '600': 'Inter_600SemiBold',
  '700': 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

export interface TextStyleToken {
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  weight: FontWeight;
  /** The limit on the system text size. Display sizes are already large, so they scale less. */
  maxScale: number;
}

export const TEXT_STYLES = {
  counter: { fontSize: 58, lineHeight: 66, letterSpacing: -2, weight: '700', maxScale: 1 },
  heroAmount: { fontSize: 52, lineHeight: 60, letterSpacing: -1.5, weight: '700', maxScale: 1 },
  largeAmount: { fontSize: 34, lineHeight: 40, letterSpacing: -1, weight: '700', maxScale: 1 },
  amount: { fontSize: 26, lineHeight: 32, letterSpacing: -0.5, weight: '700', maxScale: 1.1 },
  title: { fontSize: 28, lineHeight: 34, letterSpacing: -0.6, weight: '700', maxScale: 1.1 },
  header: { fontSize: 18, lineHeight: 24, letterSpacing: -0.2, weight: '700', maxScale: 1.35 },
  figure: { fontSize: 16, lineHeight: 22, weight: '700', maxScale: 1.35 },
  strong: { fontSize: 15, lineHeight: 20, weight: '600', maxScale: 1.6 },
  value: { fontSize: 15, lineHeight: 20, weight: '500', maxScale: 1.6 },
  body: { fontSize: 15, lineHeight: 21, weight: '400', maxScale: 1.6 },
  secondary: { fontSize: 13, lineHeight: 18, weight: '400', maxScale: 1.6 },
  label: { fontSize: 13, lineHeight: 18, weight: '600', maxScale: 1.5 },
  section: { fontSize: 12, lineHeight: 16, letterSpacing: 0.8, weight: '700', maxScale: 1.5 },
  caption: { fontSize: 11, lineHeight: 14, weight: '600', maxScale: 1.2 },
} as const satisfies Record<string, TextStyleToken>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const SPRING_CONFIG = { damping: 26, stiffness: 320, mass: 0.8, overshootClamping: true };
