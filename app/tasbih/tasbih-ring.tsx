import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { PressableScale } from '@/components/ui/pressable-scale';
import { SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppSelector } from '@/hooks/use-store';
import { hasReachedTarget } from '@/lib/tasbih/tasbih-session';
import { selectTasbihCounter } from '@/store/tasbih/tasbih-slice';

import { ProgressRing } from './progress-ring';

const MIN_DIAMETER = 96;
const MAX_DIAMETER = 320;

/** Up to three digits share one size, so that the number does not shrink at 100. */
function getCountFontSize(diameter: number, count: number): number {
  return diameter / Math.max(3, String(count).length);
}

/** Takes the height that is left. A tap on the ring counts too. */
export function TasbihRing({ onCount }: { onCount(): void }): ReactElement {
  const t = useTranslator();
  const counter = useAppSelector(selectTasbihCounter);
  const [diameter, setDiameter] = useState(MAX_DIAMETER);
  const { count, target } = counter;
  const isReached = hasReachedTarget(counter);

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        setDiameter(Math.min(layout.width, layout.height, MAX_DIAMETER))
      }
    >
      <PressableScale
        aria-label={t('tasbih.countValue', { value: count })}
        hasPressHaptic={false}
        onPress={onCount}
        style={[styles.ring, { width: diameter, height: diameter }]}
      >
        <ProgressRing fraction={target === null ? 0 : Math.min(count / target, 1)} />
        <AppText
          testID="tasbih-count"
          variant="ring"
          fontSize={getCountFontSize(diameter, count)}
          maxScale={1}
          hasTabularDigits
        >
          {count}
        </AppText>
        {target !== null && (
          <View style={styles.target}>
            {isReached && <Icon name="check-circle" size={18} color="accent" />}
            <AppText variant="label" color={isReached ? 'accent' : 'textSecondary'} maxScale={1}>
              {t('tasbih.ofTarget', { target })}
            </AppText>
          </View>
        )}
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    minHeight: MIN_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: SPACING.xs,
  },
  ring: { alignItems: 'center', justifyContent: 'center' },
  target: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
