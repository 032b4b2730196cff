import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { PrayerWidgetProps } from './prayer-widget-props';
import { Fill, Frame, PrayerIcon, Row, Text } from './widget-parts';

export function NextPrayerWidget({
  entry,
  locationName,
  accessibilityLabel,
  widgetStyle,
}: PrayerWidgetProps): ReactElement {
  const { name, label, time } = entry.nextPrayer;
  return (
    <Frame widgetStyle={widgetStyle} accessibilityLabel={accessibilityLabel}>
      <Row widgetStyle={widgetStyle}>
        <Fill widgetStyle={widgetStyle}>
          <Text widgetStyle={widgetStyle} text={locationName} size={12} color="textSecondary" />
        </Fill>
        <PrayerIcon widgetStyle={widgetStyle} name={name} size={22} color="gold" />
      </Row>
      <FlexWidget style={{ flex: 1 }} />
      <Text widgetStyle={widgetStyle} text={label} size={22} isBold />
      <Text widgetStyle={widgetStyle} text={time} size={24} color="gold" isBold />
    </Frame>
  );
}
