import type { ReactElement } from 'react';
import { FlexWidget, TextWidget, type TextWidgetStyle } from 'react-native-android-widget';

import { type SurfaceContent, TODAY_URL } from '@/ports/shiftSurfaces';
import { fontFamilies, radius, spacing, type Theme } from '@/theme';

import { getSurfacePalette, type SurfacePalette } from './surfacePalette';

/** From this width, the duration and the status are laid out in a row instead of a column. */
const TWO_COLUMN_MIN_WIDTH_DP = 260;
const REGULAR_MIN_HEIGHT_DP = 170;

interface SectionProps {
  content: SurfaceContent;
  palette: SurfacePalette;
  isCompact: boolean;
}

// The library draws these components into a bitmap of fixed size by calling them as plain
// functions. They cannot use hooks, fragments or the system's text size.
function TextLine({ text, ...style }: TextWidgetStyle & { text: string }): ReactElement {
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

/** A bitmap has no timer, so a running duration is captioned with its render time. */
function getDurationCaption({ primaryDuration, asOfText, detailText }: SurfaceContent): string {
  return primaryDuration.timerStart === null ? detailText : asOfText;
}

/** Names the date rather than "Today", because Android may redraw long after midnight. */
function getDurationLabel({ primaryDuration, todayTotal, dateText }: SurfaceContent): string {
  return primaryDuration.label === todayTotal.label ? dateText : primaryDuration.label;
}

function DurationSection({ content, palette, isCompact }: SectionProps): ReactElement {
  return (
    <FlexWidget>
      <TextLine
        text={getDurationLabel(content)}
        color={palette.secondaryText}
        fontFamily={fontFamilies.semibold}
        fontSize={13}
      />
      <TextLine
        text={content.primaryDuration.text}
        color={palette.text}
        fontFamily={fontFamilies.bold}
        fontSize={isCompact ? 26 : 38}
      />
      <TextLine text={getDurationCaption(content)} color={palette.secondaryText} />
    </FlexWidget>
  );
}

function StatusSection({ content, palette, isCompact }: SectionProps): ReactElement {
  const { shift, statusText } = content;
  return (
    <FlexWidget style={{ flexGap: spacing.xs }}>
      {(shift === null || !isCompact) && (
        <TextLine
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
          <TextLine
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
  const figure = [getDurationLabel(content), primaryDuration.text, getDurationCaption(content)];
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
      <DurationSection {...section} />
      <StatusSection {...section} />
    </FlexWidget>
  );
}
