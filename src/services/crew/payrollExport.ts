import type { MemberApprovedHours } from '@/domain/crew/review';
import { fillMissingDays, type Page } from '@/domain/crew/submission';
import { type DateRange, listDates } from '@/domain/dates';
import { formatDecimalHours, formatDuration } from '@/domain/duration';
import { AppError } from '@/locales/errorMessage';
import type { Localization } from '@/locales/localization';
import { type CsvCell, formatCsv } from '@/utils/csv';

import type { AppContext } from '../context';
import { getLocalization } from '../localization';
import { callApi, requireAccount } from './callApi';

const COLUMNS = ['name', 'email', 'start', 'end', 'duration', 'hours', 'minutes'] as const;

export class NoApprovedHoursError extends AppError {
  constructor(readonly range: DateRange) {
    super(`No approved hours from ${range.start} to ${range.end}`);
  }

  getUserMessage({ t, formatDateRange }: Localization): string {
    return t('review.payroll.noHours', { period: formatDateRange(this.range, 'monthDayYear') });
  }
}

async function fetchApprovedHours(
  context: AppContext,
  range: DateRange,
): Promise<MemberApprovedHours[]> {
  const account = requireAccount(context);
  const members: MemberApprovedHours[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<MemberApprovedHours> = await callApi(context, account, (api) =>
      api.listApprovedHours(range, cursor),
    );
    members.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return members;
}

function buildRow(member: MemberApprovedHours, range: DateRange): CsvCell[] {
  return [
    member.memberName,
    member.memberEmail,
    range.start,
    range.end,
    formatDuration(member.totalMinutes),
    formatDecimalHours(member.totalMinutes),
    member.totalMinutes,
    ...fillMissingDays(member.days, range).map((day) => formatDecimalHours(day.minutes)),
  ];
}

/**
 * Shares a CSV with one row per member: their total, then decimal hours for each date.
 *
 * @throws NoApprovedHoursError or RequestFailedError
 */
export async function exportApprovedHours(context: AppContext, range: DateRange): Promise<void> {
  const { t, language } = getLocalization(context);
  const members = await fetchApprovedHours(context, range);
  if (members.length === 0) throw new NoApprovedHoursError(range);
  const collator = new Intl.Collator(language);
  members.sort((a, b) => collator.compare(a.memberName, b.memberName));
  const headers = COLUMNS.map((column) => t(`review.payroll.columns.${column}`));
  const rows = members.map((member) => buildRow(member, range));
  await context.sharing.shareTextFile({
    fileName: `${t('review.payroll.fileName')}_${range.start}_${range.end}.csv`,
    mimeType: 'text/csv',
    text: formatCsv([...headers, ...listDates(range)], rows),
  });
}
