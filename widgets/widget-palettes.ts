import { DARK_THEME, HERO_GRADIENT, LIGHT_THEME, type Gradient, type Theme } from '@/constants/theme';
import type { WidgetCache } from '@/lib/widgets/widget-cache';

/** The notations that both widget libraries parse. */
type WidgetColor = `#${string}` | `rgba(${number}, ${number}, ${number}, ${number})`;

export type WidgetPalette = Record<
  'backgroundStart' | 'backgroundEnd' | 'text' | 'textSecondary' | 'gold' | 'highlight',
  WidgetColor
>;

export type WidgetPalettes = Record<Theme['scheme'], WidgetPalette>;

function createPalette({ colors }: Theme, background: Gradient, highlight: string): WidgetPalette {
  const [backgroundStart, backgroundEnd] = background.colors;
  const { text, textSecondary, gold } = colors;
  return { backgroundStart, backgroundEnd, text, textSecondary, gold, highlight } as WidgetPalette;
}

export const WIDGET_PALETTES: WidgetPalettes = {
  light: createPalette(LIGHT_THEME, LIGHT_THEME.background, LIGHT_THEME.colors.card),
  dark: createPalette(DARK_THEME, HERO_GRADIENT, DARK_THEME.colors.card),
};

/** For StandBy and the tinted Home Screen, where iOS removes the background and may keep only each colour's opacity. */
export const BACKGROUNDLESS_PALETTE = createPalette(DARK_THEME, HERO_GRADIENT, DARK_THEME.colors.track);

/** Returns the palette for each system appearance. A theme chosen in Settings applies to both. */
export function getWidgetPalettes(theme: WidgetCache['theme']): WidgetPalettes {
  return theme === 'system'
    ? WIDGET_PALETTES
    : { light: WIDGET_PALETTES[theme], dark: WIDGET_PALETTES[theme] };
}
