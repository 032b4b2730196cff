export const THEME_PREFERENCES = ['system', 'dark', 'light'] as const;

type ThemeColors = {
  text: string;
  textSecondary: string;
  accent: string;
  accentSurface: string;
  /** Marks the current or next item only. */
  gold: string;
  goldSurface: string;
  /** Text on a `gold` fill. */
  onGold: string;
  danger: string;
  dangerSurface: string;
  primary: string;
  onPrimary: string;
  card: string;
  border: string;
  /** Opaque fill of whatever floats above content: sheets, toasts. */
  overlaySurface: string;
  tabBar: string;
  /** The unfilled part of a ring, bar or toggle. */
  track: string;
  backdrop: string;
};

export type ColorName = keyof ThemeColors;

export type Gradient = {
  colors: readonly [string, string, ...string[]];
  locations: readonly [number, number, ...number[]];
};

export type Theme = { scheme: 'dark' | 'light'; background: Gradient; colors: ThemeColors };

export const DARK_THEME: Theme = {
  scheme: 'dark',
  background: { colors: ['#1C171F', '#1F333B', '#14474E', '#17503F'], locations: [0, 0.25, 0.55, 1] },
  colors: {
    text: '#FAFAFA',
    textSecondary: '#C5D2CD',
    accent: '#6FE0B1',
    accentSurface: 'rgba(111,224,177,0.11)',
    gold: '#F5CD5C',
    goldSurface: 'rgba(245,205,92,0.12)',
    onGold: '#1C171F',
    danger: '#FFB4AB',
    dangerSurface: 'rgba(80,16,16,0.45)',
    primary: '#0B7F57',
    onPrimary: '#FFFFFF',
    card: 'rgba(10,20,22,0.5)',
    border: 'rgba(255,255,255,0.12)',
    overlaySurface: '#14282B',
    tabBar: 'rgba(16,30,30,0.94)',
    track: 'rgba(255,255,255,0.16)',
    backdrop: 'rgba(0,0,0,0.55)',
  },
};

export const LIGHT_THEME: Theme = {
  scheme: 'light',
  background: { colors: ['#F7F5EF', '#E6F0EA'], locations: [0, 1] },
  colors: {
    text: '#171717',
    textSecondary: '#4B5753',
    accent: '#0A7050',
    accentSurface: 'rgba(13,142,98,0.11)',
    gold: '#8A6100',
    goldSurface: '#FDF4DA',
    onGold: '#FFFFFF',
    danger: '#B3261E',
    dangerSurface: '#FCE9E7',
    primary: '#0B7F57',
    onPrimary: '#FFFFFF',
    card: '#FFFFFF',
    border: 'rgba(0,0,0,0.08)',
    overlaySurface: '#FAF9F5',
    tabBar: 'rgba(255,255,255,0.96)',
    track: 'rgba(0,0,0,0.12)',
    backdrop: 'rgba(12,24,22,0.45)',
  },
};

/** The hero card is the same in both themes, and its content uses the dark theme's colours. */
export const HERO_GRADIENT: Gradient = { colors: ['#1F5C41', '#123A2D'], locations: [0, 1] };

export const FLOATING_SHADOW = '0 8px 24px rgba(0,0,0,0.18)';
