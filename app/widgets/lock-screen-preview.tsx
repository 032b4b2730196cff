import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRAYER_ICONS } from '@/components/prayer-icons';
import { Icon } from '@/components/ui/icon';
import { ThemeOverride } from '@/components/ui/theme-override';
import { RADIUS, SPACING } from '@/constants/layout';
import { DARK_THEME } from '@/constants/theme';
import { useTranslator } from '@/hooks/use-appearance';
import { useClockFormat } from '@/hooks/use-clock-format';
import { formatClockTimeParts } from '@/lib/time/format-clock-time';
import { describeWidgetEntry, type WidgetPrayerEntry } from '@/lib/widgets/widget-timeline';

import { PreviewCountdown, PreviewText } from './preview-text';
import type { WidgetPreview } from './use-widget-preview';

function PrayerLine({ entry }: { entry: WidgetPrayerEntry }): ReactElement {
  const { name, label, time } = entry.nextPrayer;
  return (
    <View style={styles.line}>
      <Icon name={PRAYER_ICONS[name]} size={16} />
      <PreviewText fontSize={15}>{`${label} ${time}`}</PreviewText>
    </View>
  );
}

/** The inline, circular and rectangular widgets around the Lock Screen's clock. */
export function LockScreenPreview({ entry, locationName }: WidgetPreview): ReactElement {
  const t = useTranslator();
  const clock = formatClockTimeParts(entry.startMs, useClockFormat());
  const description = describeWidgetEntry(entry, locationName, t);

  return (
    <ThemeOverride theme={DARK_THEME}>
      <LinearGradient
        {...DARK_THEME.background}
        accessible
        role="img"
        accessibilityLabel={`${t('widgets.gallery.lockScreen')}. ${description}`}
        style={styles.wallpaper}
      >
        <PrayerLine entry={entry} />
        <PreviewText variant="ring" fontSize={64} color="textSecondary">
          {clock.digits}
        </PreviewText>
        <View style={styles.accessories}>
          <View style={styles.circular}>
            <PreviewText fontSize={12}>{entry.nextPrayer.label}</PreviewText>
            <PreviewText variant="display" fontSize={17}>
              {entry.nextPrayer.digits}
            </PreviewText>
          </View>
          <View style={styles.rectangular}>
            <PrayerLine entry={entry} />
            <PreviewCountdown endMs={entry.endMs} />
          </View>
        </View>
      </LinearGradient>
    </ThemeOverride>
  );
}

const styles = StyleSheet.create({
  wallpaper: {
    alignItems: 'center',
    paddingVertical: SPACING.xl,
    borderWidth: 1,
    borderColor: DARK_THEME.colors.border,
    borderRadius: RADIUS.hero,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  accessories: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, marginTop: SPACING.xs },
  circular: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: DARK_THEME.colors.track,
  },
  rectangular: { alignItems: 'flex-start' },
});
