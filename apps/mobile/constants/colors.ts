/** The same in both themes: what lies on gold, on video, or behind a dialog. */
const fixed = {
  outline: '#888888',
  goldTop: '#DFBD69',
  goldBottom: '#CDA765',
  onGold: '#1D1D1D',
  media: '#000000',
  onMedia: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.5)',
};

const light = {
  ...fixed,
  page: '#FFFFFF',
  card: '#EEEEEE',
  track: '#DDDDDD',
  ink: '#1D1D1D',
  muted: '#555555',
  divider: '#CCCCCC',
  link: '#005AE0',
  red: '#CC0000',
  amber: '#8A5A00',
  green: '#17702E',
  glass: 'rgba(255, 255, 255, 0.85)',
  shimmer: 'rgba(255, 255, 255, 0.55)',
  shimmerEdge: 'rgba(255, 255, 255, 0)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...fixed,
  page: '#1D1D1D',
  card: '#2E2E2E',
  track: '#444444',
  ink: '#FFFFFF',
  muted: '#AAAAAA',
  divider: '#444444',
  link: '#00AAFF',
  red: '#FF6666',
  amber: '#FFC107',
  green: '#4CAF50',
  glass: 'rgba(29, 29, 29, 0.85)',
  shimmer: 'rgba(255, 255, 255, 0.08)',
  shimmerEdge: 'rgba(255, 255, 255, 0)',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;
