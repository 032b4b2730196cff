import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { KaabaBadge } from '@/components/brand/kaaba-badge';
import { AppText } from '@/components/ui/app-text';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme, useTranslator } from '@/hooks/use-appearance';

import { DIAL_RADIUS, DIAL_VIEW_SIZE, DialFrame, DialRose } from './dial-drawings';
import { DialMarker } from './dial-marker';

const MAX_SIZE = 400;
const MAX_WINDOW_HEIGHT_RATIO = 0.45;
// In the units of the dial's drawings.
const BADGE_SIZE = 30;
const LABEL_RADIUS = DIAL_RADIUS - 28;
const LABEL_FONT_SIZE = 10;

const CARDINAL_BEARINGS = [
  ['north', 0],
  ['east', 90],
  ['south', 180],
  ['west', 270],
] as const;

type CompassDialProps = { headingDegrees: SharedValue<number>; bearingDegrees: number; isFacing: boolean };

/** Every part is centred and then placed by a transform, which a right-to-left layout does not mirror. */
export const CompassDial = memo(function CompassDial({
  headingDegrees,
  bearingDegrees,
  isFacing,
}: CompassDialProps): ReactElement {
  const t = useTranslator();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width - 2 * SPACING.lg, height * MAX_WINDOW_HEIGHT_RATIO, MAX_SIZE);
  const scale = size / DIAL_VIEW_SIZE;
  const roseStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${-headingDegrees.get()}deg` }] }));

  return (
    <View aria-hidden style={[styles.dial, { width: size, height: size }]}>
      <DialFrame size={size} isFacing={isFacing} />
      <Animated.View testID="qibla-rose" style={[StyleSheet.absoluteFill, roseStyle]}>
        <DialRose size={size} bearingDegrees={bearingDegrees} />
      </Animated.View>
      {CARDINAL_BEARINGS.map(([name, degrees]) => (
        <DialMarker
          key={name}
          headingDegrees={headingDegrees}
          bearingDegrees={degrees}
          radius={LABEL_RADIUS * scale}
        >
          <AppText
            weight="bold"
            color={name === 'north' ? 'danger' : 'textSecondary'}
            fontSize={LABEL_FONT_SIZE * scale}
            maxScale={1}
          >
            {t(`qibla.cardinal.${name}`)}
          </AppText>
        </DialMarker>
      ))}
      <DialMarker
        headingDegrees={headingDegrees}
        bearingDegrees={bearingDegrees}
        radius={DIAL_RADIUS * scale}
      >
        <View
          testID="qibla-kaaba"
          style={[styles.badge, { borderColor: isFacing ? colors.accent : colors.gold }]}
        >
          <KaabaBadge size={BADGE_SIZE * scale} />
        </View>
      </DialMarker>
    </View>
  );
});

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', overflow: 'hidden' },
  badge: { borderWidth: 2, borderRadius: RADIUS.pill },
});
