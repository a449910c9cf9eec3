export type ModuleName = 'convert' | 'trajectory' | 'quantify' | 'dispersant' | 'settings';

export type SketchColors = Record<
  | 'sea'
  | 'land'
  | 'shore'
  | 'grid'
  | 'label'
  | 'gridLabel'
  | 'track'
  | 'spread'
  | 'contact'
  | 'wind'
  | 'current'
  | 'tide',
  string
>;

/** The colours of the Bonn code samples and of the coverage bar. */
type OilColors = {
  water: string;
  emptyBar: string;
  codes: [string, string, string, string, string];
  rainbow: string[];
};

export type Palette = {
  theme: 'light' | 'dark' | 'night';
  page: string;
  card: string;
  inset: string;
  hairline: string;
  scrim: string;
  text: string;
  textMuted: string;
  textFaint: string;
  /** Text on a surface filled with the accent or a status colour. */
  textOnFill: string;
  success: string;
  warning: string;
  danger: string;
  hues: Record<ModuleName, string>;
  sketch: SketchColors;
  oil: OilColors;
};

const DAY_OIL: OilColors = {
  water: '#2c6c9e',
  emptyBar: '#dff0fc',
  codes: ['#c3ced6', '#e07bb0', '#7c8a99', '#7a4a21', '#24160c'],
  rainbow: ['#b58be0', '#58bde6', '#7fd68a', '#f5dd62', '#f08383'],
};

const light: Palette = {
  theme: 'light',
  oil: DAY_OIL,
  page: '#eef2f6',
  card: '#ffffff',
  inset: '#edf1f5',
  hairline: '#d5dde5',
  scrim: '#07152299',
  text: '#0b1f33',
  textMuted: '#43566a',
  textFaint: '#5b6c7e',
  textOnFill: '#ffffff',
  success: '#12683d',
  warning: '#8a4e00',
  danger: '#b3211b',
  hues: {
    convert: '#006773',
    trajectory: '#0a56bd',
    quantify: '#6b37b5',
    dispersant: '#0d684a',
    settings: '#3b546e',
  },
  sketch: {
    sea: '#e3f0fa',
    land: '#efe3c2',
    shore: '#a08b58',
    grid: '#b3c9db',
    label: '#0b1f33',
    gridLabel: '#4b6074',
    track: '#0a56bd',
    spread: '#0a56bd',
    contact: '#c9251d',
    wind: '#a85400',
    current: '#006773',
    tide: '#6b37b5',
  },
};

const dark: Palette = {
  theme: 'dark',
  oil: { ...DAY_OIL, emptyBar: DAY_OIL.water },
  page: '#08121c',
  card: '#13212f',
  inset: '#1f3040',
  hairline: '#2a3d50',
  scrim: '#000000b3',
  text: '#eef4fa',
  textMuted: '#b2c1d0',
  textFaint: '#93a5b7',
  textOnFill: '#06111c',
  success: '#66d69a',
  warning: '#f5bb5c',
  danger: '#ff948b',
  hues: {
    convert: '#55d0dd',
    trajectory: '#7db6ff',
    quantify: '#c4a3ff',
    dispersant: '#62d6a8',
    settings: '#a9c2dc',
  },
  sketch: {
    sea: '#0e2740',
    land: '#3d4034',
    shore: '#858568',
    grid: '#2d4a66',
    label: '#eef4fa',
    gridLabel: '#a6b9cc',
    track: '#7db6ff',
    spread: '#7db6ff',
    contact: '#ff7d72',
    wind: '#f5bb5c',
    current: '#55d0dd',
    tide: '#c4a3ff',
  },
};

const NIGHT_AMBER = '#f29100';
const NIGHT_RED = '#ff3c00';

/** Red and amber on black, with no blue component, to preserve night vision. */
const night: Palette = {
  theme: 'night',
  oil: {
    water: '#230700',
    emptyBar: '#000000',
    codes: ['#6b1c00', '#8f2500', '#a34700', '#e84800', NIGHT_AMBER],
    rainbow: ['#6b1c00', '#c26a00', '#8f2500', NIGHT_AMBER, NIGHT_RED],
  },
  page: '#000000',
  card: '#130300',
  inset: '#230700',
  hairline: '#431000',
  scrim: '#000000d9',
  text: '#ff6a00',
  textMuted: '#f55200',
  textFaint: '#e84800',
  textOnFill: '#000000',
  success: NIGHT_AMBER,
  warning: NIGHT_AMBER,
  danger: NIGHT_RED,
  hues: {
    convert: NIGHT_AMBER,
    trajectory: NIGHT_AMBER,
    quantify: NIGHT_AMBER,
    dispersant: NIGHT_AMBER,
    settings: NIGHT_AMBER,
  },
  sketch: {
    sea: '#000000',
    land: '#300a00',
    shore: '#8f2500',
    grid: '#431000',
    label: '#ff6a00',
    gridLabel: '#e84800',
    track: NIGHT_AMBER,
    spread: '#c26a00',
    contact: NIGHT_RED,
    wind: NIGHT_RED,
    current: '#ff6a00',
    tide: '#e84800',
  },
};

export const PALETTES = { light, dark, night };

/** Returns `color` at 12% opacity, as a background for text of that colour. */
export function tintColor(color: string): string {
  return `${color}1f`;
}
