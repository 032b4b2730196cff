import type { ReactElement } from 'react';

import { SectionTitle } from '@/components/ui/section-title';
import { useTranslator } from '@/hooks/use-appearance';

import { HomeScreenPreview } from './home-screen-preview';
import { LockScreenPreview } from './lock-screen-preview';
import type { WidgetPreview } from './use-widget-preview';

const SIZES = ['small', 'medium', 'large'] as const;

export function IosGallery({ preview }: { preview: WidgetPreview }): ReactElement {
  const t = useTranslator();

  return (
    <>
      <SectionTitle title={t('widgets.gallery.homeScreen')} />
      {SIZES.map((size) => (
        <HomeScreenPreview
          key={size}
          {...preview}
          size={size}
          caption={t(`widgets.gallery.${size}`)}
          hasCountdown
        />
      ))}
      <SectionTitle title={t('widgets.gallery.lockScreen')} />
      <LockScreenPreview {...preview} />
    </>
  );
}
