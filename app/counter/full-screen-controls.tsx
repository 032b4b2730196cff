import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { DISABLED_OPACITY, RADIUS, SPACING } from '@/constants/layout';
import { useTheme, useTranslator } from '@/hooks/use-appearance';

import { HoldTarget } from './hold-target';

const CONTROL_HOLD_DURATION_MS = 1000;

type FullScreenControlsProps = { canUndo: boolean; onUndo(): void; onExit(): void };

/** Both need a longer hold than a count does, so that a count aimed without looking cannot trigger them. */
export function FullScreenControls({ canUndo, onUndo, onExit }: FullScreenControlsProps): ReactElement {
  const t = useTranslator();
  const { colors } = useTheme();
  const controls = [
    {
      icon: 'fullscreen-exit',
      label: t('counter.fullScreen.exit'),
      caption: t('counter.fullScreen.holdToExit'),
      disabled: false,
      onHold: onExit,
    },
    {
      icon: 'undo',
      label: t('common.undo'),
      caption: t('counter.fullScreen.holdToUndo'),
      disabled: !canUndo,
      onHold: onUndo,
    },
  ] as const;

  return (
    <View style={styles.row}>
      {controls.map(({ icon, caption, ...holdProps }) => (
        <HoldTarget
          key={icon}
          {...holdProps}
          holdDurationMs={CONTROL_HOLD_DURATION_MS}
          style={[styles.control, { borderColor: colors.track }, holdProps.disabled && styles.disabled]}
        >
          <Icon name={icon} />
          <AppText variant="caption" align="center" maxScale={1.15}>
            {caption}
          </AppText>
        </HoldTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  control: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
