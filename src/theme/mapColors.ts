import type { ColorScheme } from './colors';

export interface MapColors {
  land: string;
  water: string;
  park: string;
  road: string;
  highway: string;
  boundary: string;
  label: string;
}

/** The base map is muted, so that only markers carry status colours. */
export const MAP_COLORS: Record<ColorScheme, MapColors> = {
  light: {
    land: '#EEF1EC',
    water: '#BBD6F0',
    park: '#DCE8D6',
    road: '#FFFFFF',
    highway: '#D5DBE6',
    boundary: '#AEB7C7',
    label: '#566074',
  },
  dark: {
    land: '#1B2538',
    water: '#0B1526',
    park: '#1B2F33',
    road: '#334262',
    highway: '#46577D',
    boundary: '#566074',
    label: '#A3AEC4',
  },
};

/** For points that are rated neither good nor bad, such as signals and lighting. */
export const UNRATED_MARKER_COLORS = { primary: '#2F59D6', secondary: '#3D4A66' } as const;

/** The outline and glyph of a marker image. */
export const MARKER_FOREGROUND_COLOR = '#FFFFFF';
