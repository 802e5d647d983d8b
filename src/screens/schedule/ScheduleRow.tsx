import type { ReactElement } from 'react';

import { ListRow, ProBadge } from '@/components';
import { useProGate } from '@/hooks/pro';
import { useNextShift } from '@/hooks/schedule';
import { useToday } from '@/hooks/time';
import { useLocalization } from '@/locales/LocalizationContext';
import { describeNextShift } from '@/locales/plannedShiftText';

/** Today's link to the Schedule screen. */
export function ScheduleRow(): ReactElement {
  const localization = useLocalization();
  const { isPro, navigateWithPro } = useProGate();
  const nextShift = useNextShift();
  const today = useToday();
  return (
    <ListRow
      icon="calendar-number"
      tone="warning"
      title={localization.t('schedule.title')}
      value={nextShift ? describeNextShift(nextShift, today, localization) : undefined}
      trailing={!isPro && <ProBadge />}
      onPress={() => navigateWithPro('Schedule')}
    />
  );
}
