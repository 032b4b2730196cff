import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useTextScale } from '@/hooks/use-appearance';
import type { ArabicParagraph } from '@/lib/content/recitation';

import { GLYPH_OVERFLOW_EM } from './glyph-overflow';

const SCRIPT_VARIANTS = { uthmani: 'quran', standard: 'hadith' } as const;

export function ArabicParagraphText({ script, text }: ArabicParagraph): ReactElement {
  const variant = SCRIPT_VARIANTS[script];
  const fontSize = TEXT_VARIANTS[variant].fontSize * useTextScale();

  return (
    <AppText
      variant={variant}
      align="center"
      writingDirection="rtl"
      accessibilityLanguage="ar"
      style={{ padding: Math.ceil(fontSize * GLYPH_OVERFLOW_EM) }}
    >
      {text}
    </AppText>
  );
}
