import type { ReactElement } from 'react';

import { ListGroup, OptionRow } from '@/components';
import { MINUTE_MS, toLocalDate } from '@/domain/dates';
import { getReminderTime, REMINDER_LEAD_MINUTES } from '@/domain/schedule/plannedShift';
import { resolveShiftTimes, type ShiftDraft } from '@/domain/schedule/shiftDraft';
import { setInstant } from '@/domain/timeEditing';
import { useClock, useNow } from '@/hooks/time';
import { useLocalization } from '@/locales/LocalizationContext';

import { NotificationsOffBanner } from './NotificationsOffBanner';

interface ReminderFieldProps {
  draft: ShiftDraft;
  onChange: (draft: ShiftDraft) => void;
}

export function ReminderField({ draft, onChange }: ReminderFieldProps): ReactElement {
  const { t, formatDate, formatMinutes, formatTime } = useLocalization();
  const { getUtcOffsetMinutes } = useClock();
  const now = useNow(MINUTE_MS);
  const { start } = resolveShiftTimes(draft, getUtcOffsetMinutes);
  const reminderAt = getReminderTime({ start: start.at, remindMinBefore: draft.remindMinBefore });
  const leadOptions = REMINDER_LEAD_MINUTES.map((minutes) => ({
    value: minutes,
    label: t('schedule.editor.leadTime', { duration: formatMinutes(minutes) }),
  }));

  function describeDelivery(): string | undefined {
    if (reminderAt === null) return undefined;
    if (start.at <= now) return t('schedule.editor.alreadyStarted');
    if (reminderAt <= now) return t('schedule.editor.remindsAtOnce');
    const time = setInstant(start, reminderAt, getUtcOffsetMinutes);
    return `${formatDate(toLocalDate(time), 'weekday')} ${formatTime(time)}`;
  }

  return (
    <>
      <ListGroup>
        <OptionRow
          icon={reminderAt === null ? 'notifications-off' : 'notifications'}
          tone={reminderAt === null ? 'neutral' : 'success'}
          title={t('schedule.editor.reminder')}
          subtitle={describeDelivery()}
          options={[{ value: null, label: t('schedule.editor.noReminder') }, ...leadOptions]}
          value={draft.remindMinBefore}
          onSelect={(remindMinBefore) => onChange({ ...draft, remindMinBefore })}
        />
      </ListGroup>
      {reminderAt !== null && <NotificationsOffBanner />}
    </>
  );
}
