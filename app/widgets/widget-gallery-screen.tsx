import type { ReactElement } from 'react';

import { LocationNotice } from '@/components/location-notice';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useTranslator } from '@/hooks/use-appearance';
import { useServices } from '@/hooks/use-services';

import { AndroidGallery } from './android-gallery';
import { IosGallery } from './ios-gallery';
import { useWidgetPreview } from './use-widget-preview';
import { WidgetSteps } from './widget-steps';

export function WidgetGalleryScreen(): ReactElement {
  const t = useTranslator();
  const { platform } = useServices().widgetPublisher;
  const preview = useWidgetPreview();
  const Gallery = platform === 'ios' ? IosGallery : AndroidGallery;

  return (
    <Screen header={<ScreenHeader title={t('widgets.title')} subtitle={t('widgets.subtitle')} />}>
      {preview ? <Gallery preview={preview} /> : <LocationNotice />}
      <WidgetSteps platform={platform} />
      <Notice message={t('widgets.gallery.freshness')} />
    </Screen>
  );
}
