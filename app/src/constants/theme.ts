export const COLORS = {
  white: '#FFFFFF',
  black: '#17181B',
  slate: '#5B6C89',
  /** Second lines on a pastel, where slate falls short of AA. */
  charcoal: '#3D3E45',
  hairline: '#E5E8EF',
  /** The edge of a control, at 3:1 on white. */
  outline: '#8792A8',
  fill: '#F5F6F8',
  accent: '#D53A94',
  /** The accent under or as text. */
  accentDeep: '#C22782',
  red: '#D01F2F',
  /** Red that meets AA on the pastels too. */
  redText: '#B3141F',
  green: '#137A48',
  amber: '#B25E00',
  banner: '#FDF7EE',
  backdrop: '#17181B80',
  periwinkle: '#DBE1FF',
  lilac: '#F6EDFF',
  cream: '#FCF2E3',
} as const;

export const SPACING = {xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32} as const;

export const RADII = {box: 8, field: 12, button: 15, sheet: 24, round: 999} as const;

export const SIZES = {
  touch: 48,
  /** A target that a gloved thumb can hit. */
  glove: 56,
  avatar: 50,
  /** Lists and forms keep to a column this wide on a laptop. */
  column: 600,
} as const;

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} as const;
