import type { ReactElement } from 'react';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import type { WidgetTime } from '@/lib/widgets/widget-day';

import type { PrayerWidgetProps } from './prayer-widget-props';
import { Fill, Frame, PrayerIcon, Row, Text, type WidgetStyle } from './widget-parts';

interface TimeProps {
  widgetTime: WidgetTime;
  isNext: boolean;
  widgetStyle: WidgetStyle;
}

function getHighlightStyle({ isNext, widgetStyle }: TimeProps): FlexWidgetStyle {
  return isNext ? { backgroundColor: widgetStyle.palette.highlight, borderRadius: 12 } : {};
}

function StripCell(props: TimeProps): ReactElement {
  const { widgetTime, isNext, widgetStyle } = props;
  return (
    <FlexWidget
      style={{
        flex: 1,
        width: 0,
        alignItems: 'center',
        paddingVertical: 4 * widgetStyle.scale,
        ...getHighlightStyle(props),
      }}
    >
      <Text
        widgetStyle={widgetStyle}
        text={widgetTime.label}
        size={12}
        color={isNext ? 'gold' : 'textSecondary'}
      />
      <Text
        widgetStyle={widgetStyle}
        text={widgetTime.digits}
        size={15}
        color={isNext ? 'gold' : 'text'}
        isBold
      />
    </FlexWidget>
  );
}

function TableRow(props: TimeProps): ReactElement {
  const { widgetTime, isNext, widgetStyle } = props;
  const color = isNext ? 'gold' : 'text';
  return (
    <Row
      widgetStyle={widgetStyle}
      style={{ flex: 1, height: 0, paddingHorizontal: 10, flexGap: 8, ...getHighlightStyle(props) }}
    >
      <PrayerIcon
        widgetStyle={widgetStyle}
        name={widgetTime.name}
        size={18}
        color={isNext ? 'gold' : 'textSecondary'}
      />
      <Fill widgetStyle={widgetStyle}>
        <Text widgetStyle={widgetStyle} text={widgetTime.label} size={15} color={color} isBold={isNext} />
      </Fill>
      <Text widgetStyle={widgetStyle} text={widgetTime.time} size={15} color={color} isBold={isNext} />
    </Row>
  );
}

/** The next prayer over the day's table, or over a strip of the five prayers when `hasTable` is false. */
export function PrayerDayWidget(props: PrayerWidgetProps & { hasTable: boolean }): ReactElement {
  const { entry, locationName, accessibilityLabel, widgetStyle, hasTable } = props;
  const { nextPrayer, day } = entry;
  const Time = hasTable ? TableRow : StripCell;
  const times = day.times
    .filter(({ name }) => hasTable || name !== 'sunrise')
    .map((widgetTime) => (
      <Time
        key={widgetTime.name}
        widgetTime={widgetTime}
        isNext={widgetTime.name === nextPrayer.name}
        widgetStyle={widgetStyle}
      />
    ));

  return (
    <Frame widgetStyle={widgetStyle} accessibilityLabel={accessibilityLabel}>
      <Row widgetStyle={widgetStyle} style={{ flexGap: 8 }}>
        <Fill widgetStyle={widgetStyle}>
          <Text widgetStyle={widgetStyle} text={locationName} size={12} color="textSecondary" />
        </Fill>
        <Text widgetStyle={widgetStyle} text={day.dateText} size={12} color="textSecondary" />
      </Row>
      <Row widgetStyle={widgetStyle}>
        <Fill widgetStyle={widgetStyle}>
          <Text widgetStyle={widgetStyle} text={nextPrayer.label} size={22} isBold />
        </Fill>
        <Text widgetStyle={widgetStyle} text={nextPrayer.time} size={28} color="gold" isBold />
      </Row>
      <FlexWidget style={{ flex: 1, height: 0, width: 'match_parent', justifyContent: 'flex-end' }}>
        {hasTable ? times : <Row widgetStyle={widgetStyle}>{times}</Row>}
      </FlexWidget>
    </Frame>
  );
}
