import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { useLanguage, useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch } from '@/hooks/use-store';
import { settingsChanged } from '@/store/settings/settings-slice';

/** The current language comes first. As the row mirrors with the language, neither segment ever moves. */
const SEGMENT_ORDERS = { ar: ['ar', 'en'], en: ['en', 'ar'] } as const;

export function LanguageSwitch(): ReactElement {
  const t = useTranslator();
  const language = useLanguage();
  const dispatch = useAppDispatch();

  return (
    <SegmentedControl
      label={t('settings.language')}
      segments={SEGMENT_ORDERS[language].map((value) => ({
        value,
        label: t(`settings.languageNames.${value}`),
        testID: `onboarding-language-${value}`,
      }))}
      value={language}
      onChange={(lang) => dispatch(settingsChanged({ lang }))}
    />
  );
}
