import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useCardStyle } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { PressableScale, type PressableScaleProps } from '@/components/ui/pressable-scale';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme, useTranslator } from '@/hooks/use-appearance';
import { LEFT_TO_RIGHT_MARK } from '@/lib/text/language';

const WINDOW_HEIGHT_FRACTION = 0.15;

type ControlProps = Pick<PressableScaleProps, 'onPress' | 'disabled' | 'testID'>;

type CountControlsProps = {
  /** Its action triggers the haptic event. */
  increment: ControlProps & { label: string };
  undo: ControlProps;
};

/** The large "+1" and Undo buttons, for the footer of a counter. */
export function CountControls({
  increment: { label, ...increment },
  undo,
}: CountControlsProps): ReactElement {
  const t = useTranslator();
  const { colors } = useTheme();
  const minHeight = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;

  return (
    <View style={[styles.row, { minHeight }]}>
      <PressableScale
        {...increment}
        aria-label={label}
        hasPressHaptic={false}
        style={[styles.button, styles.increment, { backgroundColor: colors.primary }]}
      >
        <AppText
          variant="display"
          color="onPrimary"
          writingDirection="ltr"
          maxScale={1}
          style={styles.symbol}
        >
          {`${LEFT_TO_RIGHT_MARK}+1`}
        </AppText>
        <AppText variant="label" color="onPrimary" align="center" maxScale={1.15}>
          {label}
        </AppText>
      </PressableScale>
      <PressableScale
        {...undo}
        aria-label={t('common.undo')}
        style={[useCardStyle(), styles.button, styles.undo]}
      >
        <Icon name="undo" size={28} />
        <AppText weight="medium" maxScale={1.3}>
          {t('common.undo')}
        </AppText>
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.hero,
  },
  increment: { flex: 1, paddingBottom: SPACING.sm },
  // Digits have no descender, so the label moves up into the line's empty space.
  symbol: { marginBottom: -SPACING.sm },
  undo: { minWidth: 84, gap: SPACING.xs },
});
