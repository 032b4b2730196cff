import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-appearance';
import { LEFT_TO_RIGHT_MARK } from '@/lib/text/language';

type OffsetRowProps = {
  title: string;
  subtitle?: string;
  offset: number;
  maxOffset: number;
  decreaseLabel: string;
  increaseLabel: string;
  onChange(offset: number): void;
};

function formatOffset(offset: number): string {
  return `${LEFT_TO_RIGHT_MARK}${offset > 0 ? '+' : ''}${offset}`;
}

/** A row whose stepper sets an integer from `-maxOffset` to `maxOffset`. */
export function OffsetRow({
  title,
  subtitle,
  offset,
  maxOffset,
  decreaseLabel,
  increaseLabel,
  onChange,
}: OffsetRowProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(`${title} ${formatOffset(offset)}`);

  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <AppText weight="medium">{title}</AppText>
        {subtitle && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={[styles.stepper, { backgroundColor: colors.accentSurface }]}>
        <IconButton
          isPlain
          icon="minus"
          color="accent"
          label={decreaseLabel}
          disabled={offset <= -maxOffset}
          onPress={() => onChange(offset - 1)}
        />
        <AppText variant="label" align="center" writingDirection="ltr" maxScale={1.3} style={styles.offset}>
          {formatOffset(offset)}
        </AppText>
        <IconButton
          isPlain
          icon="plus"
          color="accent"
          label={increaseLabel}
          disabled={offset >= maxOffset}
          onPress={() => onChange(offset + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.sm,
  },
  texts: { flex: 1 },
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.iconButton },
  // Fits "+30" at the largest scale, so that the buttons do not move between taps.
  offset: { minWidth: 44 },
});
