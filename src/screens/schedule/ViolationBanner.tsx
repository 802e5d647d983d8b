import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { getWeekday } from '@/domain/dates';
import { setCopyWeekdays, type ShiftDraft } from '@/domain/schedule/shiftDraft';
import type { DraftViolation } from '@/domain/schedule/shiftViolation';
import { useLocalization } from '@/locales/LocalizationContext';
import { formatShiftTimes } from '@/locales/plannedShiftText';

interface ViolationBannerProps {
  violation: DraftViolation;
  draft: ShiftDraft;
  onChange: (draft: ShiftDraft) => void;
}

/** Names the violation. For one that a copy causes, it offers to drop that copy. */
export function ViolationBanner({
  violation,
  draft,
  onChange,
}: ViolationBannerProps): ReactElement {
  const localization = useLocalization();
  const { t, formatDate } = localization;
  const conflict = violation.code === 'overlap' ? violation.conflictingShift : null;
  const skipAction = {
    label: t('schedule.editor.skipDate', { date: formatDate(violation.date, 'heading') }),
    onPress: () => onChange(setCopyWeekdays(draft, [getWeekday(violation.date)], false)),
  };
  return (
    <Banner
      tone="danger"
      title={t(`schedule.violations.${violation.code}`)}
      body={
        conflict ? `${conflict.site.name}\n${formatShiftTimes(conflict, localization)}` : undefined
      }
      action={violation.date === draft.date ? undefined : skipAction}
    />
  );
}
