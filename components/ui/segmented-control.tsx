import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-appearance';

import { AppText } from './app-text';
import { useCardStyle } from './card';
import { PressableScale } from './pressable-scale';

export type Segment<Value> = {
  value: Value;
  label: string;
  /** Replaces `label` for screen readers. */
  spokenLabel?: string;
  accessory?: ReactNode;
  testID?: string;
};

type SegmentedControlProps<Value> = {
  /** Names the group for screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** `tab` when a segment switches the content below it, `radio` when it sets a value. */
  segmentRole?: 'radio' | 'tab';
  disabled?: boolean;
};

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
  segmentRole = 'radio',
  disabled,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const isTabList = segmentRole === 'tab';

  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[useCardStyle(), styles.group]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <PressableScale
            key={String(segment.value)}
            role={segmentRole}
            aria-label={segment.spokenLabel ?? segment.label}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            testID={segment.testID}
            disabled={disabled}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
          >
            <AppText
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'onPrimary' : 'textSecondary'}
              align="center"
              style={styles.label}
            >
              {segment.label}
            </AppText>
            {segment.accessory}
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Segments wrap onto a second line before a label has to break.
  group: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.xs, borderRadius: RADIUS.hero },
  segment: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  label: { flexShrink: 1 },
});
