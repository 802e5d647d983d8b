import { type ReactElement, useState } from 'react';

import { Button, ListGroup } from '@/components';
import type { DateRange } from '@/domain/dates';
import {
  useAddUnrecordedVisit,
  useDismissUnrecordedVisit,
  useUnrecordedVisits,
} from '@/hooks/prompts';
import { useTodayOverview } from '@/hooks/today';
import { useLocalization } from '@/locales/LocalizationContext';

import { UnrecordedVisitRow } from './UnrecordedVisitRow';
import { TimeEditorSheet, type TimeRequest } from '../today/TimeEditorSheet';
import { usePromptActions } from '../today/usePromptActions';
import { useSheetRequest } from '../today/useSheetRequest';
import { useTapGuard } from '../today/useTapGuard';

/** More rows than this would push the days off the screen. */
const COLLAPSED_VISIT_COUNT = 2;

export function UnrecordedVisits({ range }: { range: DateRange }): ReactElement {
  const { t } = useLocalization();
  const visits = useUnrecordedVisits(range);
  const runningSite = useTodayOverview().runningEntry?.site ?? null;
  const timeEditor = useSheetRequest<TimeRequest>();
  const mutations = {
    confirmation: useAddUnrecordedVisit(),
    editedConfirmation: useAddUnrecordedVisit({ showsErrorInline: true }),
    dismissal: useDismissUnrecordedVisit(),
  };
  const { confirmPrompt, dismissPrompt } = usePromptActions(
    mutations,
    runningSite,
    timeEditor.open,
  );
  const { guardTap } = useTapGuard();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownVisits = isExpanded ? visits : visits.slice(0, COLLAPSED_VISIT_COUNT);

  return (
    <>
      {visits.length > 0 && (
        <ListGroup title={t('period.visits.title')}>
          {shownVisits.map((visit) => (
            <UnrecordedVisitRow
              key={visit.id}
              visit={visit}
              onAdd={guardTap(() => confirmPrompt({ promptId: visit.id }))}
              onDismiss={guardTap(() => dismissPrompt(visit))}
            />
          ))}
          {shownVisits.length < visits.length && (
            <Button
              variant="plain"
              label={t('period.visits.showAll', { count: visits.length })}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </ListGroup>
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
