import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BrandDrawing } from './brand-drawing';
import { BRAND_COLORS, ICON_MARK_RATIO, MARK_SHAPES } from './brand-geometry';

const CORNER_RADIUS_RATIO = 0.225;

/** The app icon. It brings its own green tile, so it looks the same in both themes. */
export function AppMark({ size }: { size: number }): ReactElement {
  return (
    <LinearGradient
      colors={[BRAND_COLORS.backgroundLight, BRAND_COLORS.background]}
      style={[styles.tile, { width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO }]}
    >
      <BrandDrawing shapes={MARK_SHAPES} size={size * ICON_MARK_RATIO} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
