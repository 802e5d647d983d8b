import type { ReactElement } from 'react';

import { ListGroup, TabPage, TapShield } from '@/components';
import { useConfirmPrompt, useDismissPrompt, usePrompts } from '@/hooks/prompts';
import { useTodayOverview } from '@/hooks/today';
import { useLocalization } from '@/locales/LocalizationContext';

import { ClockCard } from './ClockCard';
import { PromptCard } from './PromptCard';
import { findPrimaryPrompt } from './promptContent';
import { TimeEditorSheet, type TimeRequest } from './TimeEditorSheet';
import { TodayEntries } from './TodayEntries';
import { TotalTiles } from './TotalTiles';
import { type SiteRequest, useClockActions } from './useClockActions';
import { useNoticeHandler } from './useNoticeHandler';
import { usePromptActions } from './usePromptActions';
import { useSheetRequest } from './useSheetRequest';
import { useTapGuard } from './useTapGuard';
import { UncountedEntries } from '../period/UncountedEntries';
import { RemindersOffCard } from '../permissions/RemindersOffCard';
import { ScheduleRow } from '../schedule/ScheduleRow';
import { SitePickerSheet } from '../sites/SitePickerSheet';
import { StatisticsRow } from '../statistics/StatisticsRow';
import { CrewNotices } from '../submissions/CrewNotices';

export function TodayScreen(): ReactElement {
  const { t, formatDate } = useLocalization();
  const overview = useTodayOverview();
  const prompts = usePrompts();
  const primaryPrompt = findPrimaryPrompt(prompts);
  const runningSite = overview.runningEntry?.site ?? null;

  const sitePicker = useSheetRequest<SiteRequest>();
  const timeEditor = useSheetRequest<TimeRequest>();
  const clockActions = useClockActions({
    requestSite: sitePicker.open,
    requestTime: timeEditor.open,
  });
  const promptMutations = {
    confirmation: useConfirmPrompt(),
    editedConfirmation: useConfirmPrompt({ showsErrorInline: true }),
    dismissal: useDismissPrompt(),
  };
  const promptActions = usePromptActions(promptMutations, runningSite, timeEditor.open);
  useNoticeHandler(clockActions, promptActions);

  const { guardTap, tapCount } = useTapGuard();
  // Changes whenever a button may have moved under the user's finger.
  const layoutKey = [tapCount, overview.runningEntry?.id, ...prompts.map(({ id }) => id)].join();

  return (
    <>
      <TabPage title={t('common.tabs.today')} subtitle={formatDate(overview.date, 'long')}>
        {prompts.map((prompt) => (
          <PromptCard
            key={prompt.id}
            prompt={prompt}
            runningSite={runningSite}
            isPrimary={prompt === primaryPrompt}
            onConfirm={guardTap(promptActions.confirmPrompt)}
            onDismiss={guardTap(promptActions.dismissPrompt)}
            onEditTimes={promptActions.editTimes}
          />
        ))}
        {overview.isEmpty && <CrewNotices />}
        <ClockCard
          overview={overview}
          prompts={prompts}
          actions={clockActions}
          guardTap={guardTap}
          requestSite={sitePicker.open}
        />
        {!overview.isEmpty && (
          <>
            <RemindersOffCard />
            <CrewNotices />
            <TotalTiles overview={overview} />
            <UncountedEntries
              sheet={{ runningEntry: null, unconfirmedEntries: overview.unconfirmedEntries }}
            />
            <TodayEntries overview={overview} />
            <ListGroup>
              <ScheduleRow />
              <StatisticsRow />
            </ListGroup>
          </>
        )}
        <TapShield key={layoutKey} />
      </TabPage>
      {sitePicker.request && (
        <SitePickerSheet
          {...sitePicker.request}
          canCreate
          visible={sitePicker.isVisible}
          onClose={sitePicker.close}
        />
      )}
      {timeEditor.request && (
        <TimeEditorSheet
          request={timeEditor.request}
          visible={timeEditor.isVisible}
          onClose={timeEditor.close}
        />
      )}
    </>
  );
}
