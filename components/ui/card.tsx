import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-appearance';

import { PressableScale, type PressableScaleProps } from './pressable-scale';

/** Returns the card's fill, border and radius, without padding. */
export function useCardStyle(): ViewStyle {
  const { colors } = useTheme();
  return {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  };
}

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useCardStyle(), styles.content, style]} />;
}

export function PressableCard({ style, ...pressableProps }: PressableScaleProps): ReactElement {
  return <PressableScale {...pressableProps} style={[useCardStyle(), styles.content, style]} />;
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, gap: SPACING.md },
});
