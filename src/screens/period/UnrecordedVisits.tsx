import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button, ListGroup, useToast } from '@/components';
import type { DateRange } from '@/domain/dates';
import type { UnrecordedVisit } from '@/domain/detection/prompt';
import type { ConfirmOutcome } from '@/domain/shiftOutcome';
import {
  useAddUnrecordedVisit,
  useDismissUnrecordedVisit,
  useUnrecordedVisits,
} from '@/hooks/prompts';
import { useUndo } from '@/hooks/shifts';
import { useLocalization } from '@/locales/LocalizationContext';

import { UnrecordedVisitRow } from './UnrecordedVisitRow';

/** More rows than this would push the days off the screen. */
const COLLAPSED_VISIT_COUNT = 2;

export function UnrecordedVisits({ range }: { range: DateRange }): ReactElement | null {
  const { t } = useLocalization();
  const visits = useUnrecordedVisits(range);
  const [isExpanded, setIsExpanded] = useState(false);
  const navigation = useNavigation();
  const { showToast } = useToast();
  const addVisit = useAddUnrecordedVisit();
  const dismissVisit = useDismissUnrecordedVisit();
  const undo = useUndo();

  function showOutcome(outcome: ConfirmOutcome): void {
    if (outcome.status === 'outdated') showToast({ message: outcome.message, tone: 'info' });
    if (outcome.status !== 'saved') return;
    showToast({
      message: outcome.message,
      action: { label: t('common.undo'), onPress: () => undo.mutate(outcome.undo) },
    });
  }

  function recordVisit(visit: UnrecordedVisit): void {
    if (visit.unknownTimes.length > 0)
      navigation.navigate('EntryEditor', { date: visit.date, siteId: visit.site.id });
    else addVisit.mutate({ promptId: visit.id }, { onSuccess: showOutcome });
  }

  if (visits.length === 0) return null;
  const shownVisits = isExpanded ? visits : visits.slice(0, COLLAPSED_VISIT_COUNT);
  return (
    <ListGroup title={t('period.visits.title')}>
      {shownVisits.map((visit) => (
        <UnrecordedVisitRow
          key={visit.id}
          visit={visit}
          onAdd={() => recordVisit(visit)}
          onDismiss={() => dismissVisit.mutate({ promptId: visit.id }, { onSuccess: showOutcome })}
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
  );
}
