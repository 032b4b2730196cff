import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { MAX_CONTROL_TEXT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/use-appearance';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { type Tone, TONE_COLORS } from './tone';

type ChipProps = {
  label: string;
  icon?: IconName;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
};

/** A small pill that states something. It is not a control. */
export function Chip({ label, icon, tone = 'accent', style }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { content, surface } = TONE_COLORS[tone];

  return (
    <View style={[styles.chip, { backgroundColor: colors[surface] }, style]}>
      {icon && <Icon name={icon} size={16} color={content} />}
      <AppText
        variant="caption"
        weight="medium"
        maxScale={MAX_CONTROL_TEXT_SCALE}
        color={content}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1 },
});
