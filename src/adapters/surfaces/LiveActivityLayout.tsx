import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  activityBackgroundTint,
  background,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  shapes,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout as Presentations } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { LiveActivityProps } from './iosLayoutProps';

/**
 * The running shift on the Lock Screen, in the Dynamic Island and on a paired watch. Babel turns
 * this function into a string that the widget extension evaluates, so it can refer only to its
 * arguments and to `@expo/ui` exports.
 */
export function LiveActivityLayout(
  props: LiveActivityProps | { palette?: undefined },
  environment: LiveActivityEnvironment,
): Presentations {
  'widget';
  if (!props.palette) return { banner: <Image systemName="clock.fill" /> };

  const { palette, duration, siteName, statusSymbol, statusText, detailText } = props;
  // An activity past its time limit stays on screen but cannot be updated, even by a clock-out.
  const isLive = !environment.isStale;
  const statusColor = isLive ? palette.status : palette.secondaryText;
  const maxTimerMs = 99 * 60 * 60 * 1000;

  function renderLine(text: string, size: number, color: string): ReactElement {
    const weight = color === palette.secondaryText ? 'regular' : 'semibold';
    const modifiers = [font({ size, weight }), foregroundStyle(color), lineLimit(1)];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  function renderSymbol(size: number): ReactElement {
    const modifiers = [accessibilityLabel(isLive ? statusText : siteName)];
    return (
      <Image systemName={statusSymbol} size={size} color={statusColor} modifiers={modifiers} />
    );
  }

  function renderDuration(style: ReturnType<typeof font>[]): ReactElement | null {
    if (!isLive) return null;
    const modifiers = style.concat(monospacedDigit(), lineLimit(1), minimumScaleFactor(0.6));
    const { timerStart } = duration;
    if (timerStart === undefined) return <Text modifiers={modifiers}>{duration.text}</Text>;
    const interval = { lower: new Date(timerStart), upper: new Date(timerStart + maxTimerMs) };
    return <Text timerInterval={interval} countsDown={false} modifiers={modifiers} />;
  }

  const site = (
    <HStack spacing={7}>
      <Image systemName="circle.fill" size={9} color={palette.site} />
      {renderLine(siteName, 17, palette.text)}
    </HStack>
  );

  const badgeModifiers = [
    padding({ horizontal: 9, vertical: 4 }),
    background(palette.statusTint, shapes.capsule()),
    layoutPriority(1),
  ];
  const badge = (
    <HStack spacing={5} modifiers={badgeModifiers}>
      <Image systemName={statusSymbol} size={11} color={statusColor} />
      {renderLine(statusText, 13, statusColor)}
    </HStack>
  );

  const detail = renderLine(detailText, 15, palette.secondaryText);
  const summary = isLive ? (
    <HStack alignment="lastTextBaseline">
      {renderDuration([font({ size: 40, weight: 'light' }), foregroundStyle(palette.text)])}
      <Spacer />
      <HStack modifiers={[layoutPriority(1)]}>{detail}</HStack>
    </HStack>
  ) : (
    <VStack alignment="leading" spacing={2}>
      {detail}
      {renderLine(props.timerExpiredText, 15, palette.secondaryText)}
    </VStack>
  );

  const tint = activityBackgroundTint(palette.gradientEnd);
  return {
    banner: (
      <VStack alignment="leading" spacing={6} modifiers={[padding({ all: 16 }), tint]}>
        <HStack>
          {site}
          <Spacer />
          {isLive ? badge : null}
        </HStack>
        {summary}
      </VStack>
    ),
    bannerSmall: (
      <VStack alignment="leading" spacing={2} modifiers={[padding({ all: 10 }), tint]}>
        {site}
        {renderDuration([font({ size: 28 }), foregroundStyle(statusColor)]) ?? detail}
      </VStack>
    ),
    minimal: renderSymbol(15),
    compactLeading: renderSymbol(15),
    // A timer fills the proposed width, which would widen the Dynamic Island.
    compactTrailing: renderDuration([
      font({ size: 14, weight: 'semibold' }),
      foregroundStyle(statusColor),
      multilineTextAlignment('trailing'),
      frame({ maxWidth: 58, alignment: 'trailing' }),
    ]),
    expandedLeading: (
      <HStack modifiers={[padding({ leading: 8, top: 4 })]}>{renderSymbol(20)}</HStack>
    ),
    expandedTrailing: isLive ? (
      <HStack modifiers={[padding({ trailing: 8, top: 6 })]}>
        {renderLine(statusText, 13, statusColor)}
      </HStack>
    ) : null,
    expandedBottom: (
      <VStack alignment="leading" spacing={2} modifiers={[padding({ horizontal: 8 })]}>
        {site}
        {summary}
      </VStack>
    ),
  };
}
