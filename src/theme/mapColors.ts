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
    land: '#28344A',
    water: '#111C30',
    park: '#22343B',
    road: '#3F4F70',
    highway: '#52648B',
    boundary: '#566074',
    label: '#B4BED2',
  },
};

/** For points that are rated neither good nor bad, such as signals and lighting. */
export const UNRATED_MARKER_COLORS = { primary: '#2F59D6', secondary: '#3D4A66' } as const;

/** The outline and glyph of a marker image, and the face of a cluster. */
export const MARKER_FOREGROUND_COLOR = '#FFFFFF';
export const CLUSTER_TEXT_COLOR = '#172033';
