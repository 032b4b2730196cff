import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';
import { MAX_CONTROL_TEXT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/use-appearance';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { PressableScale, type PressableScaleProps } from './pressable-scale';

export type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'danger' | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorName; surface?: ColorName; border?: ColorName }> =
  {
    primary: { content: 'onPrimary', surface: 'primary' },
    secondary: { content: 'text', surface: 'card', border: 'border' },
    tinted: { content: 'accent', surface: 'accentSurface' },
    danger: { content: 'danger', surface: 'dangerSurface' },
    text: { content: 'accent' },
  };

type ButtonProps = Omit<PressableScaleProps, 'children'> & {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Smaller text and padding, for a header or an inline action. */
  isCompact?: boolean;
  isLoading?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { content, surface, border } = VARIANT_COLORS[variant];

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      {...pressableProps}
      style={[
        styles.button,
        isCompact && styles.compact,
        surface && { backgroundColor: colors[surface] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 20 : 22} color={content} />}
      <AppText
        variant={isCompact ? 'body' : 'label'}
        weight="medium"
        color={content}
        align="center"
        maxScale={MAX_CONTROL_TEXT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md, borderRadius: RADIUS.iconButton },
  label: { flexShrink: 1 },
});
