import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';
import { useServices } from '@/hooks/use-services';
import type { AndroidWidgetName } from '@/services/widget-publisher/widget-publisher';

import { HomeScreenPreview } from './home-screen-preview';
import type { WidgetPreview } from './use-widget-preview';

const WIDGETS = [
  { name: 'NextPrayer', size: 'small', captionKey: 'widgets.gallery.compact' },
  { name: 'PrayerDay', size: 'large', captionKey: 'widgets.gallery.fullDay' },
] as const;

export function AndroidGallery({ preview }: { preview: WidgetPreview }): ReactElement {
  const t = useTranslator();
  const { widgetPublisher } = useServices();
  const [refusedWidgetName, setRefusedWidgetName] = useState<AndroidWidgetName | null>(null);

  async function pinWidget(widgetName: AndroidWidgetName): Promise<void> {
    const isPromptShown = await widgetPublisher.requestPin(widgetName).catch(() => false);
    setRefusedWidgetName(isPromptShown ? null : widgetName);
  }

  return (
    <>
      {WIDGETS.map(({ name, size, captionKey }) => (
        <View key={name} style={styles.widget}>
          <HomeScreenPreview {...preview} size={size} caption={t(captionKey)} hasCountdown={false} />
          <Button
            variant="tinted"
            icon="plus"
            isCompact
            label={t('widgets.gallery.add')}
            aria-label={t('widgets.gallery.addNamed', { widget: t(captionKey) })}
            onPress={() => pinWidget(name)}
          />
          {refusedWidgetName === name && <Notice message={t('widgets.gallery.pinUnsupported')} />}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  widget: { gap: SPACING.sm, paddingVertical: SPACING.sm },
});
