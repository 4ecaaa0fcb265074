import { Platform, type TextStyle } from 'react-native';

export const colours = {
  page: '#121212',
  surface: '#1E1E1E',
  border: '#2C2C2E',
  text: '#ECEDEE',
  secondaryText: '#9BA1A6',
  primary: '#4F9DF5',
  chores: '#F57C00',
  food: '#26A69A',
  error: '#EF5350',
  success: '#4CAF50',
  warning: '#FFA726',
  /** Text and icons on any accent or member colour. */
  onFill: '#121212',
  inactiveTrack: '#6B7075',
  qrBackground: '#FFFFFF',
  nightScrim: 'rgba(0, 0, 0, 0.82)',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

/** A faint background in `colour`, which must be #RRGGBB. Secondary text keeps its contrast on it. */
export function getTint(colour: string): string {
  return `${colour}24`;
}

export const MEMBER_COLOURS = [
  { name: 'Blue', value: '#4F9DF5' },
  { name: 'Pink', value: '#F48FB1' },
  { name: 'Green', value: '#81C784' },
  { name: 'Yellow', value: '#FFD54F' },
  { name: 'Purple', value: '#B39DDB' },
  { name: 'Orange', value: '#FF9E57' },
  { name: 'Teal', value: '#4DD0E1' },
  { name: 'Red', value: '#FF7B72' },
  { name: 'Lime', value: '#D4E157' },
  { name: 'Sand', value: '#D7BFA8' },
] as const;

export const spacing = { xs: 4, sm: 8, row: 12, md: 16, lg: 24, xl: 32 };
export const radii = { segment: 8, control: 12, card: 16, round: 999 };
export const sizes = {
  target: 44,
  formRow: 46,
  contentWidth: 640,
  narrowContentWidth: 440,
  columnsWidth: 1100,
  wideBreakpoint: 700,
  kioskTarget: 64,
  kioskText: 24,
  kioskDisc: 46,
};

function getFontFamily(name: string): string {
  // A browser would otherwise draw the scripts that the bundled font lacks in a serif face.
  return Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;
}

export const fonts = {
  regular: getFontFamily('Figtree_400Regular'),
  semiBold: getFontFamily('Figtree_600SemiBold'),
  bold: getFontFamily('Figtree_700Bold'),
};

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 24 },
  month: { fontFamily: fonts.bold, fontSize: 20 },
  header: { fontFamily: fonts.semiBold, fontSize: 17 },
  row: { fontFamily: fonts.semiBold, fontSize: 16 },
  // Safari zooms the page when a field with smaller text takes the focus.
  field: { fontFamily: fonts.regular, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 15 },
  detail: { fontFamily: fonts.regular, fontSize: 13 },
  caption: { fontFamily: fonts.semiBold, fontSize: 12 },
  groupLabel: { fontFamily: fonts.semiBold, fontSize: 13, letterSpacing: 0.5, textTransform: 'uppercase' },
  kioskClock: { fontFamily: fonts.bold, fontSize: 72 },
  kioskTitle: { fontFamily: fonts.bold, fontSize: 32 },
  kioskRow: { fontFamily: fonts.semiBold, fontSize: 28 },
  kioskLabel: { fontFamily: fonts.semiBold, fontSize: sizes.kioskText },
  kioskBody: { fontFamily: fonts.regular, fontSize: sizes.kioskText },
} satisfies Record<string, TextStyle>;
