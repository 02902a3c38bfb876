/** The app's light theme, extended with illustration colours. */
export const PALETTE = {
  background: '#F5F8F8',
  white: '#FFFFFF',
  border: '#DDE5E4',
  ink: '#10201E',
  muted: '#536563',
  steel: '#9DB1AE',
  teal: '#00756B',
  tealDark: '#005F58',
  tealBright: '#00968A',
  tealLight: '#4FD9CB',
  mint: '#E0F5F2',
  glass: '#C4ECE7',
  green: '#16743A',
  greenBright: '#1F9A4D',
  grass: '#CFE8D2',
  leaf: '#A5D4B4',
  red: '#C92A2A',
  redPale: '#FBDCDC',
  amber: '#FFB627',
  amberPale: '#FFF3DC',
  orange: '#CF7A00',
  blue: '#2467B3',
  bluePale: '#D5E7F7',
  sky: '#62B1EE',
  navy: '#22355A',
  plum: '#7B4B94',
  road: '#4B5A59',
  skyline: '#E5EEED',
  brick: '#B9705A',
  brickDark: '#9A5846',
  skinLight: '#F2C9A5',
  skinMedium: '#C98F62',
  skinDark: '#8A5A3B',
  hair: '#33261F',
  shadow: '#10201E22',
} as const;

export type Color = keyof typeof PALETTE;

const LIGHT_COLORS: readonly Color[] = [
  'background',
  'white',
  'border',
  'steel',
  'tealLight',
  'mint',
  'glass',
  'redPale',
  'amber',
  'amberPale',
  'bluePale',
  'sky',
];

export function getContrastColor(fill: Color): Color {
  return LIGHT_COLORS.includes(fill) ? 'ink' : 'white';
}
