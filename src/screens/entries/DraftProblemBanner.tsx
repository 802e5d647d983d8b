import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner, type ButtonAction } from '@/components';
import { type LocalDate, toLocalDate } from '@/domain/dates';
import type { EntryDraft } from '@/domain/entryDraft';
import type { EntryFix } from '@/domain/entryFixes';
import type { DraftProblem } from '@/hooks/entries';
import { describeEntry } from '@/locales/entryText';
import type { Localization } from '@/locales/localization';
import { useLocalization } from '@/locales/LocalizationContext';

interface DraftProblemBannerProps {
  problem: DraftProblem;
  /** The date of the draft's start. */
  date: LocalDate;
  onFix: (draft: EntryDraft) => void;
}

function describeFix(
  fix: EntryFix,
  draftDate: LocalDate,
  { t, formatDate, formatTime, formatTimeRange }: Localization,
): string {
  switch (fix.kind) {
    case 'startTime':
    case 'endTime':
      return t(`entries.fixes.${fix.kind}`, { time: formatTime(fix.time) });
    case 'startDate':
    case 'endDate':
      return t(`entries.fixes.${fix.kind}`, { date: formatDate(toLocalDate(fix.time), 'short') });
    case 'interval': {
      const date = toLocalDate(fix.start);
      const weekdayPrefix = date === draftDate ? '' : `${formatDate(date, 'weekday')} `;
      return t('entries.fixes.interval', {
        times: weekdayPrefix + formatTimeRange(fix.start, fix.end),
      });
    }
    case 'clipBreaks':
      return t('entries.fixes.clipBreaks');
  }
}

export function DraftProblemBanner({
  problem: { violation, conflictingEntry, fix },
  date,
  onFix,
}: DraftProblemBannerProps): ReactElement {
  const localization = useLocalization();
  const navigation = useNavigation();

  function getAction(): ButtonAction | undefined {
    if (fix)
      return { label: describeFix(fix, date, localization), onPress: () => onFix(fix.draft) };
    if (conflictingEntry?.status !== 'running') return undefined;
    // `push` keeps this editor and its draft below the other one.
    const openEditor = StackActions.push('EntryEditor', { entryId: conflictingEntry.id });
    return {
      label: localization.t('entries.fixes.endRunningEntry'),
      onPress: () => navigation.dispatch(openEditor),
    };
  }

  return (
    <Banner
      tone="danger"
      title={localization.t(`entries.violations.${violation.code}`)}
      body={conflictingEntry ? describeEntry(conflictingEntry, localization) : undefined}
      action={getAction()}
    />
  );
}
