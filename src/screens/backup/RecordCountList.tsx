import type { ReactElement } from 'react';

import { ListGroup, type ListGroupProps, ListRow } from '@/components';
import type { RecordCounts } from '@/domain/backup/backupSchema';
import { useLocalization } from '@/locales/LocalizationContext';

const RECORD_TYPES = [
  { key: 'entries', icon: 'list', tone: 'primary' },
  { key: 'sites', icon: 'location', tone: 'info' },
  { key: 'plannedShifts', icon: 'calendar-number', tone: 'warning' },
  { key: 'invoices', icon: 'receipt', tone: 'success' },
] as const;

interface RecordCountListProps extends Pick<ListGroupProps, 'title' | 'footnote'> {
  counts: RecordCounts;
}

export function RecordCountList({ counts, ...groupProps }: RecordCountListProps): ReactElement {
  const { t } = useLocalization();
  return (
    <ListGroup {...groupProps}>
      {RECORD_TYPES.map(({ key, icon, tone }) => (
        <ListRow
          key={key}
          icon={icon}
          tone={tone}
          title={t(`backup.records.${key}`)}
          figure={String(counts[key])}
        />
      ))}
    </ListGroup>
  );
}
