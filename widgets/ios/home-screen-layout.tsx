/* eslint-disable react/jsx-key -- the widget runtime serialises the tree and has no reconciler */
import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  environment,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  shapes,
  widgetURL,
  type ShapeStyle,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetTime } from '@/lib/widgets/widget-day';

import type { HomeScreenProps } from './ios-timelines';

/**
 * The small, medium and large widgets. The 'widget' directive turns the function into source text that
 * the extension evaluates, so its body can use only its parameters and the @expo/ui names.
 */
export function HomeScreenLayout(
  props: HomeScreenProps,
  context: WidgetEnvironment & { showsContainerBackground?: boolean },
): ReactElement {
  'widget';

  // WidgetKit draws its placeholder with empty props.
  if (!props.palettes) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;

  const { prayer, day, isRtl } = props;
  const appearance = context.colorScheme === 'dark' ? 'dark' : 'light';
  const isBackgroundless =
    context.showsContainerBackground === false || context.widgetRenderingMode !== 'fullColor';
  const palette = props.palettes[isBackgroundless ? 'backgroundless' : appearance];
  // The extension is always laid out left to right, and the layout mirrors itself for the app's language.
  const startEdge = isRtl ? 'trailing' : 'leading';
  const endEdge = isRtl ? 'leading' : 'trailing';
  const highlight = background(palette.highlight, shapes.roundedRectangle({ cornerRadius: 12 }));

  function mirror(children: ReactElement[]): ReactElement[] {
    return isRtl ? children.reverse() : children;
  }

  // @expo/ui applies a Text's modifiers twice, so padding and backgrounds go on stacks only.
  function renderText(text: string, size: number, color: string, isBold?: boolean): ReactElement {
    const weight = isBold ? 'bold' : 'medium';
    return (
      <Text
        modifiers={[font({ size, weight }), foregroundStyle(color), lineLimit(1), minimumScaleFactor(0.7)]}
      >
        {text}
      </Text>
    );
  }

  function renderCountdown(startMs: number, endMs: number, edge: 'leading' | 'trailing'): ReactElement {
    return (
      <Text
        timerInterval={{ lower: new Date(startMs), upper: new Date(endMs) }}
        countsDown
        modifiers={[
          font({ size: 28, weight: 'bold' }),
          monospacedDigit(),
          foregroundStyle(palette.gold),
          multilineTextAlignment(edge),
          lineLimit(1),
          minimumScaleFactor(0.7),
          // Western digits on a device that uses Arabic-Indic ones.
          environment('locale', 'en_US'),
        ]}
      />
    );
  }

  function renderRow(children: ReactElement[]): ReactElement {
    return <HStack spacing={8}>{mirror(children)}</HStack>;
  }

  function renderStripCell({ name, label, digits }: WidgetTime): ReactElement {
    const isNext = name === prayer?.nextPrayer.name;
    const modifiers = [frame({ maxWidth: Infinity }), padding({ vertical: 7 })];
    return (
      <VStack spacing={2} modifiers={isNext ? modifiers.concat(highlight) : modifiers}>
        {renderText(label, 12, isNext ? palette.gold : palette.textSecondary)}
        {renderText(digits, 15, isNext ? palette.gold : palette.text, true)}
      </VStack>
    );
  }

  function renderTableRow({ name, label, time }: WidgetTime): ReactElement {
    const isNext = name === prayer?.nextPrayer.name;
    const color = isNext ? palette.gold : palette.text;
    const modifiers = [padding({ horizontal: 10 }), frame({ maxHeight: Infinity })];
    return (
      <HStack spacing={8} modifiers={isNext ? modifiers.concat(highlight) : modifiers}>
        {mirror([
          <Image
            systemName={props.symbols[name]}
            size={15}
            color={isNext ? palette.gold : palette.textSecondary}
            modifiers={[frame({ width: 24 })]}
          />,
          renderText(label, 15, color, isNext),
          <Spacer />,
          renderText(time, 15, color, isNext),
        ])}
      </HStack>
    );
  }

  function renderContent(): ReactElement[] {
    if (!prayer || !day) {
      const textModifiers = [font({ size: 15, weight: 'medium' }), foregroundStyle(palette.text)];
      return [
        <VStack spacing={8} modifiers={[frame({ maxWidth: Infinity })]}>
          <Image systemName={props.symbols.isha} size={26} color={palette.gold} />
          <Text modifiers={textModifiers.concat(multilineTextAlignment('center'))}>{props.message}</Text>
        </VStack>,
      ];
    }

    const { name, label, time } = prayer.nextPrayer;
    const location = renderText(props.locationName, 12, palette.textSecondary);
    const title = renderText(label, 22, palette.text, true);
    const subtitle = renderText(time, 15, palette.text);

    if (context.widgetFamily === 'systemSmall') {
      const icon = <Image systemName={props.symbols[name]} size={18} color={palette.gold} />;
      const countdown = renderCountdown(prayer.startMs, prayer.endMs, startEdge);
      return [
        renderRow([location, <Spacer minLength={0} />, icon]),
        <Spacer minLength={0} />,
        title,
        subtitle,
        countdown,
      ];
    }

    const header = [
      renderRow([location, <Spacer />, renderText(day.dateText, 12, palette.textSecondary)]),
      // A timer text takes all the width that is left, so this row needs no spacer.
      renderRow([title, subtitle, renderCountdown(prayer.startMs, prayer.endMs, endEdge)]),
    ];
    if (context.widgetFamily === 'systemMedium') {
      const cells = day.times.filter((widgetTime) => widgetTime.name !== 'sunrise').map(renderStripCell);
      return header.concat(<Spacer minLength={0} />, <HStack spacing={2}>{mirror(cells)}</HStack>);
    }
    return header.concat(
      <VStack spacing={0} modifiers={[padding({ top: 8 })]}>
        {day.times.map(renderTableRow)}
      </VStack>,
    );
  }

  const gradient: ShapeStyle = {
    type: 'linearGradient',
    colors: [palette.backgroundStart, palette.backgroundEnd],
    startPoint: { x: 0.5, y: 0 },
    endPoint: { x: 0.5, y: 1 },
  };
  // iOS 16 has neither content margins nor container backgrounds.
  const hasContainer = context.widgetContentMargins !== undefined;
  return (
    <VStack
      alignment={startEdge}
      spacing={2}
      modifiers={[
        padding({ all: 14 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity }),
        hasContainer ? containerBackground(gradient, 'widget') : background(gradient),
        widgetURL(props.link),
      ]}
    >
      {renderContent()}
    </VStack>
  );
}
