import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '@/components';
import { DAY_MS, toLocalDate } from '@/domain/dates';
import { EVENT_RETENTION_MS } from '@/domain/detection/constants';
import { useRecentEvents } from '@/hooks/prompts';
import { useClock } from '@/hooks/time';
import { useIsNarrowWindow } from '@/hooks/windowSize';
import { useLocalization } from '@/locales/LocalizationContext';
import { getSiteName } from '@/locales/siteName';

const EVENT_STYLES = {
  enter: { icon: 'location', tone: 'success' },
  exit: { icon: 'walk', tone: 'danger' },
  wifi: { icon: 'wifi', tone: 'info' },
} as const;

export function RecentEventList(): ReactElement {
  const { t, formatDate, formatTime } = useLocalization();
  const isNarrow = useIsNarrowWindow();
  const clock = useClock();
  const events = useRecentEvents();

  return (
    <ListGroup
      title={t('permissions.events.title')}
      footnote={t('permissions.events.footnote', { dayCount: EVENT_RETENTION_MS / DAY_MS })}
    >
      {events.length === 0 && (
        <ListRow
          icon="footsteps"
          tone="neutral"
          title={t('permissions.events.empty')}
          subtitle={t('permissions.events.emptyBody')}
        />
      )}
      {events.map(({ id, kind, signal, at, isTimeKnown, site }) => {
        const key = signal === 'wifi' ? 'wifi' : kind;
        const zonedTime = { at, offsetMinutes: clock.getUtcOffsetMinutes(at) };
        const time = formatTime(zonedTime);
        const date = formatDate(toLocalDate(zonedTime), isNarrow ? 'monthDay' : 'short');
        return (
          <ListRow
            key={id}
            {...EVENT_STYLES[key]}
            title={getSiteName(site, t)}
            subtitle={`${t(`permissions.events.${key}`)} · ${date}`}
            value={isTimeKnown ? time : t('permissions.events.before', { time })}
          />
        );
      })}
    </ListGroup>
  );
}
