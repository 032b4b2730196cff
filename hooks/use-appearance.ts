import { createContext, use } from 'react';

import { DARK_THEME, type Theme } from '@/constants/theme';
import { getTextDirection, type Language, type TextDirection } from '@/lib/text/language';
import { getTranslator, type Translator } from '@/locales/get-translator';

export type Appearance = { language: Language; theme: Theme; textScale: number };

/** A context rather than selectors, so that a dispatch does not notify every text on the screen. */
export const AppearanceContext = createContext<Appearance>({
  language: 'ar',
  theme: DARK_THEME,
  textScale: 1,
});

export function useTheme(): Theme {
  return use(AppearanceContext).theme;
}

export function useLanguage(): Language {
  return use(AppearanceContext).language;
}

/** Returns the factor by which text is enlarged: the app's font size setting times the system's. */
export function useTextScale(): number {
  return use(AppearanceContext).textScale;
}

export function useDirection(): TextDirection {
  return getTextDirection(useLanguage());
}

export function useTranslator(): Translator {
  return getTranslator(useLanguage());
}
