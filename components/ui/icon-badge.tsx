import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/use-appearance';

import { Icon, type IconName } from './icon';
import { type Tone, TONE_COLORS } from './tone';

type IconBadgeProps = { icon: IconName; size?: number; tone?: Tone; shape?: 'circle' | 'square' };

export function IconBadge({
  icon,
  size = 44,
  tone = 'accent',
  shape = 'circle',
}: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  const { content, surface } = TONE_COLORS[tone];
  const borderRadius = shape === 'circle' ? size / 2 : RADIUS.iconButton;

  return (
    <View
      style={[styles.badge, { width: size, height: size, borderRadius, backgroundColor: colors[surface] }]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
