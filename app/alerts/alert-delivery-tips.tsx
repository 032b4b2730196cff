import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow, StaticRow } from '@/components/ui/list-row';
import { useTranslator } from '@/hooks/use-appearance';
import { useServices } from '@/hooks/use-services';

const IOS_TIPS = [
  { name: 'iosFocus', icon: 'moon-waning-crescent' },
  { name: 'iosBattery', icon: 'battery-heart-variant' },
] as const;

const ANDROID_TIPS = [
  { name: 'androidBattery', icon: 'battery-heart-variant' },
  { name: 'androidForceStop', icon: 'close-octagon-outline' },
] as const;

const TIPS = [
  ...(Platform.OS === 'ios' ? IOS_TIPS : ANDROID_TIPS),
  { name: 'sound', icon: 'volume-high' },
  { name: 'openWeekly', icon: 'calendar-refresh-outline' },
] as const;

export function AlertDeliveryTips(): ReactElement {
  const t = useTranslator();
  const { systemSettings } = useServices();

  return (
    <ListGroup title={t('alerts.status.tipsTitle')}>
      {TIPS.map(({ name, icon }) => (
        <StaticRow
          key={name}
          icon={icon}
          title={t(`alerts.status.tips.${name}.title`)}
          subtitle={t(`alerts.status.tips.${name}.text`)}
        />
      ))}
      <ListRow
        icon="cog-outline"
        title={t('alerts.status.appSettings')}
        onPress={() => systemSettings.open()}
      />
    </ListGroup>
  );
}
