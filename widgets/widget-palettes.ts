import type { WidgetCache } from '@/lib/widgets/widget-cache';

type WidgetColor = `#${string}` | `rgba(${number}, ${number}, ${number}, ${number})`;

export interface WidgetPalette {
  backgroundStart: WidgetColor;
  backgroundEnd: WidgetColor;
  text: WidgetColor;
  secondaryText: WidgetColor;
  gold: WidgetColor;
  /** Translucent, because a tinted iOS home screen keeps only the opacity of each colour. */
  highlight: WidgetColor;
}

export type WidgetPalettes = Record<'light' | 'dark', WidgetPalette>;

export const WIDGET_PALETTES: WidgetPalettes = {
  light: {
    backgroundStart: '#F7F5EF',
    backgroundEnd: '#E6F0EA',
    text: '#171717',
    secondaryText: '#4B5753',
    gold: '#8A6100',
    highlight: 'rgba(13, 142, 98, 0.11)',
  },
  dark: {
    backgroundStart: '#1F5C41',
    backgroundEnd: '#123A2D',
    text: '#FAFAFA',
    secondaryText: '#C5D2CD',
    gold: '#F5CD5C',
    highlight: 'rgba(10, 20, 22, 0.5)',
  },
};

/** Returns the palette for each system appearance. A theme chosen in Settings applies to both. */
export function getWidgetPalettes(theme: WidgetCache['theme']): WidgetPalettes {
  return theme === 'system'
    ? WIDGET_PALETTES
    : { light: WIDGET_PALETTES[theme], dark: WIDGET_PALETTES[theme] };
}
