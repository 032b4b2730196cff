import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRAYER_ICONS } from '@/components/prayer-icons';
import { Icon } from '@/components/ui/icon';
import { SPACING } from '@/constants/layout';

import { PreviewCountdown, PreviewText } from './preview-text';
import { PreviewStrip, PreviewTable } from './preview-times';
import type { WidgetPreview } from './use-widget-preview';

export type PreviewSize = 'small' | 'medium' | 'large';

type ContentProps = WidgetPreview & {
  size: PreviewSize;
  /** False on Android, where the time takes the countdown's position. */
  hasCountdown: boolean;
};

export function PreviewContent({ entry, locationName, size, hasCountdown }: ContentProps): ReactElement {
  const { name, label, time } = entry.nextPrayer;
  const isSmall = size === 'small';

  return (
    <>
      <View style={styles.row}>
        <PreviewText fontSize={12} color="textSecondary" style={styles.location}>
          {locationName}
        </PreviewText>
        {isSmall ? (
          <Icon name={PRAYER_ICONS[name]} size={22} color="gold" />
        ) : (
          <PreviewText fontSize={12} color="textSecondary">
            {entry.day.dateText}
          </PreviewText>
        )}
      </View>
      <View style={isSmall ? styles.column : styles.row}>
        <View style={isSmall ? styles.column : styles.prayer}>
          <PreviewText variant="title">{label}</PreviewText>
          {hasCountdown && <PreviewText fontSize={15}>{time}</PreviewText>}
        </View>
        {hasCountdown ? (
          <PreviewCountdown endMs={entry.endMs} color="gold" />
        ) : (
          <PreviewText variant="headline" fontSize={isSmall ? 24 : 28} color="gold">
            {time}
          </PreviewText>
        )}
      </View>
      {size === 'medium' && <PreviewStrip entry={entry} />}
      {size === 'large' && <PreviewTable entry={entry} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  column: { alignItems: 'flex-start', marginTop: 'auto' },
  location: { flex: 1 },
  prayer: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
