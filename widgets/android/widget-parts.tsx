import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { FlexWidget, TextWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import { PRAYER_ICONS } from '@/components/prayer-icons';
import type { PrayerTimeName } from '@/lib/prayer-times/prayer-day';
import { WIDGET_LINK } from '@/widgets/widget-link';
import type { WidgetPalette } from '@/widgets/widget-palettes';

/** The library calls components as plain functions, without React context, so this is passed as a prop. */
export interface WidgetStyle {
  palette: WidgetPalette;
  isRtl: boolean;
  /** At most 1. Shrinks the layout on a launcher whose cells are smaller than the design size. */
  scale: number;
}

interface TextProps {
  widgetStyle: WidgetStyle;
  text: string;
  size: number;
  color?: keyof WidgetPalette;
  isBold?: boolean;
  maxLines?: number;
}

export function Text({
  widgetStyle,
  text,
  size,
  color = 'text',
  isBold,
  maxLines = 1,
}: TextProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      // The widget is a bitmap of fixed size, in which larger text would be clipped.
      allowFontScaling={false}
      style={{
        color: widgetStyle.palette[color],
        fontSize: size * widgetStyle.scale,
        fontFamily: isBold ? 'Rubik_700Bold' : 'Rubik_500Medium',
        fontWeight: isBold ? '700' : '500',
        ...(maxLines > 1 && { textAlign: 'center' }),
      }}
    />
  );
}

interface PrayerIconProps extends Pick<TextProps, 'widgetStyle' | 'size'> {
  name: PrayerTimeName;
  color: keyof WidgetPalette;
}

/** A TextWidget, because the library's IconWidget always grows with the system's font size. */
export function PrayerIcon({ widgetStyle, name, size, color }: PrayerIconProps): ReactElement {
  return (
    <TextWidget
      text={String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[PRAYER_ICONS[name]]))}
      allowFontScaling={false}
      style={{
        color: widgetStyle.palette[color],
        fontSize: size * widgetStyle.scale,
        fontFamily: 'MaterialCommunityIcons',
      }}
    />
  );
}

interface ContainerProps {
  widgetStyle: WidgetStyle;
  style?: FlexWidgetStyle;
  children: ReactElement | ReactElement[];
}

/** The library draws detached views, which are left to right on every device, so rows mirror themselves. */
export function Row({ widgetStyle, style, children }: ContainerProps): ReactElement {
  const orderedChildren = [children].flat();
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', width: 'match_parent', ...style }}>
      {widgetStyle.isRtl ? orderedChildren.reverse() : orderedChildren}
    </FlexWidget>
  );
}

/** Takes the width that the rest of its row leaves, so a long text is truncated and its neighbours are not. */
export function Fill({ widgetStyle, children }: ContainerProps): ReactElement {
  const alignItems = widgetStyle.isRtl ? 'flex-end' : 'flex-start';
  return <FlexWidget style={{ flex: 1, width: 0, alignItems }}>{children}</FlexWidget>;
}

interface FrameProps extends ContainerProps {
  accessibilityLabel: string;
}

export function Frame({ widgetStyle, style, accessibilityLabel, children }: FrameProps): ReactElement {
  const { palette, isRtl, scale } = widgetStyle;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: WIDGET_LINK }}
      accessibilityLabel={accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: 14 * scale,
        borderRadius: 20,
        alignItems: isRtl ? 'flex-end' : 'flex-start',
        backgroundGradient: {
          from: palette.backgroundStart,
          to: palette.backgroundEnd,
          orientation: 'TOP_BOTTOM',
        },
        ...style,
      }}
    >
      {children}
    </FlexWidget>
  );
}
