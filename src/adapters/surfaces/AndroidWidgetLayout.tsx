import type { ReactElement } from 'react';
import { FlexWidget, TextWidget, type TextWidgetStyle } from 'react-native-android-widget';

import { type SurfaceContent, TODAY_URL } from '@/ports/shiftSurfaces';
import { fontFamilies, radius, spacing, type Theme } from '@/theme';

import { getSurfacePalette, type SurfacePalette } from './surfacePalette';

/** From this width the shift stands beside the figure instead of below it. */
const TWO_COLUMN_MIN_WIDTH_DP = 260;
const REGULAR_MIN_HEIGHT_DP = 170;

interface SectionProps {
  content: SurfaceContent;
  palette: SurfacePalette;
  isCompact: boolean;
}

// The library draws these components into a bitmap of fixed size by calling them as plain
// functions. They cannot use hooks, fragments or the system's text size.
function Line({ text, ...style }: TextWidgetStyle & { text: string }): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate="END"
      allowFontScaling={false}
      style={{ fontFamily: fontFamilies.regular, fontSize: 12, ...style }}
    />
  );
}

/** A bitmap cannot tick, so a figure that is growing states the time at which it was drawn. */
function getFigureCaption({ primaryDuration, asOfText, detailText }: SurfaceContent): string {
  return primaryDuration.timerStart === null ? detailText : asOfText;
}

/** Names the date rather than "Today", because Android may redraw long after midnight. */
function getFigureLabel({ primaryDuration, todayTotal, dateText }: SurfaceContent): string {
  return primaryDuration.label === todayTotal.label ? dateText : primaryDuration.label;
}

function Figure({ content, palette, isCompact }: SectionProps): ReactElement {
  return (
    <FlexWidget>
      <Line
        text={getFigureLabel(content)}
        color={palette.secondaryText}
        fontFamily={fontFamilies.semibold}
        fontSize={13}
      />
      <Line
        text={content.primaryDuration.text}
        color={palette.text}
        fontFamily={fontFamilies.bold}
        fontSize={isCompact ? 26 : 38}
      />
      <Line text={getFigureCaption(content)} color={palette.secondaryText} />
    </FlexWidget>
  );
}

function Status({ content, palette, isCompact }: SectionProps): ReactElement {
  const { shift, statusText } = content;
  return (
    <FlexWidget style={{ flexGap: spacing.xs }}>
      {(shift === null || !isCompact) && (
        <Line
          text={statusText}
          color={palette.status}
          fontFamily={fontFamilies.semibold}
          backgroundColor={palette.statusTint}
          borderRadius={radius.chip}
          paddingHorizontal={spacing.sm}
          paddingVertical={3}
        />
      )}
      {shift && (
        <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: 6 }}>
          <FlexWidget
            style={{ width: 8, height: 8, borderRadius: 4, backgroundColor: palette.site }}
          />
          <Line
            text={shift.siteName}
            color={palette.text}
            fontFamily={fontFamilies.semibold}
            fontSize={14}
          />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

function getAccessibilityLabel(content: SurfaceContent): string {
  const { primaryDuration, statusText, shift } = content;
  const figure = [getFigureLabel(content), primaryDuration.text, getFigureCaption(content)];
  return [...figure, statusText, ...(shift ? [shift.siteName] : [])].join(', ');
}

interface AndroidWidgetLayoutProps {
  content: SurfaceContent;
  /** In density-independent pixels. */
  size: { width: number; height: number };
  theme: Theme;
}

export function AndroidWidgetLayout({
  content,
  size,
  theme,
}: AndroidWidgetLayoutProps): ReactElement {
  const palette = getSurfacePalette(content.shift, theme);
  const hasTwoColumns = size.width >= TWO_COLUMN_MIN_WIDTH_DP;
  const isShort = size.height < REGULAR_MIN_HEIGHT_DP;
  const section = { content, palette, isCompact: isShort && !hasTwoColumns };
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: TODAY_URL }}
      accessibilityLabel={getAccessibilityLabel(content)}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: hasTwoColumns ? 'row' : 'column',
        alignItems: hasTwoColumns ? 'center' : 'flex-start',
        justifyContent: 'space-between',
        flexGap: hasTwoColumns ? spacing.sm : spacing.none,
        paddingHorizontal: section.isCompact ? spacing.md : spacing.lg,
        paddingVertical: isShort ? spacing.md : spacing.lg,
        borderRadius: radius.card,
        backgroundGradient: {
          from: palette.gradientStart,
          to: palette.gradientEnd,
          orientation: 'TL_BR',
        },
      }}
    >
      <Figure {...section} />
      <Status {...section} />
    </FlexWidget>
  );
}
