import type { TextStyle } from 'react-native'

const darkColors = {
  background: '#0E1721',
  surface: '#17232F',
  surfaceRaised: '#20303F',
  border: '#273644',
  inputBorder: '#66788A',
  text: '#F2F6F9',
  textMuted: '#96A6B7',
  primary: '#9EF0C4',
  onPrimary: '#0B1A14',
  primaryContainer: '#1C3436',
  warning: '#FFC45C',
  warningContainer: '#352F24',
  danger: '#FF9E94',
  onDanger: '#2B0B08',
  dangerContainer: '#38262B',
  scrim: 'rgba(3, 7, 12, 0.72)'
}

export type Colors = typeof darkColors
export type ColorName = keyof Colors

const lightColors: Colors = {
  background: '#F3F6F8',
  surface: '#FFFFFF',
  surfaceRaised: '#E8EEF2',
  border: '#DDE4EA',
  inputBorder: '#7A8998',
  text: '#0E1721',
  textMuted: '#526273',
  primary: '#0F6E48',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DBF4E6',
  warning: '#8A5A00',
  warningContainer: '#FDF0D5',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  dangerContainer: '#FCE8E6',
  scrim: 'rgba(14, 23, 33, 0.48)'
}

export interface Theme {
  scheme: 'light' | 'dark'
  colors: Colors
}

export const themes: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors }
}

/** The foreground and background pair of each status. */
export const tones = {
  neutral: { foreground: 'textMuted', background: 'surfaceRaised' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' }
} as const satisfies Record<string, Record<string, ColorName>>

export type Tone = keyof typeof tones

/** Colours that are the same in both themes. */
export const fixedColors = {
  white: '#FFFFFF',
  ink: '#0E1721',
  /** Replaces a near-black brand colour, which would vanish on a dark surface. */
  slate: '#3A4450',
  /** Each has a contrast of at least 4.5 with white. */
  initialTiles: [
    '#5B5BD6',
    '#0B7285',
    '#B5451B',
    '#8E44AD',
    '#1F6FCB',
    '#C2255C',
    '#2B7A3D',
    '#8A6100'
  ]
} as const

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }

export const radii = {
  badge: 8,
  tile: 12,
  control: 14,
  card: 16,
  sheet: 24,
  full: 999
}

export const sizes = {
  icon: 22,
  touchTarget: 44,
  control: 52,
  tile: 44,
  ring: 36,
  codeRow: 82,
  maxContentWidth: 600
}

export const opacities = { pressed: 0.7, disabled: 0.45 }

/** Each weight is its own family, so no style sets `fontWeight`. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'JetBrainsMono-Medium'
}

function createTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0
) {
  return { fontFamily, fontSize, lineHeight, letterSpacing }
}

export const typography = {
  display: createTextStyle(fonts.bold, 34, 40, -0.8),
  title: createTextStyle(fonts.bold, 28, 34, -0.6),
  heading: createTextStyle(fonts.bold, 22, 28, -0.4),
  header: createTextStyle(fonts.semiBold, 17, 22),
  button: createTextStyle(fonts.semiBold, 16, 22),
  bodyLarge: createTextStyle(fonts.regular, 16, 23),
  body: createTextStyle(fonts.regular, 15, 20),
  bodyStrong: createTextStyle(fonts.semiBold, 15, 20),
  label: createTextStyle(fonts.medium, 13, 18),
  caption: createTextStyle(fonts.regular, 13, 18),
  captionStrong: createTextStyle(fonts.semiBold, 13, 18),
  small: createTextStyle(fonts.semiBold, 12, 16),
  groupLabel: {
    ...createTextStyle(fonts.semiBold, 12, 16, 0.6),
    textTransform: 'uppercase'
  },
  code: { ...createTextStyle(fonts.mono, 26, 32), writingDirection: 'ltr' },
  // JetBrains Mono joins pairs such as != and ->, which would misrepresent a password.
  mono: {
    ...createTextStyle(fonts.mono, 16, 23),
    fontVariant: ['no-contextual'],
    writingDirection: 'ltr'
  }
} satisfies Record<string, TextStyle>

export type TextVariant = keyof typeof typography
