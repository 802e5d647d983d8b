import { type ReactElement, useState } from 'react';

import { ListGroup, ListRow, Text } from '@/components';
import { MINUTE_MS, toWallTime } from '@/domain/dates';
import {
  changeStartMinute,
  isOvernight,
  resolveShiftTimes,
  type ShiftDraft,
} from '@/domain/schedule/shiftDraft';
import type { ShiftViolation } from '@/domain/schedule/shiftViolation';
import type { Site } from '@/domain/site';
import { useClock } from '@/hooks/time';
import { useLocalization } from '@/locales/LocalizationContext';

import { ChipRow } from './ChipRow';
import { SiteLabel } from '../entries/SiteLabel';
import { SitePickerSheet } from '../sites/SitePickerSheet';

interface ShiftFieldsProps {
  draft: ShiftDraft;
  site: Site | null;
  violation: ShiftViolation | null;
  onChange: (draft: ShiftDraft) => void;
}

/** The card with a planned shift's site, date, start and end. */
export function ShiftFields({ draft, site, violation, onChange }: ShiftFieldsProps): ReactElement {
  const { t, formatMinutes } = useLocalization();
  const clock = useClock();
  const [isSitePickerOpen, setIsSitePickerOpen] = useState(false);
  const { start, end } = resolveShiftTimes(draft, clock.getUtcOffsetMinutes);
  const hasInvalidTimes = violation !== null && violation.code !== 'siteDeleted';
  const endNotes = [
    isOvernight(draft) && t('schedule.editor.nextDay'),
    end.at > start.at && formatMinutes((end.at - start.at) / MINUTE_MS),
  ];

  return (
    <>
      <ListGroup>
        <ListRow
          title={t('schedule.editor.site')}
          trailing={<SiteLabel site={site} />}
          onPress={() => setIsSitePickerOpen(true)}
        />
        <ChipRow
          mode="date"
          label={t('schedule.editor.date')}
          value={start}
          invalid={violation?.code === 'alreadyEnded'}
          onChange={(time) => onChange({ ...draft, date: toWallTime(time).date })}
        />
        <ChipRow
          mode="time"
          label={t('schedule.editor.start')}
          value={start}
          invalid={hasInvalidTimes}
          onChange={(time) => onChange(changeStartMinute(draft, toWallTime(time).minuteOfDay))}
        />
        <ChipRow
          mode="time"
          label={t('schedule.editor.end')}
          value={end}
          invalid={hasInvalidTimes}
          onChange={(time) => onChange({ ...draft, endMinute: toWallTime(time).minuteOfDay })}
        >
          <Text variant="caption" tone="secondary" align="right">
            {endNotes.filter(Boolean).join('\n')}
          </Text>
        </ChipRow>
      </ListGroup>
      <SitePickerSheet
        visible={isSitePickerOpen}
        selectedSiteId={draft.siteId}
        onSelect={(selectedSite) => selectedSite && onChange({ ...draft, siteId: selectedSite.id })}
        onClose={() => setIsSitePickerOpen(false)}
      />
    </>
  );
}
