import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/hooks/use-appearance';

const HOLD_DURATION_MS = 400;
const PRESS_RETENTION_OFFSET = 40;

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

  // onLongPress is cancelled by 10 pt of movement, which the thumb of a walking pilgrim easily exceeds.
  useEffect(() => {
    if (!isHeld) return;
    const timer = setTimeout(() => handleHold(), holdDurationMs);
    return () => clearTimeout(timer);
  }, [isHeld, holdDurationMs]);

  function handleScreenReaderTap(): void {
    if (!disabled) onHold();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      // VoiceOver calls onAccessibilityTap, and TalkBack performs the `activate` action.
      onAccessibilityTap={handleScreenReaderTap}
      accessibilityActions={[{ name: 'activate', label }]}
      onAccessibilityAction={handleScreenReaderTap}
      style={[style, isHeld && { backgroundColor: colors.accentSurface }]}
    >
      {children}
    </Pressable>
  );
}
