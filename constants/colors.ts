/** Video, and what is drawn over it, looks the same in both themes. */
const videoColors = {
  video: '#000000',
  videoScrim: 'rgba(0, 0, 0, 0.72)',
  videoFlag: '#FF5A4F',
  onVideo: '#FFFFFF',
};

export const lightColors = {
  ...videoColors,
  background: '#F5F8F8',
  surface: '#FFFFFF',
  surfaceMuted: '#EDF2F1',
  border: '#DDE5E4',
  /** The outline of a control, with a contrast of 3:1 against `surface`. */
  borderStrong: '#7F9290',
  text: '#10201E',
  textMuted: '#536563',
  primary: '#00756B',
  primarySurface: '#E0F5F2',
  primaryGradientStart: '#00847A',
  primaryGradientEnd: '#005F58',
  onPrimary: '#FFFFFF',
  success: '#16743A',
  successSurface: '#E6F6EB',
  successFill: '#1F9A4D',
  danger: '#BE2323',
  dangerSurface: '#FDECEC',
  warning: '#8A5600',
  warningSurface: '#FFF3DC',
  warningFill: '#CF7A00',
  display: '#101716',
  displayText: '#FFB627',
  displayTextMuted: '#B9C8C6',
  /** Signs and diagrams are drawn for a white ground, in both themes. */
  pictureSurface: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...videoColors,
  background: '#0B1413',
  surface: '#152120',
  surfaceMuted: '#20302E',
  border: '#293938',
  borderStrong: '#6B7F7C',
  text: '#EDF5F4',
  textMuted: '#9DB1AE',
  primary: '#4FD9CB',
  primarySurface: '#10332F',
  primaryGradientStart: '#4FD9CB',
  primaryGradientEnd: '#22B8A9',
  onPrimary: '#04211E',
  success: '#62D68A',
  successSurface: '#12301D',
  successFill: '#62D68A',
  danger: '#FF8F8F',
  dangerSurface: '#3A1A1A',
  warning: '#FFC35C',
  warningSurface: '#35280F',
  warningFill: '#FFC35C',
  display: '#000000',
  displayText: '#FFB627',
  displayTextMuted: '#B9C8C6',
  pictureSurface: '#FFFFFF',
};

/** The bands of a hazard's scoring window, by score. The highest stands out most. */
export const SCORING_BAND_COLORS = {
  light: {
    5: { fill: '#004F49', text: '#FFFFFF' },
    4: { fill: '#007D73', text: '#FFFFFF' },
    3: { fill: '#2DBFB0', text: '#04211E' },
    2: { fill: '#6EDDD1', text: '#04211E' },
    1: { fill: '#A8EEE6', text: '#04211E' },
  },
  dark: {
    5: { fill: '#A8EEE6', text: '#04211E' },
    4: { fill: '#5FD9CC', text: '#04211E' },
    3: { fill: '#22B0A2', text: '#04211E' },
    2: { fill: '#007D73', text: '#FFFFFF' },
    1: { fill: '#005F58', text: '#FFFFFF' },
  },
};

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

export const TONE_COLORS: Record<Tone, Record<'text' | 'surface' | 'fill', ColorName>> = {
  primary: { text: 'primary', surface: 'primarySurface', fill: 'primary' },
  success: { text: 'success', surface: 'successSurface', fill: 'successFill' },
  warning: { text: 'warning', surface: 'warningSurface', fill: 'warningFill' },
  danger: { text: 'danger', surface: 'dangerSurface', fill: 'danger' },
  neutral: { text: 'textMuted', surface: 'surfaceMuted', fill: 'borderStrong' },
};
