import type { DeviceLocale } from '@/domain/locale';
import type { PageLayout } from '@/ports/sharing';
import { sumBy } from '@/utils/collections';

const LETTER_PAGE: PageLayout = { width: 612, height: 792, margin: 40 };
const A4_PAGE: PageLayout = { width: 595, height: 842, margin: 40 };
const LETTER_REGIONS = 'BZ CA CL CO CR DO GT MX NI PA PH PR SV US VE'.split(' ');

const CHROMIUM_POINTS_PER_PX = 0.75;
const WEBKIT_POINTS_PER_PX = 0.8;

const MAX_LINE_COUNT = 12;

export const FONT_SIZE_PX = 12;
export const LINE_HEIGHT_PX = 16;
export const CELL_PADDING_PX = 6;

export function getPageLayout({ regionCode }: Pick<DeviceLocale, 'regionCode'>): PageLayout {
  return LETTER_REGIONS.includes(regionCode ?? 'US') ? LETTER_PAGE : A4_PAGE;
}

/**
 * Returns the area for content in CSS pixels. WebKit shrinks this width to fit the page, and the
 * height fits whether or not it does.
 */
export function getContentSize({ width, height, margin }: PageLayout): {
  width: number;
  height: number;
} {
  return {
    width: Math.floor((width - 2 * margin) / CHROMIUM_POINTS_PER_PX),
    height: Math.floor((height - 2 * margin) / WEBKIT_POINTS_PER_PX),
  };
}

/**
 * Splits user text into the lines that are printed. Blank lines are dropped, and the lines from
 * `MAX_LINE_COUNT` on are joined, so that no text is taller than a page.
 */
export function splitLines(text: string | null): string[] {
  const lines = (text ?? '').split(/[\r\n]+/).filter((line) => line.trim() !== '');
  if (lines.length <= MAX_LINE_COUNT) return lines;
  return [...lines.slice(0, MAX_LINE_COUNT - 1), lines.slice(MAX_LINE_COUNT - 1).join('; ')];
}

/** Overestimates typical text in Helvetica, Roboto and Arial, in em. */
function estimateCharacterWidth(character: string): number {
  if (/[ .,:;ijlt]/.test(character)) return 0.33;
  if (/[a-ln-vx-z\d$–à-ÿ]/.test(character)) return 0.58;
  if (/[A-LN-VX-Z]/.test(character)) return 0.75;
  // Emoji take two UTF-16 code units, and are wider than any letter.
  return character.length > 1 ? 1.3 : 1.02;
}

function estimateWrappedLineCount(line: string, widthEm: number): number {
  let lineCount = 1;
  let usedEm = 0;
  for (const word of line.split(/\s+/)) {
    const wordEm = sumBy([...word], estimateCharacterWidth);
    if (usedEm > 0 && usedEm + wordEm > widthEm) {
      lineCount += 1;
      usedEm = 0;
    }
    lineCount += Math.floor(wordEm / widthEm);
    usedEm += (wordEm % widthEm) + estimateCharacterWidth(' ');
  }
  return lineCount;
}

/** Estimates the height in pixels of `text` at the body font size, wrapped at `widthPx`. */
export function estimateTextHeight(text: string | null, widthPx: number): number {
  const widthEm = widthPx / FONT_SIZE_PX;
  return (
    LINE_HEIGHT_PX * sumBy(splitLines(text), (line) => estimateWrappedLineCount(line, widthEm))
  );
}
