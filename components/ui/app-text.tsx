import { type ReactElement, use } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { type FontWeight, INTERFACE_FONTS, TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { AppearanceContext } from '@/hooks/use-appearance';
import { getTextDirection, type TextDirection } from '@/lib/text/language';

// React Native swaps `left` and `right` in a right-to-left layout.
const TEXT_ALIGNMENTS = { start: 'left', center: 'center', end: 'right' } as const;

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: keyof typeof TEXT_ALIGNMENTS;
  /** Base direction of the text, when it differs from the app's language. */
  writingDirection?: TextDirection;
  /** Replaces the variant's size, for text that must fit a measured shape. */
  fontSize?: number;
  /** Upper bound on the app's and the system's text scaling together. */
  maxScale?: number;
  /** Gives every digit the same width, so that a changing number does not shift. */
  hasTabularDigits?: boolean;
};

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  align = 'start',
  writingDirection,
  fontSize,
  maxScale,
  hasTabularDigits = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { language, theme, textScale } = use(AppearanceContext);
  const variantStyle = TEXT_VARIANTS[variant];
  const scaledFontSize = (fontSize ?? variantStyle.fontSize) * Math.min(textScale, maxScale ?? Infinity);

  return (
    <Text
      // textScale includes the system's size. Android would scale the line height without a cap, and by
      // another factor than the font size.
      allowFontScaling={false}
      {...textProps}
      style={[
        {
          color: theme.colors[color],
          fontFamily: weight ? INTERFACE_FONTS[weight] : variantStyle.fontFamily,
          fontSize: scaledFontSize,
          lineHeight: Math.round(scaledFontSize * variantStyle.lineHeightRatio),
          textAlign: TEXT_ALIGNMENTS[align],
          writingDirection: writingDirection ?? getTextDirection(language),
        },
        hasTabularDigits && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
