import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListGroup, Row, SwitchRow } from '@/components';
import { getWeekday, type LocalDate } from '@/domain/dates';
import {
  listCopyableDates,
  listRemainingWorkdays,
  setCopyWeekdays,
  type ShiftDraft,
} from '@/domain/schedule/shiftDraft';
import { useLocalization } from '@/locales/LocalizationContext';
import { spacing } from '@/theme';

import { DateToggle } from './DateToggle';

interface CopyDaysFieldProps {
  draft: ShiftDraft;
  invalidDate: LocalDate | undefined;
  onChange: (draft: ShiftDraft) => void;
}

/** Selects which of the six days after the shift get a copy of it. */
export function CopyDaysField({ draft, invalidDate, onChange }: CopyDaysFieldProps): ReactElement {
  const { t } = useLocalization();
  const workdays = listRemainingWorkdays(draft.date);
  return (
    <ListGroup title={t('schedule.editor.copyTitle')}>
      <Row gap="none" style={styles.toggles}>
        {listCopyableDates(draft.date).map((date) => (
          <DateToggle
            key={date}
            date={date}
            checked={draft.copyWeekdays.includes(getWeekday(date))}
            invalid={date === invalidDate}
            onChange={(isChecked) =>
              onChange(setCopyWeekdays(draft, [getWeekday(date)], isChecked))
            }
          />
        ))}
      </Row>
      {workdays.length > 1 && (
        <SwitchRow
          title={t('schedule.editor.throughFriday')}
          value={workdays.every((weekday) => draft.copyWeekdays.includes(weekday))}
          onValueChange={(isOn) => onChange(setCopyWeekdays(draft, workdays, isOn))}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  toggles: { padding: spacing.md },
});
