export const colors = {
  page: '#F5F5F5',
  card: '#FFFFFF',
  divider: '#E0E0E0',
  /** The edge of an input, at 3:1 on the page. */
  outline: '#8A8A8A',
  pressed: '#EEEEEE',
  scrim: 'rgba(0, 0, 0, 0.45)',
  blue: '#1A73E8',
  darkBlue: '#0D47A1',
  white: '#FFFFFF',
  black: '#000000',
} as const;

/** Each meaning has a bright fill, a pale tint, and text at 4.5:1 on that tint. */
export const tones = {
  blue: { fill: colors.blue, tint: '#E8F0FE', text: '#1765CC' },
  green: { fill: '#00C853', tint: '#E3F8EB', text: '#007A1F' },
  red: { fill: '#FF3D00', tint: '#FFECE6', text: '#C62800' },
  orange: { fill: '#FF6D00', tint: '#FFF0E3', text: '#A84300' },
  purple: { fill: '#7C4DFF', tint: '#F0EBFF', text: '#5B2FD6' },
  grey: { fill: '#757575', tint: '#EEEEEE', text: '#616161' },
} as const;
export type Tone = keyof typeof tones;

export const textColors = {
  primary: '#212121',
  secondary: '#424242',
  muted: tones.grey.text,
  white: colors.white,
  blue: tones.blue.text,
  green: tones.green.text,
  red: tones.red.text,
  orange: tones.orange.text,
  purple: tones.purple.text,
  grey: tones.grey.text,
} as const;
export type TextColor = keyof typeof textColors;
