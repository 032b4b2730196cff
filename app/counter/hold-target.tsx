import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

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
  const [isHeld, setIsHeld] = useState(false);
  const handleHold = useEffectEvent(onHold);

  // One touch is one hold, however it moves. Pressable would cancel a long press after 10 pt of drift, which the
  // thumb of a walking pilgrim easily exceeds.
  useEffect(() => {
    if (!isHeld) return;
    const timer = setTimeout(() => handleHold(), holdDurationMs);
    return () => clearTimeout(timer);
  }, [isHeld, holdDurationMs]);

  function handleScreenReaderTap(): void {
    if (!disabled) onHold();
  }

  return (
    <View
      accessible
      role="button"
      aria-label={label}
      aria-disabled={disabled}
      onStartShouldSetResponder={() => !disabled}
      onResponderGrant={() => setIsHeld(true)}
      onResponderRelease={() => setIsHeld(false)}
      onResponderTerminate={() => setIsHeld(false)}
      // VoiceOver calls onAccessibilityTap, and TalkBack performs the `activate` action.
      onAccessibilityTap={handleScreenReaderTap}
      accessibilityActions={[{ name: 'activate', label }]}
      onAccessibilityAction={handleScreenReaderTap}
      style={[style, isHeld && { backgroundColor: colors.accentSurface }]}
    >
      {children}
    </View>
  );
}
