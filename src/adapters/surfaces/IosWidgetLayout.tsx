import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  shapes,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { IosWidgetProps } from './iosLayoutProps';

/**
 * The Home Screen and Lock Screen widget. Babel turns this function into a string that the widget
 * extension evaluates, so it can refer only to its arguments and to `@expo/ui` exports.
 * `props` is empty in the placeholder that iOS draws while loading.
 */
export function IosWidgetLayout(
  props: IosWidgetProps | { palettes?: undefined },
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  if (!props.palettes) {
    return <Image systemName="clock.fill" modifiers={[containerBackground('clear', 'widget')]} />;
  }

  const { url, duration, statusSymbol, statusText, detailText, siteName } = props;
  const palette = environment.colorScheme === 'dark' ? props.palettes.dark : props.palettes.light;
  // Tinted and Lock Screen widgets keep only opacity, so a filled badge would hide its own text.
  const isFullColor = (environment.widgetRenderingMode ?? 'fullColor') === 'fullColor';
  const textColor = isFullColor ? palette.text : 'primary';
  const secondaryColor = isFullColor ? palette.secondaryText : 'secondary';
  const statusColor = isFullColor ? palette.status : 'primary';
  const maxTimerMs = 99 * 60 * 60 * 1000;

  function renderCaption(
    text: string,
    color: string,
    weight: 'regular' | 'semibold',
  ): ReactElement {
    const style = [font({ size: 13, weight }), foregroundStyle(color)];
    return <Text modifiers={style.concat(lineLimit(1), minimumScaleFactor(0.75))}>{text}</Text>;
  }

  function renderDuration(size: number, weight: 'light' | 'semibold'): ReactElement {
    const modifiers = [
      font({ size, weight }),
      monospacedDigit(),
      foregroundStyle(textColor),
      lineLimit(1),
      minimumScaleFactor(0.6),
    ];
    const { timerStart } = duration;
    if (timerStart === undefined) return <Text modifiers={modifiers}>{duration.text}</Text>;
    const interval = { lower: new Date(timerStart), upper: new Date(timerStart + maxTimerMs) };
    return <Text timerInterval={interval} countsDown={false} modifiers={modifiers} />;
  }

  function renderSite(): ReactElement | null {
    if (siteName === undefined) return null;
    const style = [font({ size: 15, weight: 'semibold' }), foregroundStyle(textColor)];
    return (
      <HStack spacing={6}>
        <Image systemName="circle.fill" size={8} color={palette.site} />
        <Text modifiers={style.concat(lineLimit(1))}>{siteName}</Text>
      </HStack>
    );
  }

  const fillParent = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' });
  const label = renderCaption(duration.label, secondaryColor, 'semibold');
  const detail = renderCaption(detailText, secondaryColor, 'regular');

  if (environment.widgetFamily === 'accessoryRectangular') {
    const modifiers = [fillParent, containerBackground('clear', 'widget'), widgetURL(url)];
    return (
      <VStack alignment="leading" spacing={0} modifiers={modifiers}>
        {label}
        {renderDuration(24, 'semibold')}
        {renderCaption(siteName ?? statusText, textColor, 'regular')}
      </VStack>
    );
  }

  const badgeFill = [
    padding({ horizontal: 8, vertical: 3 }),
    background(palette.statusTint, shapes.capsule()),
  ];
  const badge = (
    <HStack spacing={4} modifiers={isFullColor ? badgeFill : []}>
      <Image systemName={statusSymbol} size={11} color={statusColor} />
      {renderCaption(statusText, statusColor, 'semibold')}
    </HStack>
  );

  const gradient = {
    type: 'linearGradient' as const,
    colors: [palette.gradientStart, palette.gradientEnd],
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 1, y: 1 },
  };
  // iOS 16 has neither content margins nor container backgrounds.
  const cardModifiers = environment.widgetContentMargins
    ? [fillParent, containerBackground(gradient, 'widget'), widgetURL(url)]
    : [padding({ all: 16 }), fillParent, background(gradient), widgetURL(url)];

  if (environment.widgetFamily === 'systemMedium') {
    return (
      <VStack alignment="leading" spacing={0} modifiers={cardModifiers}>
        <HStack>
          {label}
          <Spacer />
          {badge}
        </HStack>
        <Spacer minLength={0} />
        {renderDuration(54, 'light')}
        <Spacer minLength={0} />
        <HStack>
          {renderSite()}
          {siteName === undefined ? null : <Spacer />}
          <HStack modifiers={[layoutPriority(1)]}>{detail}</HStack>
        </HStack>
      </VStack>
    );
  }

  return (
    <VStack alignment="leading" spacing={0} modifiers={cardModifiers}>
      {badge}
      <Spacer minLength={2} />
      {label}
      {renderDuration(siteName === undefined ? 40 : 30, 'semibold')}
      {renderSite()}
      {detail}
    </VStack>
  );
}
