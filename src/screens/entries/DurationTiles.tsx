import type { ReactElement } from 'react';

import { Columns, StatTile } from '@/components';
import { formatDecimalHours, formatDuration } from '@/domain/duration';
import { roundMinutes } from '@/domain/rounding';
import { useSettings } from '@/hooks/settings';
import { useLocalization } from '@/locales/LocalizationContext';

interface DurationTilesProps {
  workedMinutes: number;
  /** Replaces the result of the current rounding rule. */
  submittedMinutes?: number | null;
}

/** A duration before and after rounding. */
export function DurationTiles({
  workedMinutes,
  submittedMinutes = null,
}: DurationTilesProps): ReactElement {
  const { t } = useLocalization();
  const { roundingMinutes, roundingMode } = useSettings();
  const roundedMinutes =
    submittedMinutes ?? roundMinutes(workedMinutes, roundingMinutes, roundingMode);
  const ruleKey = roundingMinutes === 0 ? 'off' : roundingMode;
  const captionKey = submittedMinutes === null ? ruleKey : 'submitted';
  return (
    <Columns>
      <StatTile
        icon="stopwatch"
        tone="info"
        label={t('entries.editor.worked')}
        value={formatDuration(workedMinutes)}
        caption={t('common.hours', { hours: formatDecimalHours(workedMinutes) })}
      />
      <StatTile
        icon="sync"
        label={t('entries.editor.rounded')}
        value={formatDuration(roundedMinutes)}
        caption={[
          formatDecimalHours(roundedMinutes),
          t(`entries.editor.roundedCaptions.${captionKey}`, { minutes: roundingMinutes }),
        ]}
      />
    </Columns>
  );
}
