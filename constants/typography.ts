export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  dotMatrix: 'Doto_900Black',
} as const;

/** The system's text size and the app's own setting multiply, up to this. */
export const MAX_TEXT_SCALE = 2;
/** Lower, so that a fixed footer leaves room for the content. */
export const BUTTON_MAX_TEXT_SCALE = 1.5;

interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  /** Large type grows less than body text, as it does in the platforms' own type scales. */
  maxScale?: number;
}

const { regular, semibold, bold, dotMatrix } = FONT_FAMILIES;

export const TYPE_SCALE = {
  score: { fontFamily: bold, fontSize: 44, lineHeight: 50, maxScale: 1 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, maxScale: 1.3 },
  destination: { fontFamily: dotMatrix, fontSize: 27, lineHeight: 32, maxScale: 1.2 },
  headline: { fontFamily: bold, fontSize: 24, lineHeight: 30, maxScale: 1.4 },
  question: { fontFamily: semibold, fontSize: 20, lineHeight: 27, maxScale: 1.7 },
  heading: { fontFamily: semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: semibold, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: semibold, fontSize: 11, lineHeight: 14, maxScale: 1.1 },
} satisfies Record<string, TypeStyle>;

export type TypeVariant = keyof typeof TYPE_SCALE;

export function getTypeStyle(variant: TypeVariant): TypeStyle {
  return TYPE_SCALE[variant];
}
