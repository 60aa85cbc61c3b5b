import type { ColorScheme } from '../../ui/theme';

/** The colours that depend on how dark the base map is. Satellite imagery counts as dark. */
export const BASE_COLORS = {
  light: {
    land: '#F0EEE3',
    water: '#B5D4E6',
    border: '#B9B5A6',
    label: '#46514B',
    waterLabel: '#2F6485',
    halo: '#F8F7F0',
    grid: '#46514B',
  },
  dark: {
    land: '#1A211E',
    water: '#16374A',
    border: '#46514B',
    label: '#D3DAD6',
    waterLabel: '#8DBEDC',
    halo: '#111614',
    grid: '#D3DAD6',
  },
} satisfies Record<ColorScheme, Record<string, string>>;

export const CONTOUR_COLOR = '#A08A62';

/** From low to high. */
export const HEATMAP_RAMP = ['#C9A7EB', '#B0479B', '#FF8A3D'] as const;
