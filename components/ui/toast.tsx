import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { FLOATING_SHADOW } from '@/constants/theme';
import { useTheme } from '@/hooks/use-appearance';
import { useServices } from '@/hooks/use-services';

import { AppText } from './app-text';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import type { LabeledAction } from './labeled-action';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

type ToastProps = { message: string; icon?: IconName; action?: LabeledAction; onDismiss(): void };

/** Announces `message` on mount and calls `onDismiss` after a timeout. A new `key` restarts both. */
export function Toast({ message, icon = 'check-circle', action, onDismiss }: ToastProps): ReactElement {
  const { colors } = useTheme();
  const { screenReader } = useServices();
  const handleTimeout = useEffectEvent(onDismiss);
  const durationMs = action ? DURATION_WITH_ACTION_MS : DURATION_MS;

  useEffect(() => {
    screenReader.announce(message);
    const timer = setTimeout(() => handleTimeout(), durationMs);
    return () => clearTimeout(timer);
  }, [screenReader, message, durationMs]);

  return (
    <View
      role="alert"
      style={[
        styles.toast,
        { backgroundColor: colors.overlaySurface, borderColor: colors.accent },
        // Without an action, a tap passes through to the control underneath.
        !action && styles.transparentToTouch,
      ]}
    >
      <Icon name={icon} color="accent" />
      <AppText weight="medium" style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="tinted" isCompact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: FLOATING_SHADOW,
  },
  transparentToTouch: { pointerEvents: 'none' },
  message: { flex: 1 },
});
