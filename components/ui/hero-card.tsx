import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { DARK_THEME, HERO_GRADIENT } from '@/constants/theme';

import { StarPattern } from './star-pattern';
import { ThemeOverride } from './theme-override';

type HeroCardProps = { contentStyle: StyleProp<ViewStyle>; children: ReactNode };

/** A green card with a star pattern. `children` render in the dark theme whatever the user's setting. */
export function HeroCard({ contentStyle, children }: HeroCardProps): ReactElement {
  return (
    <ThemeOverride theme={DARK_THEME}>
      <LinearGradient {...HERO_GRADIENT} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.card}>
        <StarPattern />
        <View style={contentStyle}>{children}</View>
      </LinearGradient>
    </ThemeOverride>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: DARK_THEME.colors.border,
    borderRadius: RADIUS.hero,
  },
});
