/* eslint-disable react/jsx-key -- the widget runtime serialises the tree and has no reconciler */
import {
  AccessoryWidgetBackground,
  Image,
  Label,
  Spacer,
  Text,
  VStack,
  HStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  containerBackground,
  environment,
  font,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { LockScreenProps } from './ios-timelines';

/** The inline, circular and rectangular widgets, which the system colours. Self-contained, like HomeScreenLayout. */
export function LockScreenLayout(props: LockScreenProps, context: WidgetEnvironment): ReactElement {
  'widget';

  const clearBackground = containerBackground('clear', 'widget');
  // WidgetKit draws its placeholder with empty props.
  if (!props.link) return <Spacer modifiers={[clearBackground]} />;

  const rootModifiers = [clearBackground, widgetURL(props.link)];
  const { prayer } = props;
  const symbol = props.symbols[prayer ? prayer.nextPrayer.name : 'isha'];
  const startEdge = props.isRtl ? 'trailing' : 'leading';

  function renderText(
    text: string,
    size: number,
    lineCount: number,
    edge: 'leading' | 'trailing' | 'center',
  ): ReactElement {
    const modifiers = [
      font({ size, weight: 'semibold' }),
      lineLimit(lineCount),
      minimumScaleFactor(0.6),
      multilineTextAlignment(edge),
    ];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  if (context.widgetFamily === 'accessoryInline') {
    const title = prayer ? `${prayer.nextPrayer.label} ${prayer.nextPrayer.time}` : props.message;
    return <Label title={title} systemImage={symbol} modifiers={rootModifiers} />;
  }

  if (context.widgetFamily === 'accessoryCircular') {
    return (
      <ZStack modifiers={rootModifiers}>
        <AccessoryWidgetBackground />
        <VStack spacing={0} modifiers={[padding({ all: 6 })]}>
          {prayer
            ? [
                renderText(prayer.nextPrayer.label, 12, 1, 'center'),
                renderText(prayer.nextPrayer.digits, 17, 1, 'center'),
              ]
            : renderText(props.shortMessage, 12, 2, 'center')}
        </VStack>
      </ZStack>
    );
  }

  const rectangleModifiers = [frame({ maxWidth: Infinity, alignment: startEdge })].concat(rootModifiers);
  if (!prayer)
    return <VStack modifiers={rectangleModifiers}>{renderText(props.message, 15, 3, startEdge)}</VStack>;

  const heading = [
    <Image systemName={symbol} size={13} />,
    renderText(`${prayer.nextPrayer.label} ${prayer.nextPrayer.time}`, 15, 1, startEdge),
  ];
  return (
    <VStack alignment={startEdge} spacing={0} modifiers={rectangleModifiers}>
      <HStack spacing={4}>{props.isRtl ? heading.reverse() : heading}</HStack>
      <Text
        timerInterval={{ lower: new Date(prayer.startMs), upper: new Date(prayer.endMs) }}
        countsDown
        modifiers={[
          font({ size: 28, weight: 'bold' }),
          monospacedDigit(),
          multilineTextAlignment(startEdge),
          lineLimit(1),
          minimumScaleFactor(0.6),
          // Western digits on a device that uses Arabic-Indic ones.
          environment('locale', 'en_US'),
        ]}
      />
    </VStack>
  );
}
