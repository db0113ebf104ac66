export type ColorScheme = 'light' | 'dark';
export type Tone = 'ok' | 'warning' | 'critical' | 'neutral' | 'accent';

const lightColors = {
  page: '#F5F7FB',
  card: '#FFFFFF',
  input: '#EDF1F7',
  border: '#DCE3EF',
  text: '#172033',
  textSecondary: '#566074',
  accent: '#2F59D6',
  onAccent: '#FFFFFF',
  accentTint: '#E9EFFF',
  accentMuted: '#C7D6FE',
  header: '#172033',
  headerRaised: '#2B3853',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#A9BCF7',
  scrim: '#0D132099',
  video: '#000000',
  onVideo: '#FFFFFF',
  live: '#C9302A',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...lightColors,
  page: '#0D1320',
  card: '#172033',
  input: '#232F47',
  border: '#2E3B57',
  text: '#F1F4FA',
  textSecondary: '#A3AEC4',
  accent: '#8FA9F8',
  onAccent: '#0D1320',
  accentTint: '#22305A',
  accentMuted: '#3A4C85',
  header: '#1B2745',
  headerRaised: '#2E3B57',
  scrim: '#000000B3',
};

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
  tones: Record<Tone, { background: string; foreground: string }>;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: lightColors,
    tones: {
      ok: { background: '#E7F8F1', foreground: '#06553B' },
      warning: { background: '#FBEFD9', foreground: '#7A4A08' },
      critical: { background: '#FCEAEA', foreground: '#8A211D' },
      neutral: { background: lightColors.input, foreground: lightColors.textSecondary },
      accent: { background: lightColors.accentTint, foreground: lightColors.accent },
    },
  },
  dark: {
    scheme: 'dark',
    colors: darkColors,
    tones: {
      ok: { background: '#10352B', foreground: '#7FE3BD' },
      warning: { background: '#3D2D10', foreground: '#F6CB85' },
      critical: { background: '#451C1C', foreground: '#FFB0AB' },
      neutral: { background: darkColors.input, foreground: darkColors.textSecondary },
      accent: { background: darkColors.accentTint, foreground: darkColors.accent },
    },
  },
};

/** Solid status colours, the same in both schemes. `unknown` also covers stale readings. */
export const MARKER_COLORS = {
  ok: '#0B8F63',
  warning: '#C97A12',
  critical: '#D9453F',
  fault: '#8A211D',
  unknown: '#7C8699',
} as const;

/** One colour per AQI band, from good to very unhealthy. */
export const AQI_BAND_COLORS = ['#2FA86B', '#E9C53B', '#EC8A2B', '#D9453F', '#8B4AA8'] as const;
