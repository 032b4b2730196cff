import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RADIUS, SPACING } from '@/constants/layout';
import { FLOATING_SHADOW } from '@/constants/theme';
import { useTheme, useTranslator } from '@/hooks/use-appearance';
import { describeWidgetEntry } from '@/lib/widgets/widget-timeline';
import { WIDGET_PALETTES } from '@/widgets/widget-palettes';

import { PreviewContent, type PreviewSize } from './preview-content';
import type { WidgetPreview } from './use-widget-preview';

type HomeScreenPreviewProps = WidgetPreview & { size: PreviewSize; caption: string; hasCountdown: boolean };

export function HomeScreenPreview({ caption, entry, ...contentProps }: HomeScreenPreviewProps): ReactElement {
  const t = useTranslator();
  const { scheme, colors } = useTheme();
  const { backgroundStart, backgroundEnd } = WIDGET_PALETTES[scheme];
  const description = describeWidgetEntry(entry, contentProps.locationName, t);

  return (
    <View accessible role="img" aria-label={`${caption}. ${description}`} style={styles.figure}>
      <LinearGradient
        colors={[backgroundStart, backgroundEnd]}
        style={[styles.widget, styles[contentProps.size], { borderColor: colors.border }]}
      >
        <PreviewContent entry={entry} {...contentProps} />
      </LinearGradient>
      <AppText variant="caption" color="textSecondary" align="center">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'center', gap: SPACING.sm },
  widget: {
    maxWidth: 364,
    padding: 13,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: FLOATING_SHADOW,
  },
  small: { width: 158, minHeight: 158 },
  medium: { width: '100%', minHeight: 158 },
  large: { width: '100%', height: 330 },
});
