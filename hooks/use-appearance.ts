import { createContext, use } from 'react';

import { DARK_THEME, type Theme } from '@/constants/theme';
import { getTextDirection, type Language, type TextDirection } from '@/lib/text/language';
import { getTranslator, type Translator } from '@/locales/get-translator';

export type Appearance = { language: Language; theme: Theme; fontMultiplier: number };

/** A context rather than selectors, so that a dispatch does not notify every text on the screen. */
export const AppearanceContext = createContext<Appearance>({
  language: 'ar',
  theme: DARK_THEME,
  fontMultiplier: 1,
});

export function useTheme(): Theme {
  return use(AppearanceContext).theme;
}

export function useLanguage(): Language {
  return use(AppearanceContext).language;
}

/** Returns the factor of the app's font size setting, which applies on top of the system's text size. */
export function useFontMultiplier(): number {
  return use(AppearanceContext).fontMultiplier;
}

export function useDirection(): TextDirection {
  return getTextDirection(useLanguage());
}

export function useTranslator(): Translator {
  return getTranslator(useLanguage());
}
