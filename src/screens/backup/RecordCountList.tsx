import type { ReactElement } from 'react';

import { ListGroup, type ListGroupProps, ListRow } from '@/components';
import type { RecordCounts } from '@/domain/backup/recordCounts';
import { useLocalization } from '@/locales/LocalizationContext';

const RECORD_TYPES = [
  { key: 'entries', icon: 'list', tone: 'primary', isPro: false },
  { key: 'sites', icon: 'location', tone: 'info', isPro: false },
  { key: 'plannedShifts', icon: 'calendar-number', tone: 'warning', isPro: true },
  { key: 'invoices', icon: 'receipt', tone: 'success', isPro: true },
] as const;

interface RecordCountListProps extends Pick<ListGroupProps, 'title' | 'footnote'> {
  counts: RecordCounts;
}

export function RecordCountList({ counts, ...groupProps }: RecordCountListProps): ReactElement {
  const { t } = useLocalization();
  return (
    <ListGroup {...groupProps}>
      {RECORD_TYPES.filter(({ key, isPro }) => !isPro || counts[key] > 0).map(
        ({ key, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`backup.records.${key}`)}
            figure={String(counts[key])}
          />
        ),
      )}
    </ListGroup>
  );
}
