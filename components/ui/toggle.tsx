import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/use-appearance';

import { Icon } from './icon';
import { PressableScale } from './pressable-scale';

/** Drawn with views, because the native switch mirrors with the device's language and not with the app's. */
export function ToggleIndicator({ value }: { value: boolean }): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.track,
        value && styles.trackOn,
        { backgroundColor: value ? colors.primary : colors.track },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.onPrimary }]}>
        {value && <Icon name="check" size={16} color="primary" />}
      </View>
    </View>
  );
}

type ToggleProps = {
  /** Spoken by screen readers. */
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
};

export function Toggle({ label, value, onChange, disabled }: ToggleProps): ReactElement {
  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.touchTarget}
    >
      <ToggleIndicator value={value} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { width: MIN_TOUCH_SIZE, flexDirection: 'row', padding: 3, borderRadius: RADIUS.pill },
  trackOn: { justifyContent: 'flex-end' },
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    boxShadow: '0 1px 3px rgba(0,0,0,0.35)',
  },
});
