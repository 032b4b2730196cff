import type { ReactElement } from 'react';

import { LanguageSwitch } from '@/components/language-switch';
import { ListGroup } from '@/components/ui/list-group';
import { StaticRow } from '@/components/ui/list-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { THEME_PREFERENCES } from '@/constants/theme';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { FONT_SCALES } from '@/store/settings/settings-schema';
import { selectSettings, settingsChanged } from '@/store/settings/settings-slice';

const FONT_SCALE_NAMES = { 1: 'normal', 2: 'large', 3: 'largest' } as const;

export function DisplaySettingsGroup(): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);

  return (
    <ListGroup title={t('settings.display')}>
      <StaticRow icon="translate" title={t('settings.language')}>
        <LanguageSwitch />
      </StaticRow>
      <StaticRow icon="format-size" title={t('settings.fontSize')}>
        <SegmentedControl
          label={t('settings.fontSize')}
          segments={FONT_SCALES.map((value) => ({
            value,
            label: t(`settings.fontSizes.${FONT_SCALE_NAMES[value]}`),
          }))}
          value={settings.fontScale}
          onChange={(fontScale) => dispatch(settingsChanged({ fontScale }))}
        />
      </StaticRow>
      <StaticRow icon="theme-light-dark" title={t('settings.theme')} subtitle={t('settings.themeHint')}>
        <SegmentedControl
          label={t('settings.theme')}
          segments={THEME_PREFERENCES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={settings.theme}
          onChange={(theme) => dispatch(settingsChanged({ theme }))}
        />
      </StaticRow>
    </ListGroup>
  );
}
