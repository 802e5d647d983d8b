import type { ReactElement } from 'react';

import { MINUTE_MS } from '@/domain/dates';
import type { Prompt } from '@/domain/detection/prompt';
import { isSameWorkday } from '@/domain/detection/runningShift';
import { useNow } from '@/hooks/time';
import type { TodayOverview } from '@/hooks/today';

import { FirstLaunch } from './FirstLaunch';
import { OffClockCard } from './OffClockCard';
import { RunningShiftCard } from './RunningShiftCard';
import type { ClockActions, SiteRequest } from './useClockActions';
import type { GuardTap } from './useTapGuard';

interface ClockCardProps {
  overview: TodayOverview;
  prompts: Prompt[];
  actions: ClockActions;
  guardTap: GuardTap;
  requestSite: (request: SiteRequest) => void;
}

/** The manual controls for the current state: first launch, off the clock or running. */
export function ClockCard({
  overview,
  prompts,
  actions,
  guardTap,
  requestSite,
}: ClockCardProps): ReactElement {
  const { runningEntry, suggestion } = overview;
  const now = useNow(MINUTE_MS);
  const isCompact = prompts.length > 0;

  if (overview.isEmpty) return <FirstLaunch onClockIn={guardTap(() => actions.clockIn(null))} />;

  if (!runningEntry) {
    return (
      <OffClockCard
        // A new suggestion replaces the site that the user selected before it.
        key={`${suggestion?.reason}:${suggestion?.site.id}`}
        overview={overview}
        isCompact={isCompact}
        requestSite={requestSite}
        onClockIn={guardTap(actions.clockIn)}
        onClockInWithoutChoice={actions.pickSiteAndClockIn}
      />
    );
  }

  const hasLeftSite = prompts.some(({ kind }) => kind === 'departure' || kind === 'switch');
  const isLikelyForgotten = !hasLeftSite && !isSameWorkday(runningEntry, now);
  return (
    <RunningShiftCard
      entry={runningEntry}
      isCompact={isCompact}
      onClockOut={guardTap(actions.clockOut)}
      onClockOutEarlier={
        isLikelyForgotten ? () => actions.clockOutEarlier(runningEntry) : undefined
      }
      onStartBreak={guardTap(actions.startBreak)}
      onEndBreak={guardTap(actions.endBreak)}
      onSwitchSite={hasLeftSite ? undefined : () => actions.switchSite(runningEntry)}
      onCorrectSite={() => actions.correctSite(runningEntry)}
      onCorrectStart={() => actions.correctStart(runningEntry)}
    />
  );
}
