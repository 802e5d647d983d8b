import { type ReactElement, useState } from 'react';

import { countDays, type DateRange, type LocalDate } from '@/domain/dates';
import { useLocalization } from '@/locales/LocalizationContext';

import { Button } from '../Button';
import { Chip } from '../Chip';
import { Sheet } from '../overlays/Sheet';
import type { SheetProps } from '../overlays/SheetModal';
import { Row } from '../Row';
import { Text } from '../Text';
import { Calendar } from './Calendar';
import { type CalendarProps, toSelectedRange } from './CalendarContext';

export interface DateRangeSheetProps
  extends
    Omit<SheetProps, 'children' | 'footer'>,
    Pick<CalendarProps, 'today' | 'minDate' | 'maxDate' | 'dots'> {
  value: DateRange | null;
  /** Followed by `onClose`. */
  onSelect: (range: DateRange) => void;
  /** Ranges that one tap selects, such as the current pay period. */
  presets?: readonly { label: string; range: DateRange }[];
  maxDayCount?: number;
}

/** A sheet for choosing a range with two taps, in either order. One tap is a range of one day. */
export function DateRangeSheet({
  value,
  onSelect,
  presets,
  maxDayCount = Infinity,
  today,
  minDate,
  maxDate,
  dots,
  ...sheetProps
}: DateRangeSheetProps): ReactElement {
  const { t, formatDateRange } = useLocalization();
  // A single date is a range whose other end has not been chosen yet.
  const [draft, setDraft] = useState<LocalDate | DateRange | null>(value);
  const [wasVisible, setWasVisible] = useState(sheetProps.visible);
  if (sheetProps.visible !== wasVisible) {
    setWasVisible(sheetProps.visible);
    if (sheetProps.visible) setDraft(value);
  }
  const range = toSelectedRange(draft);
  const isTooLong = range !== null && countDays(range) > maxDayCount;

  function selectDate(date: LocalDate): void {
    if (typeof draft !== 'string') setDraft(date);
    else setDraft(date < draft ? { start: date, end: draft } : { start: draft, end: date });
  }

  function submitRange(selectedRange: DateRange): void {
    onSelect(selectedRange);
    sheetProps.onClose();
  }

  function describeDraft(): string {
    if (draft === null) return t('components.calendar.chooseStart');
    if (typeof draft === 'string') return t('components.calendar.chooseEnd');
    if (isTooLong) return t('components.calendar.maxDayCount', { count: maxDayCount });
    const dayCountText = t('components.calendar.dayCount', { count: countDays(draft) });
    return `${formatDateRange(draft, 'monthDayYear')} · ${dayCountText}`;
  }

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Text
            aria-live="polite"
            weight="medium"
            align="center"
            tone={isTooLong ? 'danger' : 'default'}
          >
            {describeDraft()}
          </Text>
          <Button
            label={t('components.calendar.apply')}
            disabled={!range || isTooLong}
            onPress={() => range && submitRange(range)}
          />
        </>
      }
    >
      {presets && (
        <Row wrap style={{ rowGap: 0 }}>
          {presets.map((preset) => (
            <Chip
              key={preset.label}
              label={preset.label}
              active={preset.range.start === range?.start && preset.range.end === range.end}
              onPress={() => submitRange(preset.range)}
            />
          ))}
        </Row>
      )}
      <Calendar
        today={today}
        minDate={minDate}
        maxDate={maxDate}
        dots={dots}
        selection={draft}
        onSelectDate={selectDate}
      />
    </Sheet>
  );
}
