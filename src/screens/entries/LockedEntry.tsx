import type { ReactElement } from 'react';

import { Banner, ListGroup, ListRow, StackPage, Text } from '@/components';
import { toLocalDate, type ZonedTime } from '@/domain/dates';
import { type FinishedEntry, getEndTime, getStartTime, getWorkedMinutes } from '@/domain/entry';
import type { WithSite } from '@/domain/site';
import { describeBreaks } from '@/locales/breakText';
import { useLocalization } from '@/locales/LocalizationContext';

import { DurationTiles } from './DurationTiles';
import { EntryStatusBadge } from './EntryStatusBadge';
import { SiteLabel } from './SiteLabel';

interface LockedEntryProps {
  entry: WithSite<FinishedEntry>;
  onClose: () => void;
  onOpenSubmissions: () => void;
}

function TimeRow({ label, time }: { label: string; time: ZonedTime }): ReactElement {
  const { formatDate, formatTime } = useLocalization();
  return (
    <ListRow
      title={label}
      trailing={
        <>
          <Text tone="secondary">{formatDate(toLocalDate(time), 'monthDayYear')}</Text>
          <Text weight="semibold">{formatTime(time)}</Text>
        </>
      }
    />
  );
}

/** The read-only view of a submitted or approved entry. */
export function LockedEntry({ entry, onClose, onOpenSubmissions }: LockedEntryProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const isApproved = entry.status === 'approved';
  return (
    <StackPage title={t('entries.editor.viewTitle')} onClose={onClose}>
      <DurationTiles
        workedMinutes={getWorkedMinutes(entry)}
        submittedMinutes={entry.submittedMinutes}
      />
      <Banner
        icon="lock-closed"
        tone={isApproved ? 'success' : 'info'}
        title={t(isApproved ? 'entries.editor.approvedTitle' : 'entries.editor.submittedTitle')}
        body={t(isApproved ? 'entries.editor.approvedBody' : 'entries.editor.submittedBody')}
        action={{ label: t('entries.editor.openSubmissions'), onPress: onOpenSubmissions }}
      />
      <ListGroup>
        <ListRow title={t('entries.editor.site')} trailing={<SiteLabel site={entry.site} />} />
        <TimeRow label={t('entries.editor.start')} time={getStartTime(entry)} />
        <TimeRow label={t('entries.editor.end')} time={getEndTime(entry)} />
        {entry.breaks.length > 0 && (
          <ListRow
            title={t('entries.breaks.title')}
            value={describeBreaks(entry.breaks, entry.end, localization)}
          />
        )}
        <ListRow
          title={t('entries.editor.status')}
          trailing={<EntryStatusBadge status={entry.status} />}
        />
        {entry.note !== null && <ListRow title={t('entries.editor.note')} subtitle={entry.note} />}
      </ListGroup>
    </StackPage>
  );
}
