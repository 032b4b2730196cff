// Hermes has no Intl.PluralRules, without which i18next picks the wrong Arabic plural forms.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';

import type { Language } from '@/lib/text/language';

import { ar } from './ar';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Translator = TFunction;

const i18n = createInstance();

void i18n.init({
  resources: { ar: { translation: ar }, en: { translation: en } },
  lng: 'ar',
  fallbackLng: false,
  initAsync: false,
  // Values are rendered as plain text: no HTML escaping, and no interpolation inside user text.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

const TRANSLATORS: Record<Language, Translator> = { ar: i18n.getFixedT('ar'), en: i18n.getFixedT('en') };

export function getTranslator(language: Language): Translator {
  return TRANSLATORS[language];
}
