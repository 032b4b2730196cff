import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/hooks/use-appearance';

const HOLD_DURATION_MS = 400;

type HoldTargetProps = {
  /** Spoken by screen readers. */
  label: string;
  onHold(): void;
  holdDurationMs?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Ignores a short touch. A screen reader's double tap is deliberate already, so it acts at once. */
export function HoldTarget({
  label,
  onHold,
  holdDurationMs = HOLD_DURATION_MS,
  disabled = false,
  style,
  children,
}: HoldTargetProps): ReactElement {
  const { colors } = useTheme();

  function handleScreenReaderTap(): void {
    if (!disabled) onHold();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      delayLongPress={holdDurationMs}
      onLongPress={onHold}
      // VoiceOver calls onAccessibilityTap, and TalkBack performs the `activate` action.
      onAccessibilityTap={handleScreenReaderTap}
      accessibilityActions={[{ name: 'activate', label }]}
      onAccessibilityAction={handleScreenReaderTap}
      style={({ pressed }) => [style, pressed && { backgroundColor: colors.accentSurface }]}
    >
      {children}
    </Pressable>
  );
}
